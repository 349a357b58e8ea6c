import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import { audioOf, videoOf } from '../support/media';

const backend = await startTestBackend();
const { EDITOR_KEY, MEDIA_DIR } = backend.context.settings;
afterAll(backend.close);

const sendFile = (path, body) =>
  fetch(backend.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${EDITOR_KEY}` },
    body,
  });

const uploadFiles = async (use, files) => {
  const path = `/editor/uploads/${randomUUID()}`;
  for (const [name, bytes] of Object.entries(files)) {
    await sendFile(`${path}/${name}`, bytes);
  }
  return (await backend.editor.post(path, { use })).body;
};

const buildPlaylist = (segment, endTag = '#EXT-X-ENDLIST') =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n${segment}\n${endTag}`;

test.each([
  ['Class 1.MP4', videoOf(754), { kind: 'video', durationSec: 754 }],
  ['om.mp3', audioOf(61), { kind: 'audio', durationSec: 61 }],
])(
  'the kind and duration of %s are read from the file',
  async (name, bytes, expected) => {
    expect(await uploadFiles('recording', { [name]: bytes })).toMatchObject(
      expected,
    );
  },
);

test('the same content under two file names gets one key', async () => {
  const original = await uploadFiles('recording', {
    'class.mp4': videoOf(300),
  });
  const copy = await uploadFiles('recording', { 'copy.mp4': videoOf(300) });
  expect(original.key).toMatch(/^recordings\//);
  expect(copy.key).toBe(original.key);
});

test.each([
  ['is cut short', 'recording', { 'a.mp4': videoOf(600).subarray(0, 8000) }],
  ['is not what its name says', 'recording', { 'a.mp4': 'words' }],
  ['must be MP4, M4A, MP3', 'recording', { 'a.wav': 'RIFF' }],
  ['0.ts, which is missing', 'recording', { 'a.m3u8': buildPlaylist('0.ts') }],
  [
    'not a path in its folder',
    'recording',
    { 'a.m3u8': buildPlaylist('../0.ts') },
  ],
  [
    'not a finished playlist',
    'recording',
    { 'a.m3u8': buildPlaylist('0.ts', '') },
  ],
  ['the image is damaged', 'image', { 'a.jpg': 'words' }],
  ['not UTF-8', 'captions', { 'a.srt': Buffer.from('Respiración', 'latin1') }],
])(
  'an invalid upload is rejected with “%s” and deleted',
  async (reason, use, files) => {
    const { error } = await uploadFiles(use, files);
    expect(error).toEqual({
      code: 'unusable_media',
      message: expect.stringContaining(reason),
    });
    expect(await readdir(join(MEDIA_DIR, 'drafts'))).toEqual([]);
  },
);

test('a file name with a path separator is rejected', async () => {
  const response = await sendFile(
    `/editor/uploads/${randomUUID()}/..%2Fa.mp4`,
    'a',
  );
  expect(response.status).toBe(400);
});

test('a poster, or the default one, is served for card and hero', async () => {
  const photo = sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'teal' },
  });
  const { key } = await uploadFiles('image', {
    'a.jpg': await photo.jpeg().toBuffer(),
  });
  await publishItems(backend, [{ id: 'own', poster: key }, { id: 'none' }]);
  const member = await backend.signUp();
  const fetchImageWidth = async url =>
    (await sharp(await (await fetch(url)).arrayBuffer()).metadata()).width;

  for (const id of ['own', 'none']) {
    const { posterUrl, heroUrl } = (await member.get(`/content/${id}`)).body;
    expect([
      await fetchImageWidth(posterUrl),
      await fetchImageWidth(heroUrl),
    ]).toEqual([480, 1200]);
  }
});
