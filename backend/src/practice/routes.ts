import {
  changesQuery,
  sessionsQuery,
  syncSchema,
} from '@remanso/core/validation/practice';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { findChanges } from './changes';
import { findSessionsBefore } from './sessions';
import { createPracticeSync } from './sync';

export const practiceRoutes = (context: Context): Route[] => {
  const sync = createPracticeSync(context);
  return [
    route({
      method: 'post',
      path: '/practice/sync',
      access: 'token',
      body: syncSchema,
      bodyLimit: '1mb',
      handle: ({ userId, body }) => sync(userId, body),
    }),
    route({
      method: 'get',
      path: '/practice',
      access: 'account',
      query: changesQuery,
      handle: ({ userId, query }) => findChanges(context, userId, query.cursor),
    }),
    route({
      method: 'get',
      path: '/practice/sessions',
      access: 'account',
      query: sessionsQuery,
      handle: ({ userId, query }) =>
        findSessionsBefore(context.db, userId, query.before),
    }),
  ];
};
