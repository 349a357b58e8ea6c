import type { List } from '@remanso/core/model/catalog';
import type {
  DailyMantra,
  FitPlan,
  FitQuery,
  Recommendation,
} from '@remanso/core/model/discovery';
import { api } from '../api';

// One cache entry whatever the argument, so the last answer shows while the next loads.
const latestOnly = {
  serializeQueryArgs: ({ endpointName }: { endpointName: string }) =>
    endpointName,
  forceRefetch: ({
    currentArg,
    previousArg,
  }: {
    currentArg: unknown;
    previousArg: unknown;
  }) => currentArg !== previousArg,
};

export const DiscoveryService = api.injectEndpoints({
  endpoints: build => ({
    forYou: build.query<List<Recommendation>, number>({
      query: hour => ({ url: '/for-you', params: { hour } }),
      providesTags: ['Gated'],
      ...latestOnly,
    }),
    dailyMantra: build.query<DailyMantra, string>({
      query: date => ({ url: '/daily-mantra', params: { date } }),
      ...latestOnly,
    }),
    fit: build.query<FitPlan, FitQuery>({
      query: ({ keep, skip, ...rest }) => ({
        url: '/fit',
        params: { ...rest, keep: keep?.join(), skip: skip?.join() },
      }),
    }),
  }),
});

export const {
  useForYouQuery,
  useDailyMantraQuery,
  useFitQuery,
  useLazyFitQuery,
} = DiscoveryService;
