import times from 'lodash/times';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAccountHttp } from '../../src/services/http/createAccountHttp';
import { toRequestError } from '../../src/services/http/RequestError';
import { startRecordingServer } from '../support/recordingServer';
import { memoryVault } from '../support/testDevice';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'refresh-1' };
const VALID_TOKENS = { accessToken: 'valid', refreshToken: 'refresh-2' };

const sendError = (response, status, code) =>
  response.status(status).json({ error: { code } });

/** Creates a client whose stored access token the server answers with 401. */
const createClient = async (
  handleRefresh = response => response.json(VALID_TOKENS),
) => {
  const server = await startRecordingServer((request, response) => {
    if (request.path === '/auth/refresh') {
      handleRefresh(response);
    } else if (request.headers.authorization === 'Bearer valid') {
      response.json({});
    } else {
      sendError(response, 401, 'unauthorized');
    }
  });
  onTestFinished(server.close);
  const vault = memoryVault(EXPIRED_TOKENS);
  const onEnded = vi.fn();
  const http = createAccountHttp(server.url, new AbortController().signal, {
    vault,
    onEnded,
  });
  const countRequests = path =>
    server.requests.filter(request => request.path === path).length;
  return { http, vault, onEnded, countRequests };
};

test('five concurrent 401s cause one refresh and five retries', async () => {
  const { http, onEnded, countRequests } = await createClient();
  await Promise.all(times(5, () => http.get('/me')));
  expect(countRequests('/auth/refresh')).toBe(1);
  expect(countRequests('/me')).toBe(10);
  expect(onEnded).not.toHaveBeenCalled();
});

test('refreshed tokens are written to the vault', async () => {
  const { http, vault } = await createClient();
  await http.get('/me');
  expect(await vault.read()).toEqual(VALID_TOKENS);
});

test('a request is retried only once', async () => {
  const { http, countRequests } = await createClient(response =>
    response.json(EXPIRED_TOKENS),
  );
  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(countRequests('/me')).toBe(2);
});

test.each([
  ['unauthorized', 'expired'],
  ['account_deleted', 'deleted'],
])(
  'a refresh refused with %s ends the session',
  async (code, expectedReason) => {
    const { http, onEnded } = await createClient(response =>
      sendError(response, 401, code),
    );
    await expect(http.get('/me')).rejects.toThrow();
    expect(onEnded.mock.calls).toEqual([[expectedReason]]);
  },
);

test.each([
  ['a 429', response => sendError(response, 429, 'rate_limited')],
  ['a 500', response => sendError(response, 500, 'internal')],
  [
    'a 401 from a proxy',
    response => response.status(401).send('<h1>Log in</h1>'),
  ],
  [
    'a 200 from a captive portal',
    response => response.send('<h1>Hotel Wi-Fi</h1>'),
  ],
  ['a connection reset', response => response.destroy()],
])(
  'a refresh answered with %s keeps the session',
  async (_description, handleRefresh) => {
    const { http, vault, onEnded } = await createClient(handleRefresh);
    await expect(http.get('/me')).rejects.toThrow();
    expect(onEnded).not.toHaveBeenCalled();
    expect(await vault.read()).toEqual(EXPIRED_TOKENS);
  },
);

test.each(['read', 'write'])(
  'a failed vault %s keeps the session',
  async operation => {
    const { http, vault, onEnded } = await createClient();
    vi.spyOn(vault, operation).mockRejectedValueOnce(
      new Error('Device locked'),
    );
    expect(await http.get('/me').catch(toRequestError)).toEqual({
      code: 'offline',
    });
    expect((await http.get('/me')).status).toBe(200);
    expect(onEnded).not.toHaveBeenCalled();
  },
);

test('an empty vault ends the session', async () => {
  const { http, vault, onEnded } = await createClient();
  await vault.clear();
  await expect(http.get('/me')).rejects.toThrow();
  expect(onEnded).toHaveBeenCalledWith('expired');
});

test('requests have a 15 s timeout', async () => {
  const { http } = await createClient();
  const retriedResponse = await http.get('/me');
  const directResponse = await http.get('/me');
  expect(retriedResponse.config.timeout).toBe(15_000);
  expect(directResponse.config.timeout).toBe(15_000);
});
