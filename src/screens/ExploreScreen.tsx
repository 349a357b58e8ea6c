import { useFocusEffect } from '@react-navigation/native';
import type { FilterName } from '@remanso/core/model/search';
import { memo, useCallback, useState, type FC } from 'react';
import { ResultList } from '../components/catalog/ResultList';
import { EmptyNotice, Page, TabTitle } from '../components/common';
import { FilterChips } from '../components/explore/FilterChips';
import { FilterSheet } from '../components/explore/FilterSheet';
import { SearchBox } from '../components/explore/SearchBox';
import { SortBar } from '../components/explore/SortBar';
import { WaysIn } from '../components/explore/WaysIn';
import {
  useExploreQuery,
  type ExploreQuery,
} from '../hooks/explore/useExploreQuery';
import { useAppDispatch } from '../hooks/useStore';
import { useWords } from '../hooks/useWords';
import { searchKept, searchStarted } from '../store/explore/exploreSlice';

/** Memoized, so that a keystroke renders only the search box until the debounced query changes. */
const ExplorePage: FC<ExploreQuery> = memo(({ query, searching }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<{ open: boolean; only?: FilterName }>({
    open: false,
  });

  // Leaving for a result keeps the search among the recent ones.
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(searchKept());
      },
      [dispatch],
    ),
  );

  return (
    <Page fixed header={<TabTitle title={t('common.tabs.explore')} />}>
      <SearchBox settled={query.q} onFilters={() => setSheet({ open: true })} />
      {searching ? (
        <ResultList
          query={query}
          header={
            <>
              <FilterChips
                query={query}
                onOpen={only => setSheet({ open: true, only })}
              />
              <SortBar query={query} />
            </>
          }
          empty={
            <EmptyNotice
              icon="magnify"
              title={t('explore.noMatches')}
              line={t('explore.noMatchesLine')}
              action={{
                label: t('explore.clearFilters'),
                onPress: () => dispatch(searchStarted({})),
              }}
            />
          }
        />
      ) : (
        <WaysIn />
      )}
      <FilterSheet
        {...sheet}
        query={query}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </Page>
  );
});

export const ExploreScreen: FC = () => {
  const { query, searching } = useExploreQuery();
  return <ExplorePage query={query} searching={searching} />;
};
