import { newestFirst } from '@remanso/core/rules/practice';
import isEqual from 'lodash/isEqual';
import {
  selectOpenCourses,
  type LearningEntry,
} from '../../store/learning/selectors';
import { selectProgress } from '../../store/practice/selectors';
import { useUnfinishedLearning } from '../practice/useContinue';
import { useSelectorInFocus } from '../practice/useSelectorInFocus';

/** Courses, challenges, docuseries and articles in progress, the latest taken first. */
export const useContinueLearning = (): LearningEntry[] => {
  const unfinished = useUnfinishedLearning();
  return useSelectorInFocus(state => {
    const courses = selectOpenCourses(state);
    const lessonIds = new Set(courses.flatMap(({ card }) => card.lessonIds));
    const singles = unfinished
      .filter(({ card }) => !lessonIds.has(card.id))
      .map(entry => ({
        ...entry,
        percent: selectProgress(state, entry.card.id)?.percent ?? 0,
      }));
    return [...courses.filter(({ removed }) => !removed), ...singles].sort(
      newestFirst,
    );
  }, isEqual);
};
