import { BENEFITS, CONTENT_TYPES, LEVELS } from '@remanso/core/model/catalog';
import { LANGUAGES } from '@remanso/core/model/language';
import { DURATION_BUCKETS, type FilterName } from '@remanso/core/model/search';
import { useMemo } from 'react';
import { useTeachers } from '../catalog/useTeachers';
import { useVocabulary } from '../catalog/useVocabulary';
import { useWords } from '../useWords';

export interface FilterOption {
  value: string;
  label: string;
  exclusive?: boolean;
}

const named = <Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): FilterOption[] => values.map(value => ({ value, label: labelOf(value) }));

export const useFilterOptions = (): Record<FilterName, FilterOption[]> => {
  const { t, pick } = useWords();
  const { terms } = useVocabulary();
  const teachers = useTeachers();

  return useMemo(
    () => ({
      type: named(CONTENT_TYPES, type => t(`catalog.types.${type}`)),
      style: Object.values(terms)
        .filter(term => term.kind === 'style')
        .map(({ id, name, exclusive }) => ({
          value: id,
          label: pick(name),
          exclusive,
        })),
      benefit: named(BENEFITS, benefit => t(`catalog.benefits.${benefit}`)),
      teacher: Object.values(teachers ?? {}).map(({ id, name }) => ({
        value: id,
        label: name,
      })),
      duration: named(DURATION_BUCKETS, bucket =>
        t(`explore.durations.${bucket}`),
      ),
      level: named(LEVELS, level => t(`catalog.levels.${level}`)),
      language: named(LANGUAGES, language =>
        t(`catalog.languages.${language}`),
      ),
    }),
    [t, pick, terms, teachers],
  );
};
