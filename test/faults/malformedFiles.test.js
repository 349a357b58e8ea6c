import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { readSheet } from '../../backend/office/sheet/readSheet';
import { readRequest } from '../../backend/src/publishing/catalog/readRequest';
import { storeMedia } from '../../backend/src/publishing/media/store';
import { parseCues } from '../../src/services/player/captionCues';
import { startTestBackend } from '../support/backend';
import { audioOf, fixturePath, videoOf } from '../support/media';
import {
  checkProperty,
  mutateBytes,
  mutateText,
} from './support/malformedValues';

// mediabunny reports each corrupt box or frame on the console.
vi.spyOn(console, 'warn').mockReturnValue();
vi.spyOn(console, 'error').mockReturnValue();

const backend = await startTestBackend();
const inputDirectory = await mkdtemp(join(tmpdir(), 'remanso-malformed-'));
afterAll(async () => {
  await backend.close();
  await rm(inputDirectory, { recursive: true });
});

const writeInput = async (fileName, content) => {
  const path = join(inputDirectory, fileName);
  await writeFile(path, content);
  return path;
};

/** Returns the stored media, or `null` for an `unusable_media` error. Rethrows any other error. */
const tryStoreMedia = (use, path) =>
  storeMedia(backend.context, use, path).catch(error => {
    if (error.code !== 'unusable_media') {
      throw error;
    }
    return null;
  });

describe('a sheet is validated or rejected with a message', () => {
  const CSV_CELLS = {
    id: 'rest',
    type: 'article',
    title_en: 'Rest',
    teacher: 'Ana Ruiz',
    styles: 'yin',
    benefits: '"calm, sleep"',
    level: 'beginner',
    body_en: '<p>Rest.</p>',
    ceu_hours: '1.5',
    is_free: 'yes',
    published_at: '25/03/2026 9:30',
    timeline_en: '1:30 Tree',
  };
  const buildCsv = cells => `${Object.keys(cells)}\n${Object.values(cells)}\n`;

  const expectSheetHandled = async (fileName, content) => {
    const path = await writeInput(fileName, content);
    const sheet = await readSheet(path).catch(error => error);
    if (sheet instanceof Error) {
      expect(sheet.message).toMatch(/^(Row \d+:|The (sheet|workbook|tabs)) /);
      return;
    }
    expect(JSON.stringify(sheet.faults)).not.toMatch(
      /Cannot read|is not a function|Invalid time/,
    );
    const { publication } = await readRequest({ items: sheet.items });
    expect(publication.items).toHaveLength(sheet.rowNumbers.length);
  };

  test('mutated CSV', () =>
    checkProperty(
      mutateText(buildCsv(CSV_CELLS), [
        '"',
        ',',
        ';',
        '\t',
        '\n',
        '\r',
        '\ufeff',
        '=',
        '|',
        ':',
      ]),
      500,
      csv => expectSheetHandled('sheet.csv', csv),
    ));

  test.each(Object.keys(CSV_CELLS))('a very long %s cell', async column => {
    for (const pattern of ['1', 'T1:00 ', '(-']) {
      const cell = `a${''.padEnd(200_000, pattern)}\u2028a`;
      await expectSheetHandled(
        'sheet.csv',
        buildCsv({ ...CSV_CELLS, [column]: cell }),
      );
    }
  });

  test('an xlsx file with corrupt bytes', async () =>
    checkProperty(
      mutateBytes(await readFile(fixturePath('library.xlsx'))),
      100,
      bytes => expectSheetHandled('sheet.xlsx', bytes),
    ));

  test('an xlsx file with mutated worksheet XML', async () => {
    const worksheetPath = 'xl/worksheets/sheet1.xml';
    const entries = unzipSync(await readFile(fixturePath('library.xlsx')));
    await checkProperty(
      mutateText(strFromU8(entries[worksheetPath]), [
        '<',
        '"',
        '&',
        '</c>',
        '999',
      ]),
      100,
      xml =>
        expectSheetHandled(
          'sheet.xlsx',
          zipSync({ ...entries, [worksheetPath]: strToU8(xml) }),
        ),
    );
  });
});

