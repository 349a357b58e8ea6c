export interface CourseStanding {
  /** In the order in which they were finished. */
  completedIds: string[];
  finished: boolean;
  percent: number;
}

/** A course that was once completed stays so, whatever lessons it gains. */
export const courseStanding = (
  lessonIds: string[],
  completed: string[],
  wasCompleted: boolean,
): CourseStanding => {
  const completedIds = [...new Set(completed)].filter(id =>
    lessonIds.includes(id),
  );
  const finished = wasCompleted || completedIds.length === lessonIds.length;
  return {
    completedIds,
    finished,
    percent: finished
      ? 100
      : Math.floor((completedIds.length * 100) / lessonIds.length),
  };
};

export const firstUnfinished = (
  lessonIds: string[],
  { completedIds }: CourseStanding,
): string | undefined => lessonIds.find(id => !completedIds.includes(id));

/** What to offer after a lesson: the next one to finish or, on a replay, the next in order. */
export const lessonAfter = (
  lessonId: string,
  lessonIds: string[],
  standing: CourseStanding,
): string | undefined => {
  const later = lessonIds.slice(lessonIds.indexOf(lessonId) + 1);
  const isReplay = standing.completedIds.slice(0, -1).includes(lessonId);
  const others = [...later, ...lessonIds].filter(id => id !== lessonId);
  return (isReplay && later[0]) || firstUnfinished(others, standing);
};
