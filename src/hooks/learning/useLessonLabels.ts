import type { ContentCard } from '@remanso/core/model/catalog';
import { useWords } from '../useWords';

interface LessonLabels {
  /** "Lessons", "Days" or "Episodes", by course type. */
  listTitle: string;
  /** For example "Day 3". */
  getOrdinalLabel(lessonId: string): string;
}

export const useLessonLabels = ({
  type,
  lessonIds = [],
}: ContentCard): LessonLabels => {
  const { t } = useWords();
  const courseType =
    type === 'challenge' || type === 'docuseries' ? type : 'course';
  return {
    listTitle: t(`learning.lists.${courseType}`),
    getOrdinalLabel: lessonId =>
      t(`learning.steps.${courseType}`, {
        number: lessonIds.indexOf(lessonId) + 1,
      }),
  };
};
