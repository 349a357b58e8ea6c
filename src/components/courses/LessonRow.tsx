import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import compact from 'lodash/compact';
import type { FC } from 'react';
import { View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useSelectorInFocus } from '../../hooks/practice/useSelectorInFocus';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/practice/selectors';
import { themedStyles } from '../../theme';
import { AppText, Icon, ListRow } from '../common';

interface Props {
  lesson: ContentCard;
  number: number;
  /** For example "Day 3". */
  ordinalLabel: string;
  completed: boolean;
  /** Highlights the lesson that `ContinueButton` opens. */
  isNext: boolean;
  onPress: () => void;
}

export const LessonRow: FC<Props> = ({
  lesson,
  number,
  ordinalLabel,
  completed,
  isNext,
  onPress,
}) => {
  const styles = useStyles();
  const { t } = useWords();
  const words = useCardWords();
  const locked = isLocked(lesson, useIsMember());
  const percent = useSelectorInFocus(state =>
    Math.floor(selectProgress(state, lesson.id)?.percent ?? 0),
  );
  const details = compact([
    ordinalLabel,
    words.length(lesson),
    completed && t('learning.completed'),
    !completed && percent > 0 && t('learning.underway', { percent }),
    !completed && locked && t('catalog.locked'),
  ]);
  const icon =
    lesson.format === 'text' ? 'text-box-outline' : 'play-circle-outline';

  return (
    <ListRow
      title={words.title(lesson)}
      line={details.join(' · ')}
      leading={
        <View
          aria-hidden
          style={[
            styles.badge,
            completed && styles.completedBadge,
            isNext && styles.nextBadge,
          ]}
        >
          {completed ? (
            <Icon name="check" size={20} tone="onBrand" />
          ) : (
            <AppText variant="label" tone="brand" allowFontScaling={false}>
              {number}
            </AppText>
          )}
        </View>
      }
      trailing={<Icon name={locked ? 'lock-outline' : icon} tone="muted" />}
      onPress={onPress}
    />
  );
};

const useStyles = themedStyles(colors => ({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.tint,
  },
  nextBadge: { borderWidth: 2, borderColor: colors.brand },
  completedBadge: { backgroundColor: colors.brand },
}));
