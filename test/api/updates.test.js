import { afterAll, afterEach, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';
import { publishItems, withdrawItem } from '../support/catalog';

const backend = await startTestBackend();
const { editor } = backend;
afterAll(backend.close);
afterEach(() => backend.travelTo());

const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const inFeed = async id => {
  const member = await backend.signUp({ status: 'none' });
  const { items } = (await member.get('/updates')).body;
  return items.find(notice => notice.id === id);
};

await publishItems(backend, [
  { id: 'dawn' },
  { id: 'dusk' },
  { id: 'gone' },
  { id: 'secret', publishedAt: inDays(30) },
]);
await withdrawItem(backend, 'gone');

test('a notice links only what can be opened, in the editor’s order', async () => {
  await editor.put('/editor/notices/january', {
    titleEn: 'New in January',
    titleEs: 'Novedades de enero',
    bodyEn: 'Meet Lucía.',
    contentIds: ['dusk', 'secret', 'gone', 'dawn'],
    teacherIds: ['lucia-ferrer'],
  });
  expect(await inFeed('january')).toMatchObject({
    title: { en: 'New in January', es: 'Novedades de enero' },
    body: { en: 'Meet Lucía.', es: null },
    contentIds: ['dusk', 'dawn'],
    cards: [{ id: 'dusk' }, { id: 'dawn' }],
    teachers: [{ id: 'lucia-ferrer', name: 'Lucía Ferrer' }],
  });
});

test('a scheduled notice keeps its time through an edit, and shows when it comes', async () => {
  await editor.put('/editor/notices/soon', {
    titleEn: 'Son',
    publishedAt: inDays(2),
    contentIds: ['dawn'],
  });
  await editor.put('/editor/notices/soon', { titleEn: 'Soon' });
  expect(await inFeed('soon')).toBeUndefined();
  backend.travelTo(inDays(3));
  expect(await inFeed('soon')).toMatchObject({
    title: { en: 'Soon' },
    contentIds: ['dawn'],
  });
});

test('a withdrawn notice leaves the feed', async () => {
  await editor.put('/editor/notices/oops', { titleEn: 'Oops' });
  expect(await inFeed('oops')).toBeDefined();
  await editor.delete('/editor/notices/oops');
  expect(await inFeed('oops')).toBeUndefined();
});

test('a notice that links an unknown item is refused by name', async () => {
  const { status, body } = await editor.put('/editor/notices/bad', {
    titleEn: 'Bad',
    contentIds: ['dawn', 'dwan'],
  });
  expect([status, body.error.message]).toEqual([
    400,
    'No item has the id dwan.',
  ]);
});
