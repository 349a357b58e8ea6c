import { expect, test } from 'vitest';
import { getClientNetwork } from '../../backend/src/auth/clientNetwork';

test.each([
  ['2001:db8::1', '2001:DB8:0:0:ffff::2'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s share a rate limit', (firstIp, secondIp) => {
  expect(getClientNetwork(firstIp)).toBe(getClientNetwork(secondIp));
});

test.each([
  ['2001:db8::1', '2001:db8:0:1::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['unknown', '192.0.2.1'],
])('%s and %s have separate rate limits', (firstIp, secondIp) => {
  expect(getClientNetwork(firstIp)).not.toBe(getClientNetwork(secondIp));
});
