import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Forwards data and closure from `source` to `target` until `connection.isStalled` is set. */
const forwardTraffic = (connection, source, target) => {
  const closeTarget = () => {
    if (!connection.isStalled) {
      target.end();
    }
  };
  source.on('error', closeTarget).on('end', closeTarget);
  source.on('data', chunk => {
    if (!connection.isStalled) {
      target.write(chunk);
    }
  });
};

/** Starts a loopback TCP proxy in front of `databaseUrl`, for injecting network faults. */
export const startDatabaseProxy = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const connections = [];
  let isOnline = true;

  const server = createServer(socketOptions, clientSocket => {
    if (!isOnline) {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect({
      ...socketOptions,
      host: hostname,
      port: Number(port || 5432),
    });
    const connection = { clientSocket, databaseSocket, isStalled: false };
    connections.push(connection);
    forwardTraffic(connection, clientSocket, databaseSocket);
    forwardTraffic(connection, databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  const resetConnections = () => {
    for (const { clientSocket, databaseSocket } of connections.splice(0)) {
      if (clientSocket.writable) {
        clientSocket.resetAndDestroy();
      }
      databaseSocket.destroy();
    }
  };

  return {
    url: proxyUrl.href,
    resetConnections,
    /** Drops all traffic of the open connections, FIN and RST included. New connections work. */
    stallConnections() {
      for (const connection of connections) {
        connection.isStalled = true;
      }
    },
    /** Resets every open connection, and each new one until `goOnline`. */
    goOffline() {
      isOnline = false;
      resetConnections();
    },
    goOnline() {
      isOnline = true;
    },
    async close() {
      resetConnections();
      await once(server.close(), 'close');
    },
  };
};
