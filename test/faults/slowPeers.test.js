import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'lodash-es';
import { describe, test } from 'vitest';
import { createLog } from '../../backend/src/log';
import { getErrorCode, signInWithEmail } from '../support/auth';
import { startTestBackend } from '../support/backend';
import { startGooglePlayServer } from '../support/stores/googlePlayServer';

const EMAIL = 'marisol@remanso.test';

const SMTP_FAULTS = {
  'resets the connection': socket => socket.resetAndDestroy(),
  'never sends its greeting': socket => socket.resume(),
  'stalls after its greeting': socket => socket.resume().write('220 ready\r\n'),
};

/** Starts a backend whose first SMTP connection is handled by `injectFault`. Later ones reach its inbox. */
const startBackendWithSmtpFault = async (injectFault, onTestFinished) => {
  const smtpProxy = createServer();
  await once(smtpProxy.listen(0, '127.0.0.1'), 'listening');
  const backend = await startTestBackend({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtpProxy.address().port}` },
    adapters: { log: createLog('silent') },
  });
  const inboxPort = Number(new URL(backend.inbox.smtpUrl).port);
  const sockets = [];
  smtpProxy.on('connection', socket => {
    sockets.push(socket.on('error', noop));
    if (sockets.length === 1) {
      injectFault(socket);
    } else {
      pipeline(socket, connect(inboxPort, '127.0.0.1'), socket, noop);
    }
  });
  onTestFinished(async () => {
    smtpProxy.close();
    await backend.close();
  });
  return { backend, sockets };
};

// Concurrent, because each test mostly waits for a production timeout.
describe.concurrent('a failing or slow peer', () => {
  test.for(Object.keys(SMTP_FAULTS))(
    'sign-in fails with code_not_sent and succeeds on retry when the SMTP server %s',
    async (faultName, { expect, onTestFinished }) => {
      const { backend } = await startBackendWithSmtpFault(
        SMTP_FAULTS[faultName],
        onTestFinished,
      );

      const response = await backend.nobody.post('/auth/email-code', {
        email: EMAIL,
      });

      expect(getErrorCode(response)).toBe('code_not_sent');
      expect((await signInWithEmail(backend, EMAIL)).user.email).toBe(EMAIL);
    },
  );

  test('the connection to a stalled SMTP server is closed', async ({
    expect,
    onTestFinished,
  }) => {
    const { backend, sockets } = await startBackendWithSmtpFault(
      SMTP_FAULTS['stalls after its greeting'],
      onTestFinished,
    );

    await backend.nobody.post('/auth/email-code', { email: EMAIL });

    await expect.poll(() => sockets[0].closed).toBe(true);
  });

  test.for([503, 'timeout'])(
    'a purchase fails with store_unavailable and succeeds on retry after a Google Play %s',
    async (fault, { expect, onTestFinished }) => {
      const googlePlay = await startGooglePlayServer();
      const stores = new Map([
        ['google', googlePlay.createAdapter({ timeoutMs: 6000 })],
      ]);
      const backend = await startTestBackend({
        adapters: { stores, log: createLog('silent') },
      });
      onTestFinished(googlePlay.close);
      onTestFinished(backend.close);
      const account = await backend.signUp({ status: 'none' });
      const receipt = { store: 'google', receipt: googlePlay.addPurchase() };

      googlePlay.fault = fault;
      const failedResponse = await account.post(
        '/entitlements/verify',
        receipt,
      );
      googlePlay.fault = null;
      const retryResponse = await account.post('/entitlements/verify', receipt);

      expect(getErrorCode(failedResponse)).toBe('store_unavailable');
      expect(retryResponse.body.status).toBe('active');
    },
  );

  test('a client that never finishes its request body is disconnected', async ({
    expect,
    onTestFinished,
  }) => {
    const backend = await startTestBackend();
    onTestFinished(backend.close);
    const unfinishedRequest = request(`${backend.url}/auth/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-length': 100 },
    });

    unfinishedRequest.write('{');

    const [error] = await once(unfinishedRequest, 'error');
    expect(error.code).toBe('ECONNRESET');
  });
});
