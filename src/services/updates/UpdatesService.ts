import type { List } from '@remanso/core/model/catalog';
import type { UpdateNotice } from '@remanso/core/model/updates';
import { api } from '../api';

export const { useUpdatesQuery } = api.injectEndpoints({
  endpoints: build => ({
    updates: build.query<UpdateNotice[], void>({
      query: () => '/updates',
      transformResponse: ({ items }: List<UpdateNotice>) => items,
    }),
  }),
});
