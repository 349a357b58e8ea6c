import type { Express, RequestHandler } from 'express';
import type { Context } from '../context';
import { createBodyReader } from './bodyReader';
import { createGuards, type Guard } from './guards';
import type { Route } from './route';

const serve = (route: Route, guard: Guard): RequestHandler => {
  const readBody = createBodyReader(route);

  return async (req, res) => {
    const caller = await guard(req);
    if (route.body) {
      await readBody(req, res);
    }
    const result = await route.run(req, res, caller);
    if (res.headersSent) {
      return;
    }
    if (result === undefined) {
      res.status(204).end();
    } else {
      res.status(route.status ?? 200).json(result);
    }
  };
};

export const mountRoutes = (
  app: Express,
  context: Context,
  routes: Route[],
): void => {
  const guards = createGuards(context);
  for (const route of routes) {
    app[route.method](route.path, serve(route, guards[route.access]));
  }
};
