import { once } from 'node:events';
import { addMinutes } from 'date-fns';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { SMTPServer } from 'smtp-server';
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
import { createSmtpMailer } from '../../backend/src/mail/mailer';
import {
  createEmailAddress,
  createWrongCode,
  getErrorCode,
  requestCode,
  signInWithEmail,
} from '../support/auth';
import { startTestBackend } from '../support/backend';

let backend;
let email;

beforeAll(async () => {
  backend = await startTestBackend({ adapters: { log: createLog('silent') } });
});
afterAll(() => backend.close());
beforeEach(async () => {
  email = createEmailAddress();
  backend.travelTo();
  await backend.context.pool.query('delete from limits');
});

const sendCode = fields =>
  backend.nobody.post('/auth/email-code', { email, ...fields });
const verifyCode = (code, fields) =>
  backend.nobody.post('/auth/verify', { email, code, ...fields });
const submitWrongCodes = (code, count) =>
  Promise.all(times(count, () => verifyCode(createWrongCode(code))));

// The rate limiter reads the system clock, so its rows are aged instead.
const advanceRateLimits = minutes =>
  backend.context.pool.query('update limits set expire = expire - $1', [
    minutes * 60_000,
  ]);

describe('a sign-in code', () => {
  test('creates an account with no profile and no plan', async () => {
    const { user, entitlement } = await signInWithEmail(backend, email);
    expect(user).toMatchObject({ email, onboarded: false, interests: [] });
    expect(entitlement.status).toBe('none');
  });

  test('is e-mailed in the requested language', async () => {
    await sendCode({ language: 'es' });
    expect(backend.inbox.read(email)[0].subject).toMatch(
      /^\d{6} es tu código de Remanso$/,
    );
  });

  test('is e-mailed in the saved language of an existing account', async () => {
    await backend.signUp({ email, language: 'es' });
    await sendCode({ language: 'en' });
    expect(backend.inbox.read(email)[0].subject).toContain('es tu código');
  });

  test('is not stored in plain text', async () => {
    const code = await requestCode(backend.nobody, email);
    const { rows } = await backend.context.pool.query('select * from codes');
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('is accepted once among concurrent requests', async () => {
    const code = await requestCode(backend.nobody, email);
    const responses = await Promise.all(times(3, () => verifyCode(code)));
    expect(countBy(responses, 'status')).toEqual({ 200: 1, 400: 2 });
  });

  test.each([
    [9, undefined],
    [10, 'code_expired'],
  ])('after %i minutes gives error %s', async (minutes, expectedError) => {
    const code = await requestCode(backend.nobody, email);
    backend.travelTo(addMinutes(Date.now(), minutes));
    expect(getErrorCode(await verifyCode(code))).toBe(expectedError);
  });

  test.each([
    [4, undefined],
    [5, 'code_expired'],
  ])('after %i wrong attempts gives error %s', async (count, expectedError) => {
    const code = await requestCode(backend.nobody, email);
    await submitWrongCodes(code, count);
    expect(getErrorCode(await verifyCode(code))).toBe(expectedError);
  });

  test('is compared with only five of many concurrent attempts', async () => {
    const code = await requestCode(backend.nobody, email);
    const responses = await submitWrongCodes(code, 12);
    expect(countBy(responses, getErrorCode)).toEqual({
      code_wrong: 5,
      code_expired: 7,
    });
  });

  test('is rejected for another address', async () => {
    const code = await requestCode(backend.nobody, email);
    const response = await verifyCode(code, { email: createEmailAddress() });
    expect(response.status).toBe(400);
  });
});

describe('input as people type and paste it', () => {
  test.each([
    ' Ana.Ruiz@Remanso.test ',
    'ana.ruiz@remanso.test\n',
    '\u202aana.ruiz@remanso.test\u202c\u00a0',
    'Ana Ruiz <ana.ruiz@remanso.test>',
    'mailto:ana.ruiz@remanso.test',
    'ana.ruiz＠remanso.test.',
  ])('address %j signs in to the same account', async typedEmail => {
    const member = await backend.signUp({ email: 'ana.ruiz@remanso.test' });
    await sendCode({ email: typedEmail });
    const [code] = backend.inbox.read(member.email)[0].subject.split(' ');
    const { body } = await verifyCode(code, { email: typedEmail });
    expect(body.user.id).toBe(member.id);
  });

  test.each(['$1 $2', '$1-$2', ' $1$2\n', '$1$2 is your Remanso code'])(
    'a code formatted as %j is accepted',
    async format => {
      const code = await requestCode(backend.nobody, email);
      const response = await verifyCode(code.replace(/(...)(...)/, format));
      expect(response.status).toBe(200);
    },
  );

  test.each([
    '',
    'ana',
    'ana@remanso',
    'a@remanso.test, b@remanso.test',
    'a@remanso.test\r\nb',
    null,
    {},
  ])('address %j is invalid', async invalidEmail => {
    expect(getErrorCode(await sendCode({ email: invalidEmail }))).toBe(
      'invalid_input',
    );
  });
});

describe('rate limits', () => {
  test('known and unknown addresses get the same response', async () => {
    const member = await backend.signUp();
    const known = await sendCode({ email: member.email });
    const unknown = await sendCode();
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('no second code is sent within a minute of an unused one', async () => {
    await sendCode();
    expect(getErrorCode(await sendCode())).toBe('code_already_sent');
    expect(backend.inbox.read(email)).toHaveLength(1);
  });

  test('used codes count toward no limit of their address', async () => {
    for (let count = 0; count < 6; count++) {
      await signInWithEmail(backend, email);
    }
    expect(backend.inbox.read(email)).toHaveLength(6);
  });

  test('an address gets five unused codes an hour', async () => {
    for (let count = 0; count < 5; count++) {
      expect((await sendCode()).status).toBe(200);
      await advanceRateLimits(1);
    }
    expect(getErrorCode(await sendCode())).toBe('rate_limited');
    await advanceRateLimits(55);
    expect((await sendCode()).status).toBe(200);
  });

  test('a new code does not reset the failure count of its address', async () => {
    for (let count = 0; count < 2; count++) {
      await submitWrongCodes(await requestCode(backend.nobody, email), 5);
      await advanceRateLimits(1);
    }
    const code = await requestCode(backend.nobody, email);
    expect(getErrorCode(await verifyCode(code))).toBe('rate_limited');
  });

  test('50 people on one IP address can sign in together', async () => {
    const members = await Promise.all(
      times(50, () => signInWithEmail(backend, createEmailAddress())),
    );
    expect(new Set(members.map(({ user }) => user.id)).size).toBe(50);
  });

  test('an IP address gets 200 unused codes an hour', async () => {
    await sendCode();
    await backend.context.pool.query(
      "update limits set points = 199 where key like 'unusedCodesByIp:%'",
    );
    expect((await sendCode({ email: createEmailAddress() })).status).toBe(200);
    expect(getErrorCode(await sendCode({ email: createEmailAddress() }))).toBe(
      'rate_limited',
    );
  });
});

describe('an SMTP failure', () => {
  /** Points the mailer at a server that answers `RCPT TO` with `responseCode`. */
  const rejectRecipients = async responseCode => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error('Rejected'), { responseCode })),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const { mailer, settings } = backend.context;
    backend.context.mailer = createSmtpMailer(
      `smtp://127.0.0.1:${smtp.server.address().port}`,
      settings.MAIL_FROM,
    );
    onTestFinished(() => {
      backend.context.mailer = mailer;
      smtp.close();
    });
  };

  test.each([
    [550, 'address_refused'],
    [451, 'code_not_sent'],
  ])('with status %i gives error %s', async (responseCode, expectedError) => {
    await rejectRecipients(responseCode);
    expect(getErrorCode(await sendCode())).toBe(expectedError);
  });

  test('does not start the resend delay', async () => {
    await rejectRecipients(451);
    await sendCode();
    expect(getErrorCode(await sendCode())).toBe('code_not_sent');
  });

  test('leaves the previous code valid', async () => {
    const code = await requestCode(backend.nobody, email);
    await advanceRateLimits(1);
    await rejectRecipients(451);
    await sendCode();
    expect((await verifyCode(code)).status).toBe(200);
  });
});
