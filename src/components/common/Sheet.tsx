import {
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type FC,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useWords } from '../../hooks/useWords';
import { COLUMN, RADII, SPACE, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { createSheetQueue, SheetQueueContext } from './sheetQueue';

interface Props {
  open: boolean;
  title: string;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
  /** The person dismissed it. Not called when `open` turns false. */
  onClose: () => void;
}

const BottomSheet: FC<Props> = ({ open, title, footer, children, onClose }) => {
  const styles = useStyles();
  const { t } = useWords();
  const reducedMotion = useReducedMotion();
  const maxHeight = useWindowDimensions().height * 0.86;
  const sheet = useRef<ActionSheetRef>(null);
  const queue = use(SheetQueueContext);
  const [nestedQueue] = useState(createSheetQueue);
  const showSheet = useCallback(() => sheet.current?.show(), []);
  // The library keeps the handler that it had when the sheet opened.
  const onDismiss = useRef<() => void>(undefined);

  useEffect(() => {
    onDismiss.current = open ? onClose : undefined;
  });

  useEffect(() => {
    if (open) {
      queue.enqueue(showSheet);
    } else if (sheet.current?.isOpen()) {
      sheet.current.hide();
    } else {
      queue.dequeue(showSheet);
    }
  }, [open, queue, showSheet]);
  useEffect(() => () => queue.dequeue(showSheet), [queue, showSheet]);

  const handleClose = (): void => {
    queue.dequeue(showSheet);
    onDismiss.current?.();
  };

  return (
    <ActionSheet
      ref={sheet}
      animated={!reducedMotion}
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={styles.sheet}
      onClose={handleClose}
    >
      <SheetQueueContext value={nestedQueue}>
        <View style={[styles.body, { maxHeight }]}>
          <Row style={styles.header}>
            <Fill>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
            </Fill>
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SheetQueueContext>
    </ActionSheet>
  );
};

/** Remounts on rotation, because an open sheet keeps its offset from the previous window height. */
export const Sheet: FC<Props> = props => (
  <BottomSheet key={useWindowDimensions().width} {...props} />
);

const useStyles = themedStyles(colors => ({
  sheet: {
    ...COLUMN,
    borderTopLeftRadius: RADII.chip,
    borderTopRightRadius: RADII.chip,
    backgroundColor: colors.page,
    // Separates the sheet from the dimmed page in the dark theme.
    boxShadow: `0 -1px 0 ${colors.hairline}`,
  },
  body: { flexShrink: 1 },
  header: {
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.chips,
    paddingTop: SPACE.cards,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACE.padding,
    padding: SPACE.gutter,
    paddingTop: SPACE.chips,
  },
  footer: {
    gap: 4,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.chips,
    paddingBottom: SPACE.padding,
  },
}));
