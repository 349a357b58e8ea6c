import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';
import { fixturePath, videoOf } from '../support/media';
import { createOfficeRunner } from '../support/office';

const NO_CHANGES = /0 new items, 0 changed, .* 0 new teachers, 0 uploads/;

const backend = await startTestBackend();
const member = await backend.signUp();
const runOffice = createOfficeRunner(backend);
const sheetDirectory = await mkdtemp(join(tmpdir(), 'remanso-office-'));
afterAll(() =>
  Promise.all([backend.close(), rm(sheetDirectory, { recursive: true })]),
);

const writeInput = async (name, content) => {
  const path = join(sheetDirectory, name);
  await writeFile(path, content);
  return path;
};
const fetchText = async url => (await fetch(url)).text();

await cp(fixturePath('.'), join(sheetDirectory, 'media'), { recursive: true });
await writeInput('short.mp4', videoOf(100));
await writeInput('flow.mp4', videoOf(1200));
await writeInput(
  'flow.srt',
  '\ufeff1\r\n00:00:01,000 --> 00:00:03,000\r\nRespiración\r\n',
);
const mantraSheet = await writeInput(
  'mantra.csv',
  'id,type,title_en,media_en\nom,mantra,Om,short.mp4',
);
const librarySheet = await writeInput(
  'library.csv',
  `id,type,title_en,description_en,teacher,styles,benefits,level,media_en,captions_es,body_en,lessons,timeline_en
week,Course,=First week,"- one
- two",Ana Ruiz,,,,,,,flow|bowls,
flow,practice,Morning Flow,'+ tea,Ana Ruiz,vinyasa,waking energised,All levels,flow.mp4,flow.srt,,,0:00 Mountain | 12:30 Árbol
bowls,Sound bath,Bowls,,,Yoga Nidra,energy,,media\\three-minutes.m4a,,,,
film,docuseries,The River,,,,,,media/hls,,,,
ghee,article,Ghee & rest,,,Ayurveda,,,,,<p>Ghee & <b>rest,,`,
);

test('a dry run prints the parsed rows and the planned changes', async () => {
  const output = await runOffice('import --dry-run', mantraSheet);
  expect(output).toMatch(/Row 2\n +id +om\n +type +mantra/);
  expect(output).toContain('create item om');
});

test('a dry run publishes and uploads nothing', async () => {
  await runOffice('import --dry-run', mantraSheet);
  expect(await runOffice('import --dry-run', mantraSheet)).toMatch(
    /1 new item, .* 1 upload /,
  );
});

test('an invalid sheet lists every fault by row and column and publishes nothing', async () => {
  const sheet = await writeInput(
    'faults.csv',
    `Spring\nid,type,title_en,poses,media_en,is_free
good,practice,Good,,flow.mp4,
a,practise,A,Downard Dog,flow.mp4,perhaps

b,practice,B,,gone.mp4,
c,practice,,,short.mp4,`,
  );
  const { message } = await runOffice('import', sheet).catch(error => error);
  expect(message.split('\n')).toEqual([
    'Row 4, column type: “practise” is not a known type; the nearest is “practice”.',
    'Row 4, column is_free: “perhaps” is neither yes nor no.',
    expect.stringMatching(
      /^Row 4, column poses: .* nearest is “downward dog”/i,
    ),
    expect.stringMatching(
      /^Row 6, column media_en: “gone.mp4”: there is no file/,
    ),
    'Row 7, column title_en: this cell cannot be empty.',
    'Row 7, column media_en: a practice runs 3 to 90 minutes, and this recording runs 1:40.',
    '6 faults. Nothing was published.',
  ]);
  expect((await member.get('/content/good')).status).toBe(404);
});

describe('after an import', () => {
  beforeAll(() => runOffice('import', librarySheet));

  test('SRT captions are served as WebVTT', async () => {
    const { body: stream } = await member.get('/content/flow/stream');
    expect(await fetchText(stream.captions[0].url)).toBe(
      'WEBVTT\n\n00:00:01.000 --> 00:00:03.000\nRespiración\n',
    );
  });

  test('an HLS directory is served with its renditions and segments', async () => {
    const { body: stream } = await member.get('/content/film/stream');
    expect(await fetchText(stream.url)).toContain('1/index.m3u8');
    expect((await fetch(new URL('1/1.m4s', stream.url))).status).toBe(200);
  });

  test('a course lists its lessons with durations read from their files', async () => {
    expect((await member.get('/content/week')).body).toMatchObject({
      teacherName: 'Ana Ruiz',
      certificateEnabled: true,
      lessons: [
        { format: 'video', durationSec: 1200 },
        { format: 'audio', durationSec: 180, styles: ['yoga-nidra'] },
      ],
    });
  });

  test('a second import changes and uploads nothing', async () => {
    expect(await runOffice('import', librarySheet)).toMatch(NO_CHANGES);
  });

  test('a second import leaves a withdrawn item withdrawn', async () => {
    await runOffice('withdraw ghee');
    await runOffice('import', librarySheet);
    expect(
      (await backend.editor.get('/editor/items/ghee')).body.withdrawn,
    ).toBe(true);
  });

  test('a second import uploads only the files missing from MEDIA_DIR', async () => {
    await rm(join(backend.context.settings.MEDIA_DIR, 'captions'), {
      recursive: true,
    });
    expect(await runOffice('import', librarySheet)).toContain(' 1 upload ');
  });

  test('omitted rows and columns stay unchanged', async () => {
    await runOffice(
      'import',
      await writeInput(
        'partial.csv',
        'id,type,title_en\nflow,practice,Morning Flow',
      ),
    );
    expect(await runOffice('import --dry-run', librarySheet)).toMatch(
      NO_CHANGES,
    );
  });

  test('an export imports without changes', async () => {
    const exportPath = join(sheetDirectory, 'round-trip.csv');
    await runOffice('export', exportPath);
    expect(await runOffice('import', exportPath)).toMatch(NO_CHANGES);
  });

  test('an export escapes cells that a spreadsheet would evaluate', async () => {
    const exportPath = join(sheetDirectory, 'formulas.csv');
    await runOffice('export', exportPath);
    expect(await readFile(exportPath, 'utf8')).toContain(`"'=First week"`);
  });

  test('an export does not overwrite an existing file', async () => {
    await expect(runOffice('export', librarySheet)).rejects.toThrow('exists');
  });
});
