import type { Context } from '../context';
import { Refusal } from './Refusal';
import { route, type Route } from './route';

export const healthRoutes = ({ pool }: Context): Route[] => [
  route({
    method: 'get',
    path: '/health',
    access: 'public',
    async handle() {
      await pool.query('select 1').catch(() => {
        throw new Refusal('unavailable');
      });
      return { status: 'ok' };
    },
  }),
];
