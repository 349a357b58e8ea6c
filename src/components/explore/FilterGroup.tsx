import type { FilterName } from '@remanso/core/model/search';
import orderBy from 'lodash/orderBy';
import { memo, useState, type FC } from 'react';
import { useFilterOptions } from '../../hooks/explore/useFilterOptions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { filterToggled } from '../../store/explore/exploreSlice';
import { Chip, Row } from '../common';

const FOLDED_LENGTH = 10;

interface Props {
  name: FilterName;
  counts: Record<string, number> | undefined;
  unfolded?: boolean;
}

/** One filter's values, each with how many results it would give. */
export const FilterGroup: FC<Props> = memo(({ name, counts, unfolded }) => {
  const { t, formatNumber } = useWords();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(
    (state): string[] | undefined => state.explore.choices[name],
  );
  const [whole, setWhole] = useState(unfolded);

  const all = useFilterOptions()[name].map(option => ({
    ...option,
    selected: chosen?.includes(option.value) ?? false,
    count: counts && (counts[option.value] ?? 0),
  }));
  const useful =
    all.length > FOLDED_LENGTH
      ? orderBy(
          all.filter(({ selected, count }) => selected || count !== 0),
          'count',
          'desc',
        )
      : all;
  const shown = useful.filter(
    ({ selected }, place) => whole || selected || place < FOLDED_LENGTH,
  );

  return (
    <Row wrap>
      {shown.map(({ value, label, exclusive, selected, count }) => (
        <Chip
          key={value}
          label={label}
          note={count === undefined ? undefined : formatNumber(count)}
          icon={exclusive ? 'star-four-points' : undefined}
          selected={selected}
          disabled={count === 0 && !selected}
          onPress={() => dispatch(filterToggled({ name, value }))}
        />
      ))}
      {shown.length < useful.length && (
        <Chip
          icon="plus"
          label={t('explore.more', { count: useful.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Row>
  );
});
