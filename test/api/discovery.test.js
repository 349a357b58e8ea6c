import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import { sessionOf } from '../support/practice';

let backend;

const itemOf = (id, type, minutes, fields) => ({
  id,
  type,
  durationSec: minutes * 60,
  format: 'video',
  benefits: ['calm'],
  ...fields,
});

const signUp = profile => backend.signUp({ level: 'beginner', ...profile });

const practise = (account, ids) =>
  account.post('/practice/sync', { sessions: ids.map(id => sessionOf(id)) });

beforeAll(async () => {
  backend = await startTestBackend();
  const newestFirst = [
    itemOf('expert', 'practice', 20, { level: 'advanced' }),
    itemOf('expecting', 'practice', 20, { styles: ['prenatal'] }),
    itemOf('strong', 'practice', 20, { benefits: ['strength'] }),
    itemOf('upside-down', 'practice', 20, {
      poses: ['sirsasana'],
      styles: ['hatha'],
    }),
    itemOf('grounded', 'practice', 21, { styles: ['hatha'] }),
    itemOf('spanish', 'practice', 30, {
      languages: ['en', 'es'],
      durationSec: { en: 1500, es: 1800 },
    }),
    itemOf('free', 'practice', 29, { isFree: true }),
    itemOf('short', 'practice', 8, { styles: ['hatha'] }),
    itemOf('breath', 'pranayama', 4),
    itemOf('sit', 'meditation', 6),
    itemOf('bedtime', 'meditation', 45, { benefits: ['sleep'] }),
    itemOf('om', 'mantra', 3, { benefits: [] }),
    itemOf('so-hum', 'mantra', 3, { benefits: [] }),
  ];
  await publishItems(
    backend,
    newestFirst.map((item, age) => ({
      ...item,
      publishedAt: Date.UTC(2026, 0, 31 - age),
    })),
  );
});
afterAll(() => backend.close());

describe('Fit my time', () => {
  const fit = async (account, query = 'minutes=30&benefit=calm') =>
    (await account.get(`/fit?${query}`)).body.parts.map(({ card }) => card.id);

  it('fills the time with breathwork, a practice at the member’s level and a closing', async () => {
    const member = await signUp();
    expect(
      (await member.get('/fit?minutes=30&benefit=calm')).body,
    ).toMatchObject({
      parts: [
        { role: 'breath', card: { id: 'breath' } },
        { role: 'practice', card: { id: 'upside-down' } },
        { role: 'closing', card: { id: 'sit' } },
      ],
      totalSec: 1800,
    });
  });

  it('has fewer parts when time is short, and none when nothing adds up', async () => {
    const member = await signUp();
    expect(await fit(member, 'minutes=15&benefit=calm')).toEqual([
      'short',
      'sit',
    ]);
    expect(await fit(member, 'minutes=8&benefit=calm')).toEqual(['short']);
    expect(await fit(member, 'minutes=90&benefit=calm')).toEqual([]);
  });

  it.each([
    [
      'avoided poses',
      { avoided: ['inversions'] },
      ['breath', 'grounded', 'sit'],
    ],
    ['language, with that recording’s length', { language: 'es' }, ['spanish']],
    ['access', { status: 'none', language: 'es' }, ['free']],
  ])('respects %s', async (_what, profile, ids) => {
    expect(await fit(await signUp(profile))).toEqual(ids);
  });

  it('prefers what was not practised lately', async () => {
    const member = await signUp();
    await practise(member, ['upside-down', 'breath']);
    expect(await fit(member)).toEqual(['breath', 'grounded', 'sit']);
  });

  it('swaps one part and keeps the others', async () => {
    const member = await signUp();
    const swap =
      'minutes=30&benefit=calm&swap=practice&keep=sit,breath&skip=upside-down';
    expect(await fit(member, swap)).toEqual(['breath', 'grounded', 'sit']);
    expect(await fit(member, `${swap},grounded`)).toEqual([]);
  });
});

describe('For you', () => {
  const reasons = async (account, hour) =>
    Object.fromEntries(
      (await account.get(`/for-you?hour=${hour}`)).body.items.map(
        ({ card, reason }) => [card.id, reason],
      ),
    );

  it('starts from the hour, interests and level', async () => {
    const offered = await reasons(
      await signUp({ interests: ['strength'] }),
      23,
    );
    expect(offered).toMatchObject({
      bedtime: { kind: 'time', time: 'night' },
      strong: { kind: 'interest', benefit: 'strength' },
      grounded: { kind: 'level', level: 'beginner' },
    });
    expect(offered).not.toHaveProperty('expert');
  });

  it('follows the teacher and style of recent sessions, without repeating them', async () => {
    const member = await signUp();
    await practise(member, ['upside-down', 'grounded']);
    const offered = await reasons(member, 9);
    expect(offered).toMatchObject({
      strong: { kind: 'teacher', teacherName: 'Lucía Ferrer' },
      short: { kind: 'style', style: 'hatha' },
    });
    expect(offered).not.toHaveProperty('grounded');
  });
});

it('gives each mantra its day in turn', async () => {
  const member = await signUp();
  const on = async day =>
    (await member.get(`/daily-mantra?date=2027-02-${day}`)).body;
  const [first, second, third] = await Promise.all([10, 11, 12].map(on));
  expect([first.card.id, second.card.id].sort()).toEqual(['om', 'so-hum']);
  expect(third).toEqual(first);
  expect((await on(30)).error.code).toBe('invalid_input');
});
