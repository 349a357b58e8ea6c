import { once } from 'node:events';
import express from 'express';

/** Starts a loopback HTTP server that records each request, then calls `handleRequest`. */
export const startRecordingServer = async handleRequest => {
  const requests = [];
  const server = express()
    .use(express.json(), express.urlencoded(), (request, response) => {
      const { path, headers, body } = request;
      requests.push({ path, headers, body });
      return handleRequest(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
};
