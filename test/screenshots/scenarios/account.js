import { randomUUID } from 'node:crypto';
import { NEW_MEMBER, NON_MEMBER, SAMPLE_EXPIRED_MEMBER } from '../accounts.js';

const signIn = { account: null, path: '/sign-in' };
const onboarding = {
  account: NON_MEMBER,
  user: { onboarded: false },
  path: '/onboarding',
};
const paywall = { account: NON_MEMBER, path: '/membership' };

const submitEmail = async ({ fill, press }, email) => {
  await fill('account.signIn.email', email);
  await press('account.code.send');
};

const createSettingsSheet = (rowKey, expected) => ({
  path: '/settings',
  act: ({ press }) => press(rowKey),
  expected,
});

export const ACCOUNT_SCENARIOS = {
  Welcome: {
    full: {
      account: null,
      path: '/welcome',
      expected: 'account.welcome.energy.title',
    },
    deleted: {
      account: NEW_MEMBER,
      path: '/settings',
      async act({ page, press }) {
        await press('account.deletion.title');
        await page.getByRole('textbox').fill('DELETE');
        await press('account.deletion.confirm');
      },
      expected: 'account.welcome.signedOut.deleted',
    },
  },
  Auth: {
    email: { ...signIn, expected: 'account.signIn.google', pageCount: 2 },
    invalid: {
      ...signIn,
      act: driver => submitEmail(driver, 'marisol'),
      expected: 'account.signIn.emailInvalid',
    },
    code: {
      ...signIn,
      act: driver =>
        submitEmail(driver, `${randomUUID().slice(0, 8)}@remanso.test`),
      expected: 'account.code.label',
    },
    offline: {
      ...signIn,
      network: 'offline',
      act: driver => submitEmail(driver, 'marisol@remanso.test'),
      expected: 'errors.offline',
    },
  },
  Onboarding: {
    name: { ...onboarding, expected: 'account.onboarding.you.title' },
    interests: {
      ...onboarding,
      async act({ press }) {
        await press('common.continue');
        await press('catalog.benefits.calm', { role: 'checkbox' });
      },
      expected: 'account.onboarding.interests.title',
    },
    level: {
      ...onboarding,
      async act({ press }) {
        await press('common.continue');
        await press('catalog.benefits.calm', { role: 'checkbox' });
        await press('common.continue');
      },
      expected: 'account.onboarding.level.title',
    },
  },
  Paywall: {
    trial: { ...paywall, expected: 'membership.purchase.trial', pageCount: 3 },
    expired: {
      ...paywall,
      account: SAMPLE_EXPIRED_MEMBER,
      expected: 'membership.purchase.subscribe',
    },
    upgrade: {
      ...paywall,
      account: NEW_MEMBER,
      expected: 'membership.purchase.upgrade',
    },
    member: { path: '/membership', expected: 'membership.alreadyMember' },
    pending: {
      ...paywall,
      prepare: ({ client }) =>
        client.put(`/dev/store/accounts/${client.id}/next-outcome`, {
          kind: 'pending',
        }),
      act: ({ press }) => press('membership.purchase.trial'),
      expected: 'membership.outcome.pending',
    },
    loading: { ...paywall, network: 'pending', expected: 'common.loading' },
    offline: {
      ...paywall,
      network: 'offline',
      expected: 'membership.noPlans.title',
    },
  },
  Settings: {
    full: {
      path: '/settings',
      expected: 'membership.status.annual',
      pageCount: 5,
    },
    name: createSettingsSheet(
      'account.profile.displayName',
      'account.profile.nameHint',
    ),
    language: createSettingsSheet('account.profile.language', 'common.close'),
    interests: createSettingsSheet('account.profile.interests', 'common.close'),
    level: createSettingsSheet(
      'account.profile.level',
      'account.profile.levels.beginner',
    ),
    phone: createSettingsSheet('account.phone.none', 'account.phone.why'),
    deletion: createSettingsSheet(
      'account.deletion.title',
      'account.deletion.question',
    ),
  },
};
