import { skipToken } from '@reduxjs/toolkit/query';
import type { PracticeSession } from '@remanso/core/model/practice';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import { useOlderSessionsInfiniteQuery } from '../../services/practice/PracticeService';
import { selectSessions } from '../../store/practice/selectors';
import { selectSessionsFrom } from '../../store/practice/standing';
import { useAppSelector } from '../useStore';
import { useSelectorInFocus } from './useSelectorInFocus';
import { useStanding } from './useStanding';

interface History {
  /** Newest first. */
  sessions: PracticeSession[];
  /** There are older ones that have not loaded. */
  more: boolean;
  error: unknown;
  loadMore(): void;
}

/** The recent sessions, which the phone holds, then older ones a page at a time. */
export const useHistory = (): History => {
  const held = useSelectorInFocus(selectSessions);
  const from = useAppSelector(selectSessionsFrom);
  const hasOlder = Object.keys(useStanding().days).some(date => date < from);
  const { data, error, hasNextPage, isFetching, fetchNextPage } =
    useOlderSessionsInfiniteQuery(hasOlder ? from : skipToken);
  const more = hasOlder && (!data || hasNextPage);

  const sessions = useMemo(() => {
    const older = data?.pages.flatMap(page => page.items);
    return orderBy(
      unionBy(held, older, 'id').filter(session => !session.deleted),
      ['localDate', 'startedAt'],
      ['desc', 'desc'],
    );
  }, [held, data]);

  return {
    sessions,
    more,
    error: isFetching ? undefined : error,
    loadMore: () => more && fetchNextPage(),
  };
};
