import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy in front of `databaseUrl`, which a test can take offline. */
export const startDatabaseProxy = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set();
  let isOnline = true;

  const server = createServer(clientSocket => {
    if (!isOnline) {
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    const databaseSocket = connect(Number(port || 5432), hostname);
    pipeline(clientSocket, databaseSocket, clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    url: proxyUrl.href,
    /** Resets every open connection, and each new one until `goOnline`. */
    goOffline() {
      isOnline = false;
      clientSockets.forEach(socket => socket.resetAndDestroy());
    },
    goOnline() {
      isOnline = true;
    },
    close: () => once(server.close(), 'close'),
  };
};
