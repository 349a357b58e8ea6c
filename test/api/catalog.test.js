import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { openCatalog } from '../../backend/src/catalog/liveCatalog';
import { connect } from '../../backend/src/db/connect';
import { deliveries } from '../../backend/src/learning/tables';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems, withdrawItem } from '../support/catalog';

const SOON = { timeout: 10_000 };

let backend;
let member;
let visitor;

const ids = async path =>
  (await member.get(path)).body.items.map(({ id }) => id);

beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(backend, [
    {
      id: 'flow',
      descriptionEn: 'An unhurried flow.',
      languages: ['en', 'es'],
      durationSec: { en: 600, es: 660 },
      captionLanguages: ['es'],
      styles: ['vinyasa'],
      poses: ['tadasana', 'savasana'],
      props: ['blocks'],
      topics: ['hips'],
      timelineEn: [
        { pose: 'tadasana', startSec: 0 },
        { pose: 'savasana', startSec: 480 },
      ],
    },
    { id: 'rest', type: 'meditation', durationSec: 300 },
    { id: 'course', lessons: ['rest', 'flow'] },
    { id: 'paid-text', type: 'article', languages: ['en', 'es'] },
    { id: 'free-text', type: 'article', languages: ['en', 'es'], isFree: true },
    { id: 'spanish-text', type: 'article', languages: ['es'], isFree: true },
    { id: 'gone' },
  ]);
  await withdrawItem(backend, 'gone');
  member = await backend.signUp();
  visitor = await backend.signUp({ status: 'none' });
});
afterEach(() => backend.travelTo());
afterAll(() => backend.close());

describe('an item', () => {
  it('comes with its tags, timeline and recordings, and no media key', async () => {
    const { body } = await member.get('/content/flow');
    expect(body).toMatchObject({
      format: 'video',
      description: { en: 'An unhurried flow.', es: null },
      teacherName: 'Lucía Ferrer',
      styles: ['vinyasa'],
      poses: ['tadasana', 'savasana'],
      props: ['blocks'],
      topics: ['hips'],
      durationSec: 600,
      recordings: [{ language: 'en' }, { language: 'es', durationSec: 660 }],
      captionLanguages: ['es'],
      timelines: {
        en: [{ startSec: 0 }, { poseId: 'savasana', startSec: 480 }],
      },
      bodyHtml: null,
    });
    expect(JSON.stringify(body)).not.toMatch(/mediaKey|\.mp4/);
  });

  it('lasts as long as its lessons, in the languages that they share', async () => {
    expect((await member.get('/content/course')).body).toMatchObject({
      format: 'series',
      durationSec: 900,
      languages: ['en'],
      lessons: [{ id: 'rest' }, { id: 'flow' }],
    });
  });

  it('gives a visitor no locked body, and Spanish only where there is nothing else', async () => {
    const languages = async (account, id) =>
      Object.keys((await account.get(`/content/${id}`)).body.bodyHtml ?? {});
    expect(await languages(member, 'paid-text')).toEqual(['en', 'es']);
    expect(await languages(visitor, 'paid-text')).toEqual([]);
    expect(await languages(visitor, 'free-text')).toEqual(['en']);
    expect(await languages(visitor, 'spanish-text')).toEqual(['es']);

    const given = await backend.context.db
      .select()
      .from(deliveries)
      .where(eq(deliveries.userId, visitor.id));
    expect(given.map(({ contentId }) => contentId).sort()).toEqual([
      'free-text',
      'spanish-text',
    ]);
  });

  it('keeps only its card once withdrawn', async () => {
    expect((await member.get('/content/gone')).status).toBe(404);
    expect(await ids('/content')).not.toContain('gone');
    expect(
      (await member.get('/cards?ids=gone,unknown,rest')).body.items,
    ).toMatchObject([
      { title: { en: 'Title of gone' }, withdrawn: true },
      { id: 'rest' },
    ]);
  });

  it('shows nowhere until its scheduled time', async () => {
    const publishedAt = Date.now() + 300_000;
    await publishItems(backend, [{ id: 'later', publishedAt }]);
    expect((await member.get('/content/later')).status).toBe(404);
    expect(await ids('/cards?ids=later')).toEqual([]);
    expect(await ids('/content?q=later')).toEqual([]);

    backend.travelTo(publishedAt);
    await backend.context.catalog.refresh();
    expect(await ids('/content?q=later')).toEqual(['later']);
  });
});

it('lists teachers with their classes, and follows a change of name', async () => {
  await publishItems(backend, [{ id: 'by-noor', teacher: 'noor' }], {
    teachers: [{ id: 'noor', name: 'Noor Haddad', bioEn: 'Teaches yin.' }],
  });
  await publishItems(backend, [], {
    teachers: [{ id: 'noor', name: 'Noor Salem' }],
  });
  expect(await ids('/teachers')).toContain('noor');
  expect((await member.get('/teachers/noor')).body).toMatchObject({
    name: 'Noor Salem',
    bio: { en: 'Teaches yin.' },
    classCount: 1,
  });
  expect((await member.get('/content?q=salem')).body.items).toMatchObject([
    { id: 'by-noor', teacherName: 'Noor Salem' },
  ]);
  expect((await member.get('/teachers/nobody')).status).toBe(404);
});

it('refuses more than 100 cards at once', async () => {
  const many = Array.from({ length: 101 }, (_, n) => `item-${n}`);
  expect((await member.get(`/cards?ids=${many}`)).status).toBe(400);
});

describe('a second instance', () => {
  let pool;
  let other;

  beforeAll(async () => {
    await publishItems(backend, [], {
      terms: [{ id: 'tadasana', aliases: ['stand tall'], families: [] }],
    });
    const { settings, log, now } = backend.context;
    const url = new URL(settings.DATABASE_URL);
    url.searchParams.set('application_name', 'second');
    const connection = connect(url.href, log);
    pool = connection.pool;
    other = await openCatalog({ db: connection.db, log, now, publicUrl: '' });
  });
  afterAll(async () => {
    await other.close();
    await pool.end();
  });

  it('starts without undoing what editors changed in the vocabulary', async () => {
    expect(other.shelf().terms).toContainEqual(
      expect.objectContaining({
        id: 'tadasana',
        aliases: ['stand tall'],
        families: [],
      }),
    );
    expect((await member.get('/vocabulary')).body.items).toEqual(
      other.shelf().terms,
    );
    expect(await ids('/content?q=stand+tall')).toEqual(['flow']);
  });

  it('follows changes by itself after its connection drops', async () => {
    const dropped = await backend.context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'second'`,
    );
    expect(dropped.rowCount).toBeGreaterThan(0);
    await changeItem(backend, 'paid-text', {
      titleEn: 'Retitled',
      withdrawn: true,
    });
    await expect
      .poll(() => other.card('paid-text'), SOON)
      .toMatchObject({ title: { en: 'Retitled' }, withdrawn: true });
  });
});
