import type { Fault } from '@remanso/core/model/publishing';
import type {
  ItemChange,
  ItemRecord,
} from '@remanso/core/validation/publishing';

/** Why members could not take a lesson, and the lesson's field that is the cause. */
const obstacle = (
  course: ItemRecord,
  lesson: ItemRecord | undefined,
  now: string,
): [field: string, reason: string] | undefined => {
  if (!lesson) {
    return ['id', 'is not a known item'];
  }
  if (lesson.lessons.length) {
    return ['lessons', 'has lessons of its own'];
  }
  if (course.withdrawn) {
    return undefined;
  }
  if (lesson.withdrawn) {
    return ['withdrawn', 'cannot be withdrawn while the course lists it'];
  }
  return lesson.publishedAt > now && lesson.publishedAt > course.publishedAt
    ? ['publishedAt', 'cannot be published later than the course']
    : undefined;
};

/** Checks the courses that are given, and those that list a given item. */
export const lessonFaults = (
  changes: ItemChange[],
  items: Map<string, ItemRecord>,
  now: string,
): Fault[] => {
  const places = new Map(changes.map(({ id }, index) => [id, index]));
  const faults: Fault[] = [];
  const blame = (id: string, field: string, message: string): void => {
    const index = places.get(id);
    if (index !== undefined) {
      faults.push({ section: 'items', index, field, message });
    }
  };

  for (const course of items.values()) {
    for (const [at, id] of course.lessons.entries()) {
      const [field, reason] = obstacle(course, items.get(id), now) ?? [];
      const hasOwnFault = places.has(id) && !items.has(id);
      if (course.lessons.indexOf(id) < at) {
        blame(course.id, 'lessons', `“${id}” is listed twice`);
      } else if (field && !hasOwnFault) {
        const message = `“${id}”, a lesson of “${course.id}”, ${reason}`;
        if (places.has(course.id)) {
          blame(course.id, 'lessons', message);
        } else {
          blame(id, field, message);
        }
      }
    }
  }
  return faults;
};
