import type { PracticeSession } from '@remanso/core/model/practice';
import type { ListRenderItem } from '@shopify/flash-list';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useHistory } from '../../hooks/practice/useHistory';
import { usePracticePull } from '../../hooks/practice/usePracticePull';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { deleteSession } from '../../store/practice/actions';
import { SPACE } from '../../theme';
import { CardList } from '../catalog/CardList';
import { ConfirmSheet, IconButton, Waiting } from '../common';
import { DayHeading } from './DayHeading';
import { ListedRow } from './ListedRow';
import { NothingYet } from './NothingYet';

export const HistoryList: FC = () => {
  const { t, date } = useWords();
  const dispatch = useAppDispatch();
  const pull = usePracticePull();
  const { sessions, more, error, loadMore } = useHistory();
  const [sessionToDelete, setSessionToDelete] = useState<PracticeSession>();
  const ids = sessions.map(session => session.contentId);

  const renderSession: ListRenderItem<PracticeSession> = ({ item, index }) => {
    const time = date(item.startedAt, { hour: 'numeric', minute: '2-digit' });
    return (
      <>
        {item.localDate !== sessions[index - 1]?.localDate && (
          <DayHeading day={item.localDate} />
        )}
        <ListedRow
          compact
          ids={ids}
          index={index}
          line={`${time} · ${t('common.minutes', { count: item.minutes })}`}
          trailing={
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('practice.history.delete', { time })}
              onPress={() => setSessionToDelete(item)}
            />
          }
        />
      </>
    );
  };

  const handleDelete = (): void => {
    if (sessionToDelete) {
      dispatch(deleteSession(sessionToDelete));
    }
    setSessionToDelete(undefined);
  };

  return (
    <>
      <CardList
        data={sessions}
        keyExtractor={session => session.id}
        renderItem={renderSession}
        onEndReached={loadMore}
        ListEmptyComponent={
          more ? null : (
            <NothingYet
              pull={pull}
              icon="history"
              title={t('practice.history.empty')}
              line={t('practice.history.emptyLine')}
            />
          )
        }
        ListFooterComponent={
          more ? <Waiting error={error} onRetry={loadMore} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      <ConfirmSheet
        open={sessionToDelete !== undefined}
        title={t('practice.history.deleteTitle')}
        line={t('practice.history.deleteLine')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onClose={() => setSessionToDelete(undefined)}
      />
    </>
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.cards } });
