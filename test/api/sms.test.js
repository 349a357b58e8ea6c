import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createLog } from '../../backend/src/log';
import { createHttpTexter } from '../../backend/src/mail/texter';
import {
  createEmailAddress,
  createWrongCode,
  getErrorCode,
} from '../support/auth';
import { startTestBackend } from '../support/backend';
import { startRecordingServer } from '../support/recordingServer';

const PHONE = '+34612345678';

let backend;
let gateway;
let gatewayStatus;
let member;

beforeAll(async () => {
  gateway = await startRecordingServer((_request, response) =>
    response.sendStatus(gatewayStatus),
  );
  backend = await startTestBackend({
    adapters: {
      log: createLog('silent'),
      texter: createHttpTexter(gateway.url, 'gateway-key'),
    },
  });
});
afterAll(async () => {
  await backend.close();
  gateway.close();
});
beforeEach(async () => {
  gatewayStatus = 200;
  gateway.requests.length = 0;
  await backend.context.pool.query('delete from limits');
  member = await backend.signUp();
});

const getLastSmsCode = () => gateway.requests.at(-1).body.text.slice(0, 6);
const sendPhoneCode = (phone = PHONE) =>
  member.post('/me/phone-code', { phone });
const confirmPhone = async () => {
  await sendPhoneCode();
  return member.put('/me/phone', { phone: PHONE, code: getLastSmsCode() });
};
const sendSignInSms = email =>
  backend.nobody.post('/auth/email-code', { email, channel: 'sms' });
const waitForSmsCount = count =>
  expect.poll(() => gateway.requests, { timeout: 20_000 }).toHaveLength(count);

describe('adding a phone number', () => {
  test('posts the code to the gateway with its key', async () => {
    await sendPhoneCode();
    expect(gateway.requests).toMatchObject([
      {
        headers: { authorization: 'Bearer gateway-key' },
        body: {
          to: PHONE,
          text: expect.stringMatching(/^\d{6} is your Remanso code$/),
        },
      },
    ]);
  });

  test.each(['+34 612 345 678', '0034 612-34-56-78', '(+34) 612.345.678'])(
    'normalizes %j',
    async typedPhone => {
      await sendPhoneCode(typedPhone);
      expect(gateway.requests[0].body.to).toBe(PHONE);
    },
  );

  test('requires a country code', async () => {
    const { body } = await sendPhoneCode('612 345 678');
    expect(body.error.message).toContain('country code');
  });

  test('saves the number with the right code', async () => {
    expect((await confirmPhone()).body.user.phone).toBe(PHONE);
  });

  test('saves nothing with a wrong code', async () => {
    await sendPhoneCode();
    await member.put('/me/phone', {
      phone: PHONE,
      code: createWrongCode(getLastSmsCode()),
    });
    expect((await member.get('/me')).body.user.phone).toBeNull();
  });

  test('rejects a code that another account requested', async () => {
    await sendPhoneCode();
    const otherMember = await backend.signUp();
    const response = await otherMember.put('/me/phone', {
      phone: PHONE,
      code: getLastSmsCode(),
    });
    expect(response.status).toBe(400);
  });

  test('reports a gateway failure', async () => {
    gatewayStatus = 500;
    expect(getErrorCode(await sendPhoneCode())).toBe('code_not_sent');
  });

  test('is limited to ten messages a day per account', async () => {
    for (let index = 0; index < 10; index++) {
      await sendPhoneCode(`+3461234560${index}`);
    }
    expect(getErrorCode(await sendPhoneCode())).toBe('rate_limited');
    expect(gateway.requests).toHaveLength(10);
  });
});

describe('signing in by SMS', () => {
  test('accepts the code sent to the confirmed number', async () => {
    await confirmPhone();
    await sendSignInSms(member.email);
    await waitForSmsCount(2);
    const { body } = await backend.nobody.post('/auth/verify', {
      email: member.email,
      code: getLastSmsCode(),
    });
    expect(body.user.id).toBe(member.id);
  });

  test('reveals no phone number when the gateway fails', async () => {
    await confirmPhone();
    gatewayStatus = 500;
    const known = await sendSignInSms(member.email);
    const unknown = await sendSignInSms(createEmailAddress());
    await waitForSmsCount(2);
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });
});

test('a member can remove their phone number', async () => {
  await confirmPhone();
  expect((await member.delete('/me/phone')).body.user.phone).toBeNull();
});

test('SMS is unavailable without a gateway', async () => {
  const { texter } = backend.context;
  backend.context.texter = undefined;
  onTestFinished(() => {
    backend.context.texter = texter;
  });
  expect((await member.get('/auth/methods')).body.sms).toBe(false);
  expect((await sendPhoneCode()).status).toBe(404);
});
