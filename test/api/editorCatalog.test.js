import { afterAll, expect, test } from 'vitest';
import { productRoutes } from '../../backend/src/routes';
import { startTestBackend } from '../support/backend';
import { publishItems, storeBytes } from '../support/catalog';
import { videoOf } from '../support/media';

const backend = await startTestBackend();
const { editor } = backend;
const member = await backend.signUp();
afterAll(backend.close);

const postItems = (...items) => editor.post('/editor/catalog', { items });
const getStoredItem = async id =>
  (await editor.get(`/editor/items/${id}`)).body;
const getAsMember = id => member.get(`/content/${id}`);
const formatFaults = ({ body }) =>
  body.error.details.faults.map(
    ({ index, field, message }) => `${index} ${field}: ${message}`,
  );
const buildArticle = (id, fields) => ({
  id,
  type: 'article',
  titleEn: 'On rest',
  bodyEn: '<p>Rest.</p>',
  ...fields,
});

await publishItems(backend, [
  { id: 'one' },
  { id: 'two' },
  { id: 'course', lessons: ['one', 'two'] },
]);

test('every editor route refuses a member’s token', async () => {
  const routes = productRoutes(backend.context).filter(({ path }) =>
    path.startsWith('/editor'),
  );
  const responses = await Promise.all(
    routes.map(({ method, path }) => member[method](path)),
  );
  expect(new Set(responses.map(({ status }) => status))).toEqual(
    new Set([401]),
  );
});

test('one fault publishes nothing, and every fault is listed', async () => {
  const response = await postItems(
    buildArticle('fine', { teacher: 'Never Created' }),
    buildArticle('tags', { styles: ['Kundalimi'], level: 'expert' }),
    buildArticle('fine'),
    { id: 'bare', type: 'course', titleEn: 'No lessons' },
    buildArticle('no spaces', { poster: '../secret' }),
  );
  expect(response.status).toBe(422);
  expect(formatFaults(response)).toEqual([
    expect.stringMatching(/^1 level/),
    '1 styles: “Kundalimi” is not a known style; the nearest is “Kundalini”',
    '2 id: “fine” is given more than once',
    '3 lessons: this course needs lessons',
    expect.stringMatching(/^4 id/),
    '4 poster: no image file is stored as “../secret”',
  ]);
  expect((await getAsMember('fine')).status).toBe(404);
  expect((await editor.get('/editor/teachers')).body.items).toHaveLength(1);
});

test('an update changes only the given fields', async () => {
  await postItems(
    buildArticle('patch', { titleEs: 'Descanso', benefits: ['calm'] }),
  );
  const before = await getStoredItem('patch');
  await postItems({ id: 'patch', titleEn: 'On deep rest', titleEs: null });
  expect(await getStoredItem('patch')).toEqual({
    ...before,
    titleEn: 'On deep rest',
    titleEs: null,
  });
});

test('the change log lists the updated fields', async () => {
  await postItems(buildArticle('logged'));
  await postItems({
    id: 'logged',
    titleEn: 'On deep rest',
    titleEs: 'Descanso',
  });
  expect((await editor.get('/editor/changes')).body.items[0]).toMatchObject({
    action: 'update',
    subject: 'items/logged',
    fields: ['titleEn', 'titleEs'],
  });
});

test('poses, props and timelines resolve from any name of a term', async () => {
  await publishItems(backend, [
    {
      id: 'flow',
      poses: ['Downward Dog', 'perro boca abajo'],
      props: ['Block'],
      timelineEn: [
        { pose: 'shavaasana', startSec: 500 },
        { pose: 'Warrior II', startSec: 30 },
      ],
    },
  ]);
  expect((await getAsMember('flow')).body).toMatchObject({
    poses: ['adho-mukha-svanasana', 'virabhadrasana-2', 'savasana'],
    props: ['blocks'],
    timelines: {
      en: [
        { poseId: 'virabhadrasana-2', startSec: 30 },
        { poseId: 'savasana', startSec: 500 },
      ],
    },
  });
});

