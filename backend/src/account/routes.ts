import { profileChangeSchema } from '@remanso/core/validation/profile';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { exportData } from './dataExport';
import { deletionRoutes } from './deletionRoutes';
import { phoneRoutes } from './phoneRoutes';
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
  route({
    method: 'get',
    path: '/me/export',
    access: 'account',
    async handle({ userId, res }) {
      const data = await exportData(context.db, userId);
      res
        .attachment('remanso-data.json')
        .set('Cache-Control', 'no-store')
        .send(JSON.stringify(data, null, 2));
    },
  }),
  ...phoneRoutes(context),
  ...deletionRoutes(context),
];
