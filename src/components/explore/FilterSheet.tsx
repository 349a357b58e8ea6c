import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  FILTER_NAMES,
  type ContentQuery,
  type FilterName,
} from '@remanso/core/model/search';
import type { FC } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { useFirstPageQuery } from '../../services/catalog/CatalogService';
import { searchStarted } from '../../store/explore/exploreSlice';
import { Button, Card, ListRow, Section, Sheet } from '../common';
import { FilterGroup } from './FilterGroup';

interface Props {
  open: boolean;
  /** One filter in place of them all. */
  only?: FilterName;
  query: ContentQuery;
  onClose: () => void;
}

export const FilterSheet: FC<Props> = ({ open, only, query, onClose }) => {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { data, error } = useFirstPageQuery(
    open ? { ...query, facets: true } : skipToken,
  );
  const counted = error ? undefined : data;

  const handleAvoided = (): void => {
    onClose();
    navigation.navigate(SCREENS.avoided);
  };

  return (
    <Sheet
      open={open}
      title={t(only ? `explore.filterNames.${only}` : 'explore.filters')}
      footer={
        <>
          <Button
            label={
              counted
                ? t('explore.show', { count: counted.total })
                : t('common.done')
            }
            onPress={onClose}
          />
          {!only && (
            <Button
              kind="plain"
              label={t('explore.clearFilters')}
              onPress={() => dispatch(searchStarted({}))}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      {only ? (
        <FilterGroup unfolded name={only} counts={counted?.facets?.[only]} />
      ) : (
        <>
          {FILTER_NAMES.map(name => (
            <Section key={name} title={t(`explore.filterNames.${name}`)}>
              <FilterGroup name={name} counts={counted?.facets?.[name]} />
            </Section>
          ))}
          <Card rows>
            <ListRow
              icon="hand-back-right-outline"
              title={t('explore.avoided.title')}
              line={t('explore.avoided.count', { count: user.avoided.length })}
              onPress={handleAvoided}
            />
          </Card>
        </>
      )}
    </Sheet>
  );
};
