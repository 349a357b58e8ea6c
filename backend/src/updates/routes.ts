import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { readFeed } from './feed';

export const updatesRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/updates',
    access: 'token',
    handle: async () => ({ items: await readFeed(context) }),
  }),
];
