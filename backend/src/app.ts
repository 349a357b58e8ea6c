import compression from 'compression';
import express, { type Express } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Context } from './context';
import { translateDatabaseErrors } from './http/databaseErrors';
import { errorReplies } from './http/errorReplies';
import { mountRoutes } from './http/mount';
import { Refusal } from './http/Refusal';
import { requestLog } from './http/requestLog';
import type { Route } from './http/route';

export const createApp = (context: Context, routes: Route[]): Express => {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.PROXY_HOPS);
  app.use(
    requestLog(context.log),
    xContentTypeOptions(),
    strictTransportSecurity(),
  );
  // A list of 100 full playlists holds 5,000 item ids.
  app.get('/playlists', compression());
  mountRoutes(app, context, routes);
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(translateDatabaseErrors(context.log), errorReplies(context.log));
  return app;
};
