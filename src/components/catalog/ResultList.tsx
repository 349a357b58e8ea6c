import type { ContentCard } from '@remanso/core/model/catalog';
import type { ContentQuery } from '@remanso/core/model/search';
import type { FlashListRef } from '@shopify/flash-list';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useRef, type FC, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchInfiniteQuery } from '../../services/catalog/CatalogService';
import { SPACE } from '../../theme';
import { ErrorNotice, Skeleton } from '../common';
import { CardList } from './CardList';
import { ContentRow } from './ContentRow';

interface Props {
  query: ContentQuery;
  header?: ReactElement;
  empty: ReactElement;
  renderCard?: (card: ContentCard) => ReactElement;
}

const renderRow = (card: ContentCard): ReactElement => (
  <ContentRow card={card} />
);

/** A search's results, a page at a time. The last ones stay while the next load. */
export const ResultList: FC<Props> = ({
  query,
  header,
  empty,
  renderCard = renderRow,
}) => {
  const list = useRef<FlashListRef<ContentCard>>(null);
  const {
    data,
    currentData,
    originalArgs,
    error,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useSearchInfiniteQuery(query);
  const pages = (error ? currentData : data)?.pages;
  const cards = useMemo(
    () =>
      uniqBy(
        pages?.flatMap(page => page.items),
        'id',
      ),
    [pages],
  );

  useEffect(() => {
    list.current?.scrollToTop();
  }, [originalArgs]);

  const renderFooter = (): ReactElement | null => {
    if (error && (!pages || hasNextPage)) {
      return (
        <ErrorNotice error={error} onRetry={pages ? fetchNextPage : refetch} />
      );
    }
    if (!pages || hasNextPage) {
      return <Skeleton rows={pages ? 1 : 5} />;
    }
    return cards.length === 0 ? empty : null;
  };

  return (
    <CardList
      ref={list}
      data={cards}
      keyExtractor={card => card.id}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      onEndReachedThreshold={1.5}
      onEndReached={() => hasNextPage && fetchNextPage()}
    />
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.cards },
});
