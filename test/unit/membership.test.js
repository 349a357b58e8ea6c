import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getAnnualSavingPercent,
  getPurchasablePlans,
} from '@remanso/core/rules/plans';
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { getNextRefreshTime } from '../../backend/src/membership/refreshSchedule';
import { membershipSettings } from '../../backend/src/membership/settings';
import { createAppleCa } from '../support/stores/appleCa';

describe('getPurchasablePlans on an App Store device', () => {
  test.each([
    [{ store: null, plan: null }, false, ['annual', 'monthly']],
    [{ store: 'google', plan: 'annual' }, false, ['annual', 'monthly']],
    [{ store: 'granted', plan: 'annual' }, true, ['annual', 'monthly']],
    [{ store: 'apple', plan: 'monthly' }, true, ['annual']],
    [{ store: 'apple', plan: 'annual' }, true, []],
    [{ store: 'google', plan: 'monthly' }, true, []],
  ])('%j with isMember %s returns %j', (entitlement, isMember, expected) => {
    expect(getPurchasablePlans(entitlement, isMember, 'apple')).toEqual(
      expected,
    );
  });
});

describe('getAnnualSavingPercent', () => {
  test.each([
    [8999, 1299, 42],
    [6000, 1000, 50],
    [13000, 1000, 0],
  ])(
    '%i a year against %i a month is %i',
    (annualPrice, monthlyPrice, expected) => {
      expect(getAnnualSavingPercent(annualPrice, monthlyPrice)).toBe(expected);
    },
  );

  test('never overstates the saving', () => {
    const price = fc.integer({ min: 1, max: 1e6 });
    fc.assert(
      fc.property(price, price, (annualPrice, monthlyPrice) => {
        const fullPrice = 12 * monthlyPrice;
        const saving = Math.max(0, fullPrice - annualPrice);
        const percent = getAnnualSavingPercent(annualPrice, monthlyPrice);
        expect(percent * fullPrice).toBeLessThanOrEqual(100 * saving);
      }),
      { seed: 5 },
    );
  });
});

describe('getNextRefreshTime', () => {
  const endsAt = new Date('2027-03-01T12:00:00Z');
  const subscription = {
    state: 'active',
    periodId: '1',
    willRenew: true,
    endsAt,
  };

  test.each([
    [-600, -10],
    [-10, 0],
    [0, 1],
    [8, 16],
  ])(
    'at minute %i from expiry, returns minute %i',
    (nowMinute, expectedMinute) => {
      expect(
        getNextRefreshTime(subscription, addMinutes(endsAt, nowMinute)),
      ).toEqual(addMinutes(endsAt, expectedMinute));
    },
  );

  test('returns null one day after expiry', () => {
    expect(
      getNextRefreshTime(subscription, addMinutes(endsAt, 24 * 60)),
    ).toBeNull();
  });

  test('returns null at expiry if auto-renewal is off', () => {
    expect(
      getNextRefreshTime({ ...subscription, willRenew: false }, endsAt),
    ).toBeNull();
  });
});

describe('store settings', () => {
  const directory = mkdtempSync(join(tmpdir(), 'remanso-store-settings-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  const writeTempFile = (fileName, content) => {
    const filePath = join(directory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  };

  const getInvalidNames = settings =>
    membershipSettings.validate(settings, { abortEarly: false }).then(
      () => [],
      error => error.inner.map(({ path }) => path).sort(),
    );

  test('are optional', async () => {
    expect(await getInvalidNames({})).toEqual([]);
  });

  test('one App Store setting makes the others required', async () => {
    expect(await getInvalidNames({ APP_STORE_APP_ID: '6400000001' })).toEqual([
      'APP_STORE_ISSUER_ID',
      'APP_STORE_KEY_FILE',
      'APP_STORE_KEY_ID',
      'APP_STORE_ROOT_FILE',
      'PRIVACY_URL',
      'TERMS_URL',
    ]);
  });

  test('a Google Play key makes the legal URLs required', async () => {
    const key = JSON.stringify({
      client_email: 'play@remanso.test',
      private_key: 'key',
    });
    expect(
      await getInvalidNames({
        GOOGLE_PLAY_KEY_FILE: writeTempFile('play.json', key),
      }),
    ).toEqual(['PRIVACY_URL', 'TERMS_URL']);
  });

  test('a P-256 key file is valid', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const keyFile = writeTempFile(
      'key.p8',
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
    );
    expect(
      await getInvalidNames({ APP_STORE_KEY_FILE: keyFile }),
    ).not.toContain('APP_STORE_KEY_FILE');
  });

  test('a missing key file is invalid', async () => {
    expect(
      await getInvalidNames({
        GOOGLE_PLAY_KEY_FILE: join(directory, 'missing.json'),
      }),
    ).toContain('GOOGLE_PLAY_KEY_FILE');
  });

  test('a root certificate other than Apple’s is invalid', async () => {
    const rootFile = writeTempFile('root.cer', (await createAppleCa()).root);
    expect(await getInvalidNames({ APP_STORE_ROOT_FILE: rootFile })).toContain(
      'APP_STORE_ROOT_FILE',
    );
  });
});
