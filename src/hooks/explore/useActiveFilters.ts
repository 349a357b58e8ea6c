import type { UnknownAction } from '@reduxjs/toolkit';
import {
  FILTER_NAMES,
  type ContentQuery,
  type PhrasePart,
} from '@remanso/core/model/search';
import { useSearchInfiniteQuery } from '../../services/catalog/CatalogService';
import {
  filterToggled,
  freshRemoved,
  textChanged,
} from '../../store/explore/exploreSlice';
import { useVocabulary } from '../catalog/useVocabulary';
import { useWords } from '../useWords';
import { useFilterOptions } from './useFilterOptions';

interface ActiveFilter {
  filter: string;
  label: string;
  removal: UnknownAction;
}

const withoutPart = (phrase: string, { start, end }: PhrasePart): string =>
  `${phrase.slice(0, start).trim()} ${phrase.slice(end).trim()}`.trim();

/** The filters that were chosen, and those that the backend read in the phrase. */
export const useActiveFilters = (query: ContentQuery): ActiveFilter[] => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const options = useFilterOptions();
  const understood =
    useSearchInfiniteQuery(query).currentData?.pages[0]?.understood ?? [];

  const labelOf = (filter: PhrasePart['filter'], value: string): string => {
    switch (filter) {
      case 'minutes':
        return t('explore.aboutMinutes', { minutes: value });
      case 'area':
        return nameOf(value);
      case 'without':
        return t('explore.without', { name: nameOf(value) });
      default:
        return (
          options[filter].find(option => option.value === value)?.label ?? value
        );
    }
  };

  return [
    ...understood.map(part => ({
      filter: part.filter,
      label: labelOf(part.filter, part.value),
      removal: textChanged(withoutPart(query.q ?? '', part)),
    })),
    ...FILTER_NAMES.flatMap(name =>
      (query[name] ?? []).map(value => ({
        filter: name,
        label: labelOf(name, value),
        removal: filterToggled({ name, value }),
      })),
    ),
    ...(query.fresh
      ? [{ filter: 'fresh', label: t('home.fresh'), removal: freshRemoved() }]
      : []),
  ];
};
