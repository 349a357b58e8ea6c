import type { ContentCard } from '@remanso/core/model/catalog';
import type { Enrollment } from '@remanso/core/model/learning';
import type { PlaybackProgress } from '@remanso/core/model/practice';
import {
  courseStanding,
  type CourseStanding,
} from '@remanso/core/rules/courses';
import map from 'lodash/map';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { LearningService } from '../../services/learning/LearningService';
import { selectProgress } from '../practice/selectors';
import type { RootState } from '../types';

export interface LearningEntry {
  card: ContentCard;
  percent: number;
  updatedAt: string;
}

const selectAnswer = LearningService.endpoints.enrollments.select();

export const selectEnrollment = (
  state: RootState,
  courseId: string,
): Enrollment | undefined => selectAnswer(state).data?.[courseId];

const selectLessonProgress = (
  state: RootState,
  { lessonIds = [] }: ContentCard,
): PlaybackProgress[] =>
  lessonIds.flatMap(id => selectProgress(state, id) ?? []);

/** What the backend knows of a course, and what this phone has finished since. */
export const selectStanding = (
  state: RootState,
  course: ContentCard,
): CourseStanding => {
  const enrollment = selectEnrollment(state, course.id);
  const completedHere = sortBy(
    selectLessonProgress(state, course).filter(lesson => lesson.completedAt),
    'completedAt',
  );
  return courseStanding(
    course.lessonIds ?? [],
    [
      ...(enrollment?.completedLessonIds ?? []),
      ...map(completedHere, 'contentId'),
    ],
    enrollment?.status === 'completed',
  );
};

/** Enrolled and unfinished. A removed one comes back when a lesson is next taken. */
export const selectOpenCourses = (
  state: RootState,
): (LearningEntry & { removed: boolean })[] =>
  Object.values(selectAnswer(state).data ?? {})
    .filter(({ status, course }) => status === 'enrolled' && !course.withdrawn)
    .flatMap(({ course, activeAt }) => {
      const { percent, finished } = selectStanding(state, course);
      const takenAt = map(selectLessonProgress(state, course), 'updatedAt');
      const updatedAt = max([activeAt, ...takenAt])!;
      // A course's own progress record is only ever the mark of its removal.
      const removedAt = selectProgress(state, course.id)?.updatedAt ?? '';
      return finished
        ? []
        : { card: course, percent, updatedAt, removed: removedAt >= updatedAt };
    });
