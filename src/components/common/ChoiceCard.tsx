import type { FC, ReactNode } from 'react';
import { useIsTextOversized } from '../../hooks/useLayout';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Fill } from './Row';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  line?: string;
  chosen: boolean;
  /** More, under the two lines. */
  children?: ReactNode;
  onPress: () => void;
}

export const ChoiceCard: FC<Props> = ({
  icon,
  title,
  line,
  chosen,
  children,
  onPress,
}) => {
  const styles = useStyles();
  const isTextOversized = useIsTextOversized();
  const quietTone = chosen ? 'onBrand' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.card, chosen && styles.chosen]}
      onPress={onPress}
    >
      {!isTextOversized && <IconDisc name={icon} size={44} />}
      <Fill style={styles.words}>
        <AppText variant="strong" tone={chosen ? 'onBrand' : 'ink'}>
          {title}
        </AppText>
        {!!line && (
          <AppText variant="caption" tone={quietTone}>
            {line}
          </AppText>
        )}
        {children}
      </Fill>
      <Icon
        name={chosen ? 'check-circle' : 'radiobox-blank'}
        tone={quietTone}
      />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    padding: SPACE.padding,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  chosen: { backgroundColor: colors.brand },
  words: { gap: 2 },
}));
