import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { dayOrderOf, readDate } from '../../backend/office/sheet/dates';
import { readSheet } from '../../backend/office/sheet/readSheet';
import { readTimeline } from '../../backend/office/sheet/timeline';
import { fixturePath } from '../support/media';

const tempDirectory = await mkdtemp(join(tmpdir(), 'remanso-sheet-'));
afterAll(() => rm(tempDirectory, { recursive: true }));

const readCsvContent = async content => {
  await writeFile(join(tempDirectory, 'sheet.csv'), content);
  return readSheet(join(tempDirectory, 'sheet.csv'));
};

const HEADER =
  'id,type,title_en,teacher,benefits,lessons,ceu_hours,is_free,published_at';
const COURSE_ROW =
  'week-one,course,"Rest, ""deeply""",Lucía Ferrer,calm|sleep,101|102,1.5,yes,2027-03-25 09:30';
const SOUND_BATH_ROW = '101,sound-bath,Cuencos,,,,,,';
const CLEAN_CSV = [HEADER, COURSE_ROW, SOUND_BATH_ROW].join('\n');
const replaceDelimiter = delimiter => CLEAN_CSV.replace(/,(?! )/g, delimiter);

const EXPECTED_ITEMS = [
  {
    id: 'week-one',
    type: 'course',
    titleEn: 'Rest, "deeply"',
    teacher: 'Lucía Ferrer',
    benefits: ['calm', 'sleep'],
    lessons: ['101', '102'],
    ceuHours: 1.5,
    isFree: true,
    publishedAt: new Date(2027, 2, 25, 9, 30).toISOString(),
  },
  {
    id: '101',
    type: 'sound-bath',
    titleEn: 'Cuencos',
    teacher: null,
    benefits: [],
    lessons: [],
    ceuHours: 0,
    isFree: false,
  },
];

describe('a sheet reads the same', () => {
  test.each([
    ['when clean', CLEAN_CSV],
    [
      'with semicolons and decimal commas',
      replaceDelimiter(';').replace('1.5', '1,5'),
    ],
    [
      'with a number in scientific notation',
      CLEAN_CSV.replace('1.5', '1.5E+00'),
    ],
    ['with tabs', replaceDelimiter('\t')],
    [
      'with a BOM and mixed line ends',
      `\ufeff${HEADER}\r\n${COURSE_ROW}\r${SOUND_BATH_ROW}\n`,
    ],
    [
      'under a title, with empty rows',
      `Spring; all of it\n\n${HEADER}\n,,,\n${COURSE_ROW}\n\n${SOUND_BATH_ROW}`,
    ],
    [
      'with headings as people write them',
      CLEAN_CSV.replace('id,type,title_en', 'ID, Type ,Title (EN)'),
    ],
    [
      'with a column of notes',
      `notes,${HEADER}\nask Ana,${COURSE_ROW}\n,${SOUND_BATH_ROW}`,
    ],
    ['with decomposed accents', CLEAN_CSV.normalize('NFD')],
    [
      'with its choices in Spanish',
      CLEAN_CSV.replace('course', 'Curso')
        .replace('calm|sleep', '"Calma, sueño"')
        .replace('yes', 'Sí')
        .replace('sound-bath', 'Baño de sonido'),
    ],
    ['with the day first', CLEAN_CSV.replace('2027-03-25', '25/03/2027')],
  ])('%s', async (_name, content) => {
    const { items, faults } = await readCsvContent(content);
    expect({ items, faults }).toEqual({ items: EXPECTED_ITEMS, faults: [] });
  });

  test('as a workbook, with its own row numbers', async () => {
    const { items, rowNumbers } = await readSheet(fixturePath('library.xlsx'));
    expect({ items, rowNumbers }).toEqual({
      items: EXPECTED_ITEMS,
      rowNumbers: [4, 6],
    });
  });
});

