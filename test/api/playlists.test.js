import { countBy, range } from 'lodash-es';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems, withdrawItem } from '../support/catalog';

const CLASS_IDS = range(60).map(index => `class-${index}`);
const [A, B, C, D] = CLASS_IDS;
const FUTURE_DATE = '2099-01-01T00:00:00.000Z';

let backend;
let member;

beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(backend, [
    ...CLASS_IDS.map(id => ({ id })),
    {
      id: 'bilingual',
      languages: ['en', 'es'],
      durationSec: { en: 600, es: 660 },
    },
    { id: 'article', type: 'article' },
    { id: 'course', lessons: [A] },
    { id: 'scheduled', publishedAt: FUTURE_DATE },
    { id: 'withdrawn' },
  ]);
  await withdrawItem(backend, 'withdrawn');
});
afterAll(() => backend.close());
beforeEach(async () => {
  member = await backend.signUp();
});

const postPlaylist = fields =>
  member.post('/playlists', { name: 'Evening', ...fields });
/** Returns the new playlist's URL path. */
const createPlaylist = async fields =>
  `/playlists/${(await postPlaylist(fields)).body.id}`;
const addItem = (path, contentId) =>
  member.post(`${path}/items`, { contentId });
const getItemIds = async path => (await member.get(path)).body.itemIds;
const listPlaylists = async () => (await member.get('/playlists')).body.items;
const countOutcomes = responses =>
  countBy(responses, ({ body }) => body.error?.code ?? 'ok');

describe('playlist details', () => {
  test('a name is enough to create a playlist', async () => {
    const { status, body } = await postPlaylist();
    expect(status).toBe(201);
    expect(body).toMatchObject({
      userId: member.id,
      name: 'Evening',
      theme: '',
      poseTags: [],
      itemIds: [],
    });
    expect(await listPlaylists()).toEqual([body]);
  });

  test.each([
    ['whitespace', '  Slow \n mornings ', 'Slow mornings'],
    ['combining accents', 'Meditacio\u0301n', 'Meditación'],
    ['60 emoji', '🌙'.repeat(60), '🌙'.repeat(60)],
  ])('a name with %s is stored normalized', async (_case, name, expected) => {
    expect((await postPlaylist({ name })).body.name).toBe(expected);
  });

  test.each([
    ['a missing name', { name: undefined }],
    ['a blank name', { name: '   ' }],
    ['a 61-character name', { name: 'x'.repeat(61) }],
    ['a NUL in the name', { name: 'a\0b' }],
    ['a null theme', { theme: null }],
    ['an unknown pose', { poseTags: ['no-such-pose'] }],
    ['a style as a pose', { poseTags: ['yin'] }],
    ['51 items', { itemIds: CLASS_IDS.slice(0, 51) }],
  ])('%s is invalid input', async (_case, fields) => {
    const { status, body } = await postPlaylist(fields);
    expect([status, body.error.code]).toEqual([400, 'invalid_input']);
  });

  test('PATCH changes only the given fields', async () => {
    const fields = { theme: 'Sleep', poseTags: ['vrksasana'], itemIds: [A] };
    const path = await createPlaylist(fields);
    const { body } = await member.patch(path, { name: 'Night' });
    expect(body).toMatchObject({ ...fields, name: 'Night' });
  });

  test('PATCH rejects a blank name', async () => {
    const path = await createPlaylist();
    expect((await member.patch(path, { name: ' ' })).status).toBe(400);
  });

  test('the most recently changed playlist is listed first', async () => {
    const path = await createPlaylist({ name: 'Older' });
    await createPlaylist({ name: 'Newer' });
    await addItem(path, A);
    expect(await listPlaylists()).toMatchObject([
      { name: 'Older' },
      { name: 'Newer' },
    ]);
  });

  test('a long list is compressed', async () => {
    await Promise.all(range(10).map(() => postPlaylist()));
    const { headers } = await member.get('/playlists');
    expect(headers.get('content-encoding')).toMatch(/^(gzip|br)$/);
  });

  test('DELETE is idempotent', async () => {
    const path = await createPlaylist({ itemIds: [A] });
    await member.delete(path);
    expect((await member.delete(path)).status).toBe(204);
    expect(await listPlaylists()).toEqual([]);
  });
});

