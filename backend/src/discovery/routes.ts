import type { List } from '@remanso/core/model/catalog';
import type { Recommendation } from '@remanso/core/model/discovery';
import {
  dailyMantraQuery,
  fitQuery,
  forYouQuery,
} from '@remanso/core/validation/discovery';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { mantraOn } from './dailyMantra';
import { fitTime } from './fit';
import { recommend } from './forYou';
import { readTaste } from './taste';

export const discoveryRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/fit',
    access: 'account',
    query: fitQuery,
    handle: async ({ userId, query }) =>
      fitTime(await readTaste(context, userId), query),
  }),
  route({
    method: 'get',
    path: '/for-you',
    access: 'account',
    query: forYouQuery,
    handle: async ({ userId, query }): Promise<List<Recommendation>> => ({
      items: recommend(await readTaste(context, userId), query.hour),
    }),
  }),
  route({
    method: 'get',
    path: '/daily-mantra',
    access: 'token',
    query: dailyMantraQuery,
    handle: ({ query }) => mantraOn(context.catalog.index(), query.date),
  }),
];
