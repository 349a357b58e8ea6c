import type { List } from '@remanso/core/model/catalog';
import type { Suggestion } from '@remanso/core/model/search';
import { suggestionsQuery } from '@remanso/core/validation/catalog';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { contentQuery } from './contentQuery';
import { pageJson } from './pageJson';
import { search } from './search';
import { suggest } from './suggestions';

export const searchRoutes = ({ catalog, now }: Context): Route[] => [
  route({
    method: 'get',
    path: '/content',
    access: 'token',
    query: contentQuery,
    handle({ query, res }) {
      const page = search(catalog.index(), query, now().getTime());
      res.setHeader('Content-Type', 'application/json; charset=utf-8');
      res.end(pageJson(page));
    },
  }),
  route({
    method: 'get',
    path: '/suggestions',
    access: 'token',
    query: suggestionsQuery,
    handle: ({ query }): List<Suggestion> => ({
      items: suggest(catalog.index(), query, now().getTime()),
    }),
  }),
];
