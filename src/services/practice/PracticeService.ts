import type { LocalDate } from '@remanso/core/model/goals';
import type {
  PracticeChanges,
  RecordLists,
  SessionPage,
  SyncReply,
} from '@remanso/core/model/practice';
import { api } from '../api';

export const PracticeService = api.injectEndpoints({
  endpoints: build => ({
    pushPractice: build.mutation<SyncReply, RecordLists>({
      query: data => ({ method: 'POST', url: '/practice/sync', data }),
    }),
    // Not a query: the practice slice keeps the answer, not the cache.
    pullPractice: build.mutation<PracticeChanges, number | null>({
      query: cursor => ({ url: '/practice', params: { cursor } }),
    }),
    olderSessions: build.infiniteQuery<
      SessionPage,
      LocalDate,
      LocalDate | null
    >({
      query: ({ queryArg, pageParam }) => ({
        url: '/practice/sessions',
        params: { before: pageParam ?? queryArg },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
    }),
  }),
});

export const { useOlderSessionsInfiniteQuery } = PracticeService;
