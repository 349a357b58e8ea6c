import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { storeMedia } from '../../backend/src/publishing/media/store';
import { startTestBackend } from '../support/backend';
import { publishItems, withdrawItem } from '../support/catalog';

const HLS_PLAYLIST_PATH = 'dev/sample/recordings/files/salutation/index.m3u8';

let backend;
let member;
let visitor;

beforeAll(async () => {
  backend = await startTestBackend();
  const hls = await storeMedia(backend.context, 'recording', HLS_PLAYLIST_PATH);
  await publishItems(backend, [
    { id: 'video', captionLanguages: ['en', 'es'] },
    { id: 'audio', type: 'meditation' },
    { id: 'hls', mediaEn: hls.key },
    {
      id: 'free-bilingual',
      isFree: true,
      languages: ['en', 'es'],
      captionLanguages: ['en', 'es'],
      durationSec: { en: 300, es: 360 },
    },
    { id: 'free-spanish', isFree: true, languages: ['es'] },
    { id: 'article', type: 'article' },
    { id: 'scheduled', publishedAt: Date.now() + 86_400_000 },
    { id: 'withdrawn' },
  ]);
  await withdrawItem(backend, 'withdrawn');
  member = await backend.signUp();
  visitor = await backend.signUp({ status: 'none' });
});
afterEach(() => backend.travelTo());
afterAll(() => backend.close());

const fetchStream = async (id, client = member, language = 'en') =>
  (await client.get(`/content/${id}/stream?language=${language}`)).body;

const fetchMedia = async (url, headers) => {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  };
};

const getToken = url => new URL(url).pathname.split('/')[2];

describe('GET /content/:id/stream', () => {
  test.each([
    ['trial', 200],
    ['active', 200],
    ['grace', 200],
    ['expired', 403],
    ['none', 403],
  ])('with entitlement %s returns %d', async (status, expectedStatus) => {
    const client = await backend.signUp({ status });
    const response = await client.get('/content/video/stream');
    expect(response.status).toBe(expectedStatus);
  });

  test('requires an access token', async () => {
    const response = await backend.nobody.get('/content/free-spanish/stream');
    expect(response.status).toBe(401);
  });

  test.each(['/content/video', '/content/video/stream'])(
    '%s exposes no media URL or key for a locked item',
    async path => {
      const { body } = await visitor.get(path);
      expect(JSON.stringify(body)).not.toMatch(/(media|recordings|captions)\//);
    },
  );

  test.each(['article', 'scheduled', 'withdrawn', 'unknown'])(
    'returns 404 for the %s item',
    async id => {
      expect((await member.get(`/content/${id}/stream`)).status).toBe(404);
    },
  );

  test('rejects an unsupported language', async () => {
    const response = await member.get('/content/video/stream?language=fr');
    expect(response.status).toBe(400);
  });
});

describe('a request for Spanish', () => {
  test('gives a member the Spanish recording and its own duration', async () => {
    expect(await fetchStream('free-bilingual', member, 'es')).toMatchObject({
      language: 'es',
      durationSec: 360,
    });
  });

  test('falls back to English and keeps the Spanish captions', async () => {
    expect(await fetchStream('video', member, 'es')).toMatchObject({
      language: 'en',
      captions: [{ language: 'en' }, { language: 'es' }],
    });
  });

  test('gives a non-member only the English recording and captions', async () => {
    expect(await fetchStream('free-bilingual', visitor, 'es')).toMatchObject({
      language: 'en',
      captions: [{ language: 'en' }],
    });
  });

  test('gives a non-member a free item that exists only in Spanish', async () => {
    const stream = await fetchStream('free-spanish', visitor, 'es');
    expect(stream.language).toBe('es');
  });
});

describe('a signed URL', () => {
  test.each([
    ['video', 'video/mp4'],
    ['audio', 'audio/mpeg'],
    ['hls', 'application/vnd.apple.mpegurl'],
  ])('serves %s as %s without a bearer token', async (id, contentType) => {
    const { url } = await fetchStream(id);
    expect(await fetchMedia(url)).toMatchObject({ status: 200, contentType });
  });

  test.each(['video', 'audio'])('serves a byte range of %s', async id => {
    const { url } = await fetchStream(id);
    const { body } = await fetchMedia(url);
    expect(await fetchMedia(url, { range: 'bytes=100-199' })).toMatchObject({
      status: 206,
      body: body.subarray(100, 200),
    });
  });

  test('returns 416 for a range past the end of the file', async () => {
    const { url } = await fetchStream('video');
    const { status } = await fetchMedia(url, { range: 'bytes=999999999-' });
    expect(status).toBe(416);
  });

  test('covers the relative segment URLs of an HLS playlist', async () => {
    const { url } = await fetchStream('hls');
    const playlist = String((await fetchMedia(url)).body);
    const [segmentPath] = playlist.match(/^[^#\n].*$/m);
    expect((await fetchMedia(new URL(segmentPath, url))).status).toBe(200);
  });

  test('serves captions as WebVTT', async () => {
    const { captions } = await fetchStream('video');
    const { body } = await fetchMedia(captions[0].url);
    expect(String(body)).toMatch(/^WEBVTT.*Breathe in, slowly/s);
  });

  test.each([
    [2395, 200],
    [2405, 403],
  ])(
    'of a 600 s video after %d s returns %d',
    async (ageSec, expectedStatus) => {
      const { url } = await fetchStream('video');
      backend.travelTo(Date.now() + ageSec * 1000);
      expect((await fetchMedia(url)).status).toBe(expectedStatus);
    },
  );

  test('stays valid after the plan lapses', async () => {
    const client = await backend.signUp();
    const { url } = await fetchStream('video', client);
    await backend.nobody.put('/dev/membership', {
      email: client.email,
      status: 'expired',
      plan: 'monthly',
    });
    expect((await fetchMedia(url)).status).toBe(200);
  });

  test("returns 403 with another item's token", async () => {
    const { url } = await fetchStream('video');
    const { url: otherUrl } = await fetchStream('free-bilingual');
    const response = await fetchMedia(
      url.replace(getToken(url), getToken(otherUrl)),
    );
    expect(response.status).toBe(403);
  });

  test('returns 403 with a truncated token', async () => {
    const { url } = await fetchStream('video');
    const token = getToken(url);
    const response = await fetchMedia(url.replace(token, token.slice(0, -4)));
    expect(response.status).toBe(403);
  });

  test("returns 404 for a path outside its recording's directory", async () => {
    const { url } = await fetchStream('free-bilingual');
    const [, otherPath] = (await fetchStream('video')).url.split(
      '/recordings/',
    );
    const outsideUrl = new URL(encodeURIComponent(`../${otherPath}`), url);
    expect((await fetchMedia(outsideUrl)).status).toBe(404);
  });
});
