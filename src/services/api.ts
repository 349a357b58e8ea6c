import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
} from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Extra } from './extra';
import { toRequestError, type RequestError } from './http/RequestError';

const baseQuery: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  RequestError
> = async (request, { extra }) => {
  try {
    const config = typeof request === 'string' ? { url: request } : request;
    const { data } = await (extra as Extra).http.request(config);
    return { data };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

/** `Gated` answers depend on the account's membership, `Learning` ones on its finished lessons. */
type Tag = 'Gated' | 'Learning';

export type ApiCache = CombinedState<{}, Tag, 'api'>;

export const cacheRestored = createAction<ApiCache>('api/cacheRestored');

/** Each topic's service adds its endpoints to this. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Gated', 'Learning'] satisfies Tag[],
  keepUnusedDataFor: 7 * 24 * 60 * 60,
  refetchOnMountOrArgChange: 30,
  extractRehydrationInfo: action =>
    cacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
