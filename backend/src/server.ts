import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Settings } from './settings';

const DRAIN_MS = 20_000;

export interface Listener {
  port: number;
  /** Takes no more connections, and lets the requests under way finish. */
  drain(): Promise<void>;
}

export const listen = async (
  app: RequestListener,
  { HOST, PORT }: Settings,
): Promise<Listener> => {
  const server = createServer(
    {
      // Longer than a load balancer's minute, so that it is the one to hang up.
      keepAliveTimeout: 75_000,
      // A recording of many gigabytes can take hours to upload.
      requestTimeout: 6 * 3_600_000,
    },
    app,
  );
  server.setTimeout(10 * 60_000);
  await once(server.listen({ host: HOST, port: PORT }), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      server.prependListener('request', (_req, res) =>
        res.setHeader('Connection', 'close'),
      );
      const sweep = setInterval(() => server.closeIdleConnections(), 250);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
};
