import type { FC } from 'react';
import { CardList } from '../components/catalog/CardList';
import { EmptyNotice, Page, TopBar, Waiting } from '../components/common';
import { NoticeCard } from '../components/updates/NoticeCard';
import { useMarkNoticesRead } from '../hooks/updates/useUnreadNotices';
import { useWords } from '../hooks/useWords';
import { useUpdatesQuery } from '../services/updates/UpdatesService';

export const UpdatesScreen: FC = () => {
  const { t } = useWords();
  const { data: notices, error, refetch } = useUpdatesQuery();
  const unreadIds = useMarkNoticesRead();

  return (
    <Page fixed header={<TopBar title={t('learning.updates.title')} />}>
      <CardList
        data={notices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NoticeCard notice={item} unread={unreadIds.includes(item.id)} />
        )}
        ListEmptyComponent={
          notices ? (
            <EmptyNotice
              icon="bell-outline"
              title={t('learning.updates.emptyTitle')}
              line={t('learning.updates.emptyLine')}
            />
          ) : (
            <Waiting error={error} onRetry={refetch} />
          )
        }
      />
    </Page>
  );
};