test.each([
  ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1'), 'Save it as “CSV UTF-8”'],
  ['UTF-16', Buffer.from(HEADER, 'utf16le'), 'Save it as “CSV UTF-8”'],
  ['no header', COURSE_ROW, 'no header row'],
  ['a missing column', 'id,type\na,article', 'title_en is missing'],
  ['a column twice', `${HEADER},Teacher`, 'teacher is there twice'],
  [
    'a mistyped column',
    `${HEADER},descripton_en`,
    'correct it to description_en',
  ],
  [
    'an open quotation',
    `${HEADER}\n${SOUND_BATH_ROW}\na,article,"Rest\n${SOUND_BATH_ROW}`,
    'Row 3: a quoted cell',
  ],
])('%s is refused with its cause', async (_name, content, cause) => {
  await expect(readCsvContent(content)).rejects.toThrow(cause);
});

test('an unquoted comma is a fault, not a shortened title', async () => {
  const { faults } = await readCsvContent(
    'id,type,title_en\na,article,Rest, deeply',
  );
  expect(faults[0].message).toContain('more cells than the header');
});

test.each(['#N/A', '#REF!', '#¿NOMBRE?'])(
  'the formula error %s in a CSV cell is a fault',
  async cell => {
    const { faults } = await readCsvContent(
      CLEAN_CSV.replace('Lucía Ferrer', cell),
    );
    expect(faults).toMatchObject([
      { field: 'teacher', message: expect.stringContaining('formula error') },
    ]);
  },
);

test('a workbook with an error cell is rejected with the cell reference', async () => {
  const WORKSHEET = 'xl/worksheets/sheet2.xml';
  const entries = unzipSync(await readFile(fixturePath('library.xlsx')));
  const xml = strFromU8(entries[WORKSHEET]).replace(
    /<c r="D4".*?<\/c>/,
    '<c r="D4" t="e"><v>#REF!</v></c>',
  );
  const path = join(tempDirectory, 'error.xlsx');
  await writeFile(path, zipSync({ ...entries, [WORKSHEET]: strToU8(xml) }));

  await expect(readSheet(path)).rejects.toThrow(/formula errors.* D4/);
});

describe('dates', () => {
  test('every common date format gives the same timestamp', () => {
    const dateFormats = [
      ['yyyy-MM-dd'],
      ['yyyy/M/d'],
      ['d MMM yyyy'],
      ['dd-MMM-yy'],
      ['MMMM do, yyyy'],
      ['EEEE, MMMM d, yyyy'],
      ["d 'de' MMMM 'de' yyyy", undefined, es],
      ['dd.MM.yyyy', 'd M'],
      ['d/M/yy', 'd M'],
      ['M/d/yyyy', 'M d'],
    ];
    fc.assert(
      fc.property(
        fc.nat(3000),
        fc.integer({ min: 4 * 60, max: 24 * 60 }),
        fc.constantFrom(...dateFormats),
        fc.constantFrom(' HH:mm', ' H:mm:ss', ', h:mm a', ' HH:mm:ssxxx'),
        (day, minute, [pattern, order, locale], time) => {
          const timestamp = new Date(2020, 0, day, 0, minute);
          const cell = format(timestamp, pattern + time, { locale });
          expect(readDate(cell, order)).toBe(timestamp.toISOString());
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });

  test('03/04 is ambiguous, unless other cells determine the day order', () => {
    const readInColumn = (...otherCells) =>
      readDate('03/04/2027', dayOrderOf(otherCells));
    expect(readInColumn('25/03/2027')).toBe(new Date(2027, 3, 3).toISOString());
    expect(readInColumn('03/25/2027')).toBe(new Date(2027, 2, 4).toISOString());
    expect(() => readInColumn('2027-03-25')).toThrow('ambiguous');
    expect(() => readInColumn('25/03/2027', '03/25/2027')).toThrow('ambiguous');
  });

  test.each(['2027-02-30', '31/04/2027', 'March 2027', '2027', 'soon'])(
    '%s is not a date',
    cell => expect(() => readDate(cell)).toThrow('is not a date'),
  );
});

test('a timeline takes each time before or after its pose', () => {
  expect(
    readTimeline('0:00 - Mountain\nWarrior 2 12:30 | tree@1:02:03'),
  ).toEqual([
    { pose: 'Mountain', startSec: 0 },
    { pose: 'Warrior 2', startSec: 750 },
    { pose: 'tree', startSec: 3723 },
  ]);
  expect(() => readTimeline('1:75 Tree')).toThrow('not a time and a pose');
});
