import {
  SORTS,
  type ContentQuery,
  type Sort,
} from '@remanso/core/model/search';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { useSearchInfiniteQuery } from '../../services/catalog/CatalogService';
import { sortChosen } from '../../store/explore/exploreSlice';
import {
  AppText,
  Card,
  Fill,
  Icon,
  ListRow,
  Row,
  Sheet,
  Touchable,
} from '../common';

interface Props {
  query: ContentQuery;
}

export const SortBar: FC<Props> = ({ query }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.explore.sort);
  const { data, error } = useSearchInfiniteQuery(query);
  const [choosing, setChoosing] = useState(false);
  const total = data?.pages[0]?.total;

  const handleChoose = (sort: Sort): void => {
    dispatch(sortChosen(sort));
    setChoosing(false);
  };

  if (!total || error) {
    return null;
  }
  return (
    <Row>
      <Fill>
        <AppText aria-live="polite" variant="caption" tone="muted">
          {t('explore.results', { count: total })}
        </AppText>
      </Fill>
      <Touchable
        aria-label={`${t('explore.sortBy')}: ${t(`explore.sorts.${current}`)}`}
        style={styles.sort}
        onPress={() => setChoosing(true)}
      >
        <Icon name="swap-vertical" size={18} tone="brand" />
        <AppText variant="label" tone="brand">
          {t(`explore.sorts.${current}`)}
        </AppText>
      </Touchable>
      <Sheet
        open={choosing}
        title={t('explore.sortBy')}
        onClose={() => setChoosing(false)}
      >
        <Card rows role="radiogroup">
          {SORTS.map(sort => (
            <ListRow
              key={sort}
              role="radio"
              aria-checked={sort === current}
              title={t(`explore.sorts.${sort}`)}
              trailing={
                <Icon
                  name={sort === current ? 'check-circle' : 'radiobox-blank'}
                  tone={sort === current ? 'brand' : 'muted'}
                />
              }
              onPress={() => handleChoose(sort)}
            />
          ))}
        </Card>
      </Sheet>
    </Row>
  );
};

const styles = StyleSheet.create({
  sort: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
