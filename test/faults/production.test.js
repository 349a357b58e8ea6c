import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, inject, test } from 'vitest';
import { LIMITS } from '../../backend/src/auth/limits';
import { createDeployment } from '../../bench/support/deployment';
import { startTestBackend } from '../support/backend';
import { clientOf } from '../support/client';
import { videoOf } from '../support/media';

const buildDirectory = inject('buildDirectory');
const deployment = await createDeployment(buildDirectory);
const instance = await deployment.startInstance();
afterAll(deployment.close);

const createMemberClient = async email => {
  const { accessToken } = await deployment.signIn(instance, email);
  return clientOf(instance.url, accessToken);
};

test('a member signs in by e-mail, finds an imported class and streams it', async () => {
  const video = videoOf(1200);
  await deployment.writeInput('flow.mp4', video);
  const sheetPath = await deployment.writeInput(
    'library.csv',
    'id,type,title_en,teacher,media_en\nflow,practice,Morning Flow,Ana Ruiz,flow.mp4',
  );
  await instance.runOffice('import', sheetPath);
  const member = await createMemberClient('marisol@remanso.test');
  await instance.runOffice('grant', 'marisol@remanso.test', '--days', '7');

  const { body: results } = await member.get('/content?q=morning');
  expect(results.items).toMatchObject([{ id: 'flow', durationSec: 1200 }]);
  const { body: stream } = await member.get('/content/flow/stream');
  const mediaResponse = await fetch(stream.url);
  expect(Buffer.from(await mediaResponse.arrayBuffer())).toEqual(video);
});

describe('dev stand-ins', async () => {
  const devBackend = await startTestBackend();
  afterAll(devBackend.close);
  const devRoutes = devBackend.routes.filter(({ path }) =>
    path.startsWith('/dev/'),
  );

  test.each(devRoutes)(
    '$method $path returns 404',
    async ({ method, path }) => {
      const response = await clientOf(instance.url)[method](path);
      expect(response.status).toBe(404);
    },
  );

  test('a receipt that the local store accepts is rejected', async () => {
    const devMember = await devBackend.signUp({ status: 'none' });
    const { body: purchase } = await devMember.post('/dev/store/purchases', {
      plan: 'annual',
    });
    const receipt = { store: 'local', receipt: purchase.receipt };
    expect((await devMember.post('/entitlements/verify', receipt)).status).toBe(
      200,
    );

    const member = await createMemberClient('receipt@remanso.test');
    const response = await member.post('/entitlements/verify', receipt);

    expect(response.body.error.code).toBe('receipt_invalid');
    expect((await member.get('/me')).body.entitlement.status).toBe('none');
  });
});

test('SMS and social sign-in are off without their settings', async () => {
  const { body } = await clientOf(instance.url).get('/auth/methods');
  expect(body).toEqual({ sms: false, providers: {} });
});

test('the build contains no React Native package', async () => {
  const packageNames = await readdir(join(buildDirectory, 'node_modules'));
  expect(packageNames.filter(name => /^@?(react|expo)\b/.test(name))).toEqual(
    [],
  );
});

test('startup names every missing setting and exits with code 1', () => {
  const { status, stderr } = spawnSync(process.execPath, ['src/main.js'], {
    cwd: buildDirectory,
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'EDITOR_KEY',
    'MAIL_FROM',
    'MEDIA_DIR',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
  ]);
});

test('behind one proxy, rate limits use the last X-Forwarded-For entry', async () => {
  const proxiedInstance = await deployment.startInstance({ PROXY_HOPS: '1' });
  const requestNonce = forwardedFor =>
    fetch(`${proxiedInstance.url}/auth/nonce`, {
      method: 'POST',
      headers: { 'x-forwarded-for': forwardedFor },
    });
  for (let count = 0; count < LIMITS.noncesByIp.points; count++) {
    await requestNonce('192.0.2.1');
  }
  expect((await requestNonce('192.0.2.2, 192.0.2.1')).status).toBe(429);
  expect((await requestNonce('192.0.2.2')).status).toBe(200);
});

test('SIGTERM lets an upload in progress finish before the process exits', async () => {
  const drainingInstance = await deployment.startInstance();
  const upload = request(
    `${drainingInstance.url}/editor/uploads/${randomUUID()}/flow.mp4`,
    {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${deployment.settings.EDITOR_KEY}`,
        'content-length': 4,
        expect: '100-continue',
      },
    },
  );
  await once(upload, 'continue');

  const exitCode = drainingInstance.stop();
  await expect.poll(drainingInstance.readLog).toContain('draining');
  const [response] = await once(upload.end('data'), 'response');

  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('the log contains no secrets or personal data', async () => {
  const email = 'private.person@remanso.test';
  await deployment.writeInput('om.mp4', videoOf(60));
  const sheetPath = await deployment.writeInput(
    'free.csv',
    'id,type,title_en,media_en,is_free\nom,mantra,Om,om.mp4,yes',
  );
  await instance.runOffice('import', sheetPath);
  const { code, accessToken, refreshToken } = await deployment.signIn(
    instance,
    email,
  );
  const member = clientOf(instance.url, accessToken);
  await member.patch('/me', { displayName: 'Xiomara' });
  await member.get('/content?q=sciatica');
  const { body: stream } = await member.get('/content/om/stream');
  await fetch(stream.url);
  await fetch(`${instance.url}/auth/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{malformed ${email}`,
  });
  await member.delete('/me');
  await expect.poll(instance.readLog).toContain('"method":"DELETE"');

  const log = instance.readLog();
  const { SECRET_KEY, EDITOR_KEY, DATABASE_URL } = deployment.settings;
  const signedPath = new URL(stream.url).pathname;
  const sensitiveValues = [
    SECRET_KEY,
    EDITOR_KEY,
    DATABASE_URL,
    accessToken,
    refreshToken,
    signedPath,
    email,
    'Xiomara',
    'sciatica',
    '127.0.0.1',
  ];
  expect(sensitiveValues.filter(value => log.includes(value))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});
