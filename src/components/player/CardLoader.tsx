import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useItemQuery } from '../../services/catalog/CatalogService';
import { useColors } from '../../theme';
import { ErrorNotice } from '../common';
import { NoticePage } from './NoticePage';
import { PlayerBar } from './PlayerBar';

interface Props {
  id: string;
}

/** Fetches a deep-linked item whose card is not cached. */
export const CardLoader: FC<Props> = ({ id }) => {
  const { t } = useWords();
  const { ink } = useColors();
  const { error, refetch } = useItemQuery(id, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <NoticePage topBar={<PlayerBar />}>
      {error ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={ink}
        />
      )}
    </NoticePage>
  );
};