describe('captions', () => {
  const SRT =
    '1\n00:00:01,000 --> 00:00:04,250\n<i>Inhale</i> & rise\n\n2\n00:00:05,000 --> 00:00:09,000\nExhale\n';
  const WEB_VTT =
    'WEBVTT\n\nNOTE calm\n\n00:00:01.000 --> 00:00:04.250\n<v Ana>Inhale &amp; rise\n\n00:05.000 --> 00:09.000 line:0\nExhale\n';
  const TOKENS = [
    '-->',
    '\n',
    '\r',
    ' ',
    ':',
    '99',
    '<',
    '<b',
    '<font',
    '&',
    '&#x110000;',
    '{\\',
    '\u2028',
  ];

  const expectReadableByApp = async captions => {
    const media = await tryStoreMedia(
      'captions',
      await writeInput('captions', captions),
    );
    if (!media) {
      return;
    }
    const storedPath = join(backend.context.settings.MEDIA_DIR, media.key);
    const cues = parseCues(await readFile(storedPath, 'utf8'));
    expect(cues).not.toEqual([]);
    expect(cues.flatMap(cue => [cue.startSec, cue.endSec])).not.toContain(NaN);
  };

  test.each([
    ['SRT', SRT],
    ['WebVTT', WEB_VTT],
  ])(
    'mutated %s is rejected, or stored in a form that the app reads',
    (_format, captions) =>
      checkProperty(mutateText(captions, TOKENS), 200, expectReadableByApp),
  );

  test.each(TOKENS)(
    '1.9 MB of %j is rejected, or stored in a form that the app reads',
    token => expectReadableByApp(`${SRT}${Buffer.alloc(1_900_000, token)}a`),
  );

  test('the app’s parser accepts any download', () =>
    checkProperty(
      fc.oneof(mutateText(WEB_VTT, TOKENS), fc.string({ unit: 'binary' })),
      1000,
      text => {
        expect(parseCues(text)).toBeInstanceOf(Array);
      },
    ));
});

describe('a recording is rejected, or stored with a valid duration', () => {
  const HLS_TOKENS = [
    '\n',
    ',',
    '"',
    '=',
    ':',
    '#EXTINF:',
    '\n#EXT-X-ENDLIST\n',
    '\n#EXT-X-BYTERANGE:9@99999\n',
    '\n#EXT-X-STREAM-INF:BANDWIDTH=1\n',
    '\nmaster.m3u8\n',
    '\nindex.m3u8\n',
  ];

  const expectRecordingHandled = async path => {
    const media = await tryStoreMedia('recording', path);
    if (media) {
      expect(media.durationSec).toBeGreaterThanOrEqual(1);
      expect(media.durationSec).toBeLessThanOrEqual(24 * 3600);
    }
  };

  test.each(['master.m3u8', '0/index.m3u8'])(
    'HLS with a mutated %s',
    async playlistName => {
      const hlsDirectory = join(inputDirectory, 'hls');
      await cp(fixturePath('hls'), hlsDirectory, { recursive: true });
      const playlistPath = join(hlsDirectory, playlistName);
      const playlist = await readFile(playlistPath, 'utf8');
      await checkProperty(mutateText(playlist, HLS_TOKENS), 150, async text => {
        await writeFile(playlistPath, text);
        await expectRecordingHandled(hlsDirectory);
      });
    },
  );

  test.each([
    ['recording.mp4', videoOf(600)],
    ['recording.mp3', audioOf(5)],
  ])('%s with a corrupt header', (fileName, validBytes) =>
    checkProperty(mutateBytes(validBytes, 1000), 150, async bytes =>
      expectRecordingHandled(await writeInput(fileName, bytes)),
    ),
  );
});

describe('an image is stored or rejected', () => {
  const createImage = (format, width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .toFormat(format)
      .toBuffer();

  const expectImageHandled = async bytes => {
    const media = await tryStoreMedia(
      'image',
      await writeInput('image', bytes),
    );
    expect(['image', undefined]).toContain(media?.kind);
  };

  test.each(['jpeg', 'png', 'webp'])('%s with corrupt bytes', async format =>
    checkProperty(
      mutateBytes(await createImage(format, 64, 36)),
      60,
      expectImageHandled,
    ),
  );

  test.each([
    [1, 60_000],
    [60_000, 1],
  ])('%i by %i pixels', async (width, height) =>
    expectImageHandled(await createImage('jpeg', width, height)),
  );
});
