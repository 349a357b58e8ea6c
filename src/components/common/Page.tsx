import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type FC, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {
  SafeAreaView,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';
import { COLUMN, DARK, SPACE, themedStyles, useColors } from '../../theme';
import { OfflineBanner } from './OfflineBanner';

const EDGES_OVER_TABS: Edge[] = ['top', 'left', 'right'];

interface Props {
  header?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list. It gets no padding. */
  fixed?: boolean;
  children?: ReactNode;
}

export const Page: FC<Props> = ({ header, footer, fixed, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dark = useColors() === DARK;
  const overTabs = use(BottomTabBarHeightContext) !== undefined;

  return (
    <SafeAreaView
      edges={overTabs ? EDGES_OVER_TABS : undefined}
      style={styles.page}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <OfflineBanner />
      <View style={COLUMN}>{header}</View>
      {fixed ? (
        <View style={styles.column}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={96}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN, flex: 1 },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.sections,
    padding: SPACE.gutter,
    paddingTop: SPACE.chips,
  },
  footer: {
    ...COLUMN,
    gap: 4,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    backgroundColor: colors.page,
  },
}));
