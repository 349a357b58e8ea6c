import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import { firstUnfinished } from '@remanso/core/rules/courses';
import { useDeferredValue, type FC } from 'react';
import { useLessonLabels } from '../../hooks/learning/useLessonLabels';
import { useEnroll } from '../../hooks/learning/useEnroll';
import { useOpenLesson } from '../../hooks/learning/useOpenLesson';
import { useStanding } from '../../hooks/learning/useStanding';
import { useIsMember } from '../../hooks/useAccount';
import { Card, Section } from '../common';
import { LessonRow } from './LessonRow';

const INITIAL_ROW_COUNT = 20;

interface Props {
  course: ContentItem;
}

export const LessonList: FC<Props> = ({ course }) => {
  const { listTitle, getOrdinalLabel } = useLessonLabels(course);
  const courseProgress = useStanding(course);
  const { completedIds, enrolled } = courseProgress;
  const nextLessonId = firstUnfinished(course.lessonIds ?? [], courseProgress);
  const { enrollInCourse } = useEnroll(course.id);
  const locked = isLocked(course, useIsMember());
  const openLesson = useOpenLesson();
  // Defers the remaining rows, so that a long course does not block the first paint.
  const lessons = useDeferredValue(
    course.lessons,
    course.lessons.slice(0, INITIAL_ROW_COUNT),
  );

  const handleLessonPress = (lesson: ContentCard): void => {
    // Implicit enrollment puts the docuseries in Continue Learning.
    if (course.type === 'docuseries' && !enrolled && !locked) {
      enrollInCourse();
    }
    openLesson(lesson, course.id);
  };

  return (
    <Section title={listTitle}>
      <Card rows>
        {lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            number={index + 1}
            ordinalLabel={getOrdinalLabel(lesson.id)}
            completed={completedIds.includes(lesson.id)}
            isNext={enrolled && lesson.id === nextLessonId}
            onPress={() => handleLessonPress(lesson)}
          />
        ))}
      </Card>
    </Section>
  );
};
