import { addDays } from 'date-fns';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { grantMembership } from '../../backend/src/membership/grants';
import { startTestBackend } from '../support/backend';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterEach(() => backend.travelTo());
afterAll(() => backend.close());

const entitlementOf = async member =>
  (await member.get('/me')).body.entitlement;

describe('the local store', () => {
  test.each([
    ['none', 'annual', false],
    ['trial', 'annual', true],
    ['active', 'annual', true],
    ['active', 'monthly', false],
    ['grace', 'annual', true],
    ['expired', 'annual', false],
  ])('%s on the %s plan', async (status, plan, journalUnlocked) => {
    const member = await backend.signUp({ status, plan });
    expect(await entitlementOf(member)).toMatchObject({
      status,
      journalUnlocked,
    });
  });
});

describe('a granted membership', () => {
  const grant = (member, plan, days) =>
    grantMembership(backend.context, member.id, {
      plan,
      until: addDays(new Date(), days),
    });

  test('ends on its date', async () => {
    const member = await backend.signUp({ status: 'expired' });
    expect(await grant(member, 'annual', 10)).toMatchObject({
      status: 'active',
      store: 'granted',
      willRenew: false,
      journalUnlocked: true,
    });
    backend.travelTo(addDays(new Date(), 11));
    expect(await grant(member, 'annual', 10)).toMatchObject({
      status: 'expired',
      journalUnlocked: false,
    });
  });

  test('can be cut short, and leaves a paid plan alone', async () => {
    const member = await backend.signUp({ status: 'active' });
    await grant(member, 'annual', 300);
    expect(await grant(member, 'annual', -1)).toMatchObject({
      status: 'active',
      plan: 'monthly',
      journalUnlocked: false,
    });
  });
});
