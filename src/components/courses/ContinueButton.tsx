import type { ContentCard } from '@remanso/core/model/catalog';
import { firstUnfinished } from '@remanso/core/rules/courses';
import type { FC } from 'react';
import { useCards } from '../../hooks/catalog/useCards';
import { useLessonLabels } from '../../hooks/learning/useLessonLabels';
import { useOpenLesson } from '../../hooks/learning/useOpenLesson';
import { useStanding } from '../../hooks/learning/useStanding';
import { usePrefetchStream } from '../../hooks/player/usePrefetchStream';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/practice/selectors';
import { Button } from '../common';

interface Props {
  course: ContentCard;
}

/** Opens the first incomplete lesson, or the first lesson if all are complete. */
export const ContinueButton: FC<Props> = ({ course }) => {
  const { t } = useWords();
  const { getOrdinalLabel } = useLessonLabels(course);
  const openLesson = useOpenLesson();
  const courseProgress = useStanding(course);
  const { lessonIds = [] } = course;
  const incompleteLessonId = firstUnfinished(lessonIds, courseProgress);
  const lessonId = incompleteLessonId ?? lessonIds[0]!;
  const [lesson] = useCards([lessonId]);
  const isLessonStarted = useAppSelector(
    state => (selectProgress(state, lessonId)?.percent ?? 0) > 0,
  );
  usePrefetchStream(lesson);

  const getLabel = (): string => {
    if (!incompleteLessonId) {
      return t('learning.again');
    }
    const step = getOrdinalLabel(lessonId);
    const isCourseStarted = courseProgress.percent > 0 || isLessonStarted;
    return t(isCourseStarted ? 'learning.continue' : 'learning.start', {
      step,
    });
  };

  return (
    <Button
      icon={incompleteLessonId ? 'play' : 'replay'}
      label={getLabel()}
      disabled={!lesson}
      onPress={() => openLesson(lesson!, course.id)}
    />
  );
};
