import { profileChangeSchema } from '@remanso/core/validation/profile';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { changeProfile, readAccount } from './queries';

export const accountRoutes = (context: Context): Route[] => [
  route({
    method: 'get',
    path: '/me',
    access: 'account',
    handle: ({ userId }) => readAccount(context, userId),
  }),
  route({
    method: 'patch',
    path: '/me',
    access: 'account',
    body: profileChangeSchema,
    async handle({ userId, body }) {
      await changeProfile(context.db, userId, body);
      return readAccount(context, userId);
    },
  }),
];