describe('playlist items', () => {
  test('an added item goes last', async () => {
    const path = await createPlaylist({ itemIds: [B] });
    expect((await addItem(path, A)).body.itemIds).toEqual([B, A]);
  });

  test.each([
    [A, 409, 'duplicate_item'],
    ['article', 400, 'not_playable'],
    ['course', 400, 'not_playable'],
    ['withdrawn', 404, 'not_found'],
    ['scheduled', 404, 'not_found'],
    ['unknown', 404, 'not_found'],
  ])('adding %s fails with %i %s', async (contentId, status, code) => {
    const { body: playlist } = await postPlaylist({ itemIds: [A] });
    const response = await addItem(`/playlists/${playlist.id}`, contentId);
    expect(response).toMatchObject({ status, body: { error: { code } } });
    expect(await listPlaylists()).toEqual([playlist]);
  });

  test('a playlist with duplicate items is not created', async () => {
    expect((await postPlaylist({ itemIds: [A, B, A] })).status).toBe(409);
    expect(await listPlaylists()).toEqual([]);
  });

  test.each([
    [D, 0, [D, A, B, C]],
    [A, 2, [B, C, A, D]],
    [A, 49, [B, C, D, A]],
    ['absent', 0, [A, B, C, D]],
  ])('moves %s to index %i', async (contentId, index, expected) => {
    const path = await createPlaylist({ itemIds: [A, B, C, D] });
    await member.patch(`${path}/items/${contentId}`, { index });
    expect(await getItemIds(path)).toEqual(expected);
  });

  test('removing an item makes room in a full playlist', async () => {
    const path = await createPlaylist({ itemIds: CLASS_IDS.slice(0, 50) });
    await member.delete(`${path}/items/${A}`);
    await addItem(path, CLASS_IDS[50]);
    expect(await getItemIds(path)).toEqual(CLASS_IDS.slice(1, 51));
  });

  test('the total length is given per language', async () => {
    const { body } = await postPlaylist({ itemIds: [A, 'bilingual'] });
    expect(body.durationSec).toEqual({ en: 1200, es: 1260 });
  });
});

describe('catalog changes', () => {
  const createWithChangedItem = async (id, change) => {
    await publishItems(backend, [{ id }]);
    const path = await createPlaylist({ itemIds: [id, A, B] });
    await changeItem(backend, id, change);
    return path;
  };

  test('a withdrawn item stays listed but adds no length', async () => {
    const path = await createWithChangedItem('retired', { withdrawn: true });
    expect((await member.get(path)).body).toMatchObject({
      itemIds: ['retired', A, B],
      durationSec: { en: 1200 },
    });
  });

  test('a rescheduled item is omitted', async () => {
    await createWithChangedItem('postponed', { publishedAt: FUTURE_DATE });
    expect(await listPlaylists()).toMatchObject([
      { itemIds: [A, B], durationSec: { en: 1200 } },
    ]);
  });

  test('a rescheduled item survives a move and returns when published', async () => {
    const path = await createWithChangedItem('delayed', {
      publishedAt: FUTURE_DATE,
    });
    await member.patch(`${path}/items/${A}`, { index: 1 });
    await changeItem(backend, 'delayed', {
      publishedAt: '2020-01-01T00:00:00.000Z',
    });
    expect(await getItemIds(path)).toEqual([B, A, 'delayed']);
  });
});

describe('concurrent requests', () => {
  test('the same item is added once', async () => {
    const path = await createPlaylist();
    const responses = await Promise.all(range(10).map(() => addItem(path, A)));
    expect(countOutcomes(responses)).toEqual({ ok: 1, duplicate_item: 9 });
    expect(await getItemIds(path)).toEqual([A]);
  });

  test('a playlist stops at 50 items', async () => {
    const path = await createPlaylist();
    const responses = await Promise.all(CLASS_IDS.map(id => addItem(path, id)));
    expect(countOutcomes(responses)).toEqual({ ok: 50, playlist_full: 10 });
    expect(await getItemIds(path)).toHaveLength(50);
  });

  test('an account stops at 100 playlists', async () => {
    const responses = await Promise.all(range(110).map(() => postPlaylist()));
    expect(countOutcomes(responses)).toEqual({
      ok: 100,
      too_many_playlists: 10,
    });
    expect(await listPlaylists()).toHaveLength(100);
  });

  test('a move, an add and a removal all take effect', async () => {
    const path = await createPlaylist({ itemIds: [A, B, C] });
    await Promise.all([
      member.patch(`${path}/items/${C}`, { index: 0 }),
      addItem(path, D),
      member.delete(`${path}/items/${B}`),
    ]);
    expect(await getItemIds(path)).toEqual([C, A, D]);
  });
});

describe('ownership', () => {
  test.each([
    ['get', '', undefined, 404],
    ['patch', '', { name: 'Mine' }, 404],
    ['delete', '', undefined, 204],
    ['post', '/items', { contentId: C }, 404],
    ['patch', `/items/${B}`, { index: 0 }, 404],
    ['delete', `/items/${A}`, undefined, 404],
  ])(
    '%s /playlists/:id%s by another account has no effect',
    async (method, suffix, body, expectedStatus) => {
      const { body: playlist } = await postPlaylist({ itemIds: [A, B] });
      const otherMember = await backend.signUp();
      const response = await otherMember[method](
        `/playlists/${playlist.id}${suffix}`,
        body,
      );
      expect(response.status).toBe(expectedStatus);
      expect(await listPlaylists()).toEqual([playlist]);
    },
  );

  test('the data export includes playlists and their items', async () => {
    await createPlaylist({ itemIds: [A] });
    const { body } = await member.get('/me/export');
    expect(body).toMatchObject({
      playlists: [{ name: 'Evening' }],
      playlist_items: [{ content_id: A, position: 0 }],
    });
  });

  test('deleting the account deletes its playlists and their items', async () => {
    const { body: playlist } = await postPlaylist({ itemIds: [A] });
    await member.delete('/me');
    const { rowCount } = await backend.context.pool.query(
      `select id from playlists where id = $1
       union all select playlist_id from playlist_items where playlist_id = $1`,
      [playlist.id],
    );
    expect(rowCount).toBe(0);
  });
});