test('a timeline entry after the end of the recording is a fault', async () => {
  expect(
    formatFaults(
      await postItems({
        id: 'one',
        timelineEn: [{ pose: 'Tree', startSec: 601 }],
      }),
    ),
  ).toEqual([
    '0 timelineEn: a pose starts at 10:01, but the recording runs 10:00',
  ]);
});

test.each([
  [179, 422],
  [180, 200],
  [5400, 200],
  [5401, 422],
])('a practice of %i seconds gets %i', async (seconds, status) => {
  const mediaEn = await storeBytes(
    backend,
    'recording',
    'mp4',
    videoOf(seconds),
  );
  const response = await postItems({
    id: 'timed',
    type: 'practice',
    titleEn: 'Timed',
    mediaEn,
  });
  expect(response.status).toBe(status);
});

test('only a dry run accepts media that is not uploaded', async () => {
  const request = {
    items: [{ id: 'one', mediaEn: 'later' }],
    media: [{ key: 'later', kind: 'video', durationSec: 600 }],
  };
  expect(
    (await editor.post('/editor/catalog', { ...request, dryRun: true })).status,
  ).toBe(200);
  expect((await editor.post('/editor/catalog', request)).status).toBe(422);
  expect((await getStoredItem('one')).mediaEn).toMatch(/^recordings/);
});

test('article HTML is sanitised', async () => {
  await postItems(
    buildArticle('html', {
      bodyEn:
        '<style>p{}</style><h2 onclick="x()">Rest</h2><script>x()</script><p><a href="javascript:x()">a</a> <a href="https://remanso.test">b</a>',
    }),
  );
  expect((await getAsMember('html')).body.bodyHtml.en).toBe(
    '<h2>Rest</h2><p><a>a</a> <a href="https://remanso.test">b</a></p>',
  );
});

test('HTML nested 30,000 levels deep is a fault', async () => {
  const response = await postItems(
    buildArticle('deep', { bodyEn: `${'<div>'.repeat(30_000)}Rest` }),
  );
  expect(formatFaults(response)).toEqual([
    expect.stringMatching(/^0 bodyEn: .*nested/),
  ]);
});

test.each([
  [{ id: 'one', withdrawn: true }, 'cannot be withdrawn'],
  [{ id: 'one', publishedAt: '2999-01-01T00:00:00Z' }, 'later than the course'],
  [{ id: 'course', lessons: ['one', 'one'] }, 'listed twice'],
  [{ id: 'course', lessons: ['course'] }, 'lessons of its own'],
  [{ id: 'course', lessons: ['three'] }, 'not a known item'],
])('%j would break a course, and is refused', async (change, reason) => {
  expect(formatFaults(await postItems(change))).toEqual([
    expect.stringContaining(reason),
  ]);
});

test('a withdrawn item stays withdrawn through an edit, until it is restored', async () => {
  const countResults = async () =>
    (await member.get('/content?q=ephemeral')).body.total;
  await postItems(buildArticle('brief', { withdrawn: true }));
  await postItems(buildArticle('brief', { titleEn: 'Ephemeral' }));
  expect(await countResults()).toBe(0);
  await postItems({ id: 'brief', withdrawn: false });
  expect(await countResults()).toBe(1);
});

test('two spellings of a teacher’s name create one teacher', async () => {
  await postItems(
    buildArticle('a', { teacher: 'Iñaki Sáez' }),
    buildArticle('b', { teacher: 'inaki  saez' }),
  );
  expect((await getAsMember('b')).body).toMatchObject({
    teacherId: 'inaki-saez',
    teacherName: 'Iñaki Sáez',
  });
});

test('a teacher can be deleted only when no item references them', async () => {
  await postItems(buildArticle('guest', { teacher: 'Noa Gil' }));
  expect((await editor.delete('/editor/teachers/noa-gil')).status).toBe(409);
  await postItems({ id: 'guest', teacher: null });
  expect((await editor.delete('/editor/teachers/noa-gil')).status).toBe(204);
});

test('an item id may equal an Object.prototype key', async () => {
  await postItems(buildArticle('constructor'));
  expect((await postItems(buildArticle('constructor'))).body.items).toEqual([]);
});
