import fc from 'fast-check';
import { expect, test } from 'vitest';
import { redactError } from '../../src/services/crashes/redactError';

test.each([
  [
    'Cannot load https://api.remanso.test/media/abc.def/a.mp4 (403)',
    'Cannot load <url> (403)',
  ],
  ['GET /media/abc.def/master.m3u8 failed', 'GET <url> failed'],
  ['No account for marisol+yoga@example.com', 'No account for <email>'],
  ['No account for marisol%40example.com', 'No account for <email>'],
  ['Invalid header Bearer abc.def', 'Invalid header <token>'],
  ['Expired eyJhbGciOiJIUzI1NiJ9.e30.c2ln', 'Expired <token>'],
  ['Reused q3Jx0vK9sT1mB7nYwZ4eR8uL2oP6aD5fG_hC-iVkXbE', 'Reused <token>'],
  [
    'preventsDisplaySleepDuringVideoPlayback is undefined',
    'preventsDisplaySleepDuringVideoPlayback is undefined',
  ],
])('%j is reported as %j', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

test('the stack never contains the domain of an e-mail address in the message', () => {
  fc.assert(
    fc.property(fc.emailAddress(), email => {
      const { stack } = redactError(new Error(`Sync failed\n  at ${email}`));
      expect(stack).not.toContain(email.slice(email.indexOf('@')));
    }),
    { seed: 3 },
  );
});

test('keeps the error name and the stack frames', () => {
  const error = new TypeError('x is undefined');
  expect(redactError(error)).toMatchObject({
    name: 'TypeError',
    stack: error.stack,
  });
});

test('drops other properties, such as a request config', () => {
  const error = Object.assign(new Error('Network Error', { cause: 'secret' }), {
    config: { headers: { Authorization: 'Bearer secret' } },
  });
  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual([
    'message',
    'name',
    'stack',
  ]);
});

test('redacts a thrown value that is not an Error', () => {
  expect(redactError('marisol@example.com').message).toBe('<email>');
});
