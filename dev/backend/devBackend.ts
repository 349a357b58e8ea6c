import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { realAdapters, type Adapters } from '../../backend/src/adapters';
import { createApp } from '../../backend/src/app';
import { openBackend, type Backend } from '../../backend/src/backend';
import type { Context } from '../../backend/src/context';
import type { Route } from '../../backend/src/http/route';
import { createLog } from '../../backend/src/log';
import { productRoutes } from '../../backend/src/routes';
import { readSettings } from '../../backend/src/settings';
import { DEV_DEFAULTS } from './defaults';
import { inboxRoutes, openInbox, type Inbox } from './inbox';
import { createLocalSignIn } from './localSignIn';
import { addLocalStore } from './localStore';
import { createLocalStoreRoutes } from './localStoreRoutes';
import { teacherDeskRoutes } from './teacherDesk';

export interface DevOptions {
  /** Settings, over the dev defaults. */
  env: NodeJS.ProcessEnv;
  adapters?: Partial<Adapters>;
  /** Runs before the first request is served. */
  prepare?: (context: Context) => Promise<void>;
}

export interface DevBackend extends Backend {
  url: string;
  inbox: Inbox;
  routes: Route[];
}

/** The real backend on loopback, with the local inbox, store and sign-in handed in. */
export const startDevBackend = async ({
  env,
  adapters,
  prepare,
}: DevOptions): Promise<DevBackend> => {
  // Listening first gives a test, which asks for port 0, its PUBLIC_URL.
  const server = createServer((_req, res) => res.writeHead(503).end());
  await once(
    server.listen(Number(env.PORT ?? DEV_DEFAULTS.PORT), '127.0.0.1'),
    'listening',
  );
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const inbox = await openInbox();
  const settings = readSettings({
    ...DEV_DEFAULTS,
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
    TERMS_URL: `${url}/dev/terms`,
    PRIVACY_URL: `${url}/dev/privacy`,
    ...env,
  });
  const real = realAdapters(settings, createLog('error'));
  const localSignIn = createLocalSignIn(inbox, url);
  const { context, close } = await openBackend(settings, {
    ...real,
    ...localSignIn.adapters,
    ...addLocalStore(real),
    ...adapters,
  });
  await prepare?.(context);

  const routes = [
    ...productRoutes(context),
    ...inboxRoutes(inbox),
    ...localSignIn.routes,
    ...createLocalStoreRoutes(context),
    ...teacherDeskRoutes(context),
  ];
  server
    .removeAllListeners('request')
    .on('request', createApp(context, routes));

  return {
    url,
    context,
    inbox,
    routes,
    async close() {
      const closed = promisify(server.close).call(server);
      server.closeAllConnections();
      await closed;
      await close();
      await inbox.close();
    },
  };
};
