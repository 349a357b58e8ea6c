import { range } from 'lodash-es';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems } from '../support/catalog';

const daysAgo = days => Date.now() - days * 86_400_000;

let backend;
let member;

const page = async query => (await member.get(`/content?${query}`)).body;
const ids = async query => (await page(query)).items.map(({ id }) => id);

beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(
    backend,
    [
      {
        id: 'yin',
        titleEn: 'Yin Yoga for Tight Hips',
        styles: ['yin'],
        poses: ['balasana'],
        benefits: ['flexibility'],
        level: 'beginner',
        durationSec: 629,
        publishedAt: daysAgo(1),
      },
      {
        id: 'flow',
        styles: ['vinyasa'],
        poses: ['sirsasana'],
        level: 'advanced',
        teacher: 'noor',
        durationSec: 631,
        publishedAt: daysAgo(13),
      },
      {
        id: 'rest',
        type: 'meditation',
        titleEn: 'Śavāsana at Dusk',
        titleEs: 'Meditación al atardecer',
        languages: ['en', 'es'],
        durationSec: 180,
        publishedAt: daysAgo(15),
      },
      ...range(25).map(n => ({
        id: `note-${n}`,
        type: 'article',
        publishedAt: daysAgo(100 + n),
      })),
    ],
    { teachers: [{ id: 'noor', name: 'Noor Haddad' }] },
  );
  member = await backend.signUp();
});
afterAll(() => backend.close());

it.each([
  ['q=savasana', ['rest']],
  ['q=meditacion', ['rest']],
  ['q=childs+pose', ['yin']],
  ['q=hips+yin', ['yin']],
  ['q=vinyassa', ['flow']],
  ['q=zzzz', []],
  ['q=%00', []],
  ['q=&style=&type=practice,meditation', ['yin', 'flow', 'rest']],
  ['style=yin&style=vinyasa&sort=longest', ['flow', 'yin']],
  ['benefit=flexibility', ['yin']],
  ['teacher=noor', ['flow']],
  ['duration=11-30', ['flow']],
  ['type=practice,meditation&level=beginner', ['yin', 'rest']],
  ['language=es', ['rest']],
  ['type=practice&without=inversions', ['yin']],
  ['fresh=true', ['yin', 'flow']],
])('%s finds %j', async (query, expected) => {
  expect(await ids(query)).toEqual(expected);
});

it('counts what each choice would give, and says what it understood', async () => {
  expect(await page('q=practice&style=yin&facets=true')).toMatchObject({
    total: 1,
    understood: [{ filter: 'type', value: 'practice', start: 0, end: 8 }],
    facets: { style: { yin: 1, vinyasa: 1 }, duration: { '0-10': 1 } },
  });
});

it('suggests terms and teachers that have classes, then titles', async () => {
  const suggested = async q =>
    (await member.get(`/suggestions?q=${q}&language=en`)).body.items.map(
      ({ kind, id }) => `${kind} ${id}`,
    );
  expect(await suggested('shava')).toEqual(['term savasana', 'item rest']);
  expect(await suggested('noo')).toEqual(['teacher noor', 'item flow']);
  expect(await suggested('')).toEqual([]);
});

it.each([
  'type=film',
  'duration=5',
  'page=0',
  'page=1e9',
  'sort=best',
  'asOf=yesterday',
  'q=yin&q=hips',
  `q=${'a'.repeat(201)}`,
])('refuses %s, naming the parameter', async query => {
  expect((await page(query)).error).toEqual({
    code: 'invalid_input',
    message: expect.stringMatching(`^${query.split('=')[0]} `),
  });
});

it('needs a token', async () => {
  expect((await backend.nobody.get('/content')).status).toBe(401);
});

it('shows each card once when the catalog changes between pages', async () => {
  const notes = (from, to) => range(from, to).map(n => `note-${n}`);
  const first = await page('type=article');
  expect(first.items.map(({ id }) => id)).toEqual(notes(0, 20));
  expect(await ids('type=article&page=2')).toEqual(notes(20, 25));

  await publishItems(backend, [
    { id: 'new', type: 'article' },
    { id: 'backdated', type: 'article', publishedAt: daysAgo(50) },
  ]);
  await changeItem(backend, 'note-3', { titleEn: 'Edited' });
  expect(await ids(`type=article&page=2&asOf=${first.asOf}`)).toEqual(
    notes(20, 25),
  );
});
