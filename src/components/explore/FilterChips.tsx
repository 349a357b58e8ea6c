import { useNavigation } from '@react-navigation/native';
import {
  FILTER_NAMES,
  type ContentQuery,
  type FilterName,
} from '@remanso/core/model/search';
import type { FC } from 'react';
import { useActiveFilters } from '../../hooks/explore/useActiveFilters';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Chip, Strip } from '../common';

interface Props {
  query: ContentQuery;
  onOpen: (name: FilterName) => void;
}

/** What narrows the search now, then the filters that are still free. */
export const FilterChips: FC<Props> = ({ query, onOpen }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const active = useActiveFilters(query);
  const free = FILTER_NAMES.filter(
    name => !active.some(({ filter }) => filter === name),
  );

  return (
    // The key scrolls it back to the start, where a new chip appears.
    <Strip key={active.length}>
      {active.map(({ label, removal }, place) => (
        <Chip
          key={place}
          removable
          label={label}
          aria-label={t('explore.removeFilter', { name: label })}
          onPress={() => dispatch(removal)}
        />
      ))}
      {query.without && (
        <Chip
          icon="hand-back-right-outline"
          label={t('explore.avoided.hidden')}
          onPress={() => navigation.navigate(SCREENS.avoided)}
        />
      )}
      {free.map(name => (
        <Chip
          key={name}
          label={t(`explore.filterNames.${name}`)}
          onPress={() => onOpen(name)}
        />
      ))}
    </Strip>
  );
};
