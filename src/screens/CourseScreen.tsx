import type { FC } from 'react';
import { ItemPage } from '../components/catalog/ItemPage';
import { CourseActions } from '../components/courses/CourseActions';
import { CourseRewards } from '../components/courses/CourseRewards';
import { LessonList } from '../components/courses/LessonList';
import type { ScreenProps } from '../navigation/screens';
import { useEnrollmentsQuery } from '../services/learning/LearningService';

export const CourseScreen: FC<ScreenProps<'Course'>> = ({ route }) => {
  // Refetches stale enrollments, which another device may have changed.
  useEnrollmentsQuery();
  return (
    <ItemPage
      id={route.params.id}
      renderActions={course => <CourseActions course={course} />}
      renderMore={course => (
        <>
          <CourseRewards course={course} />
          <LessonList course={course} />
        </>
      )}
    />
  );
};
