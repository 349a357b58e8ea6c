import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStanding } from '../../hooks/learning/useStanding';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Fill, ProgressBar, Row } from '../common';

interface Props {
  course: ContentCard;
}

export const CourseProgress: FC<Props> = ({ course }) => {
  const { t } = useWords();
  const { percent, completedIds } = useStanding(course);
  return (
    <View style={styles.progress}>
      <Row>
        <Fill>
          <AppText variant="label">
            {t('learning.percent', { percent })}
          </AppText>
        </Fill>
        <AppText variant="caption" tone="muted">
          {t('learning.count', {
            done: completedIds.length,
            total: course.lessonIds?.length,
          })}
        </AppText>
      </Row>
      <ProgressBar percent={percent} label={t('learning.progress')} />
    </View>
  );
};

const styles = StyleSheet.create({ progress: { gap: SPACE.chips } });
