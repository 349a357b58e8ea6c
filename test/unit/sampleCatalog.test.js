import { BENEFITS, CONTENT_TYPES } from '@remanso/core/model/catalog';
import { countBy, map, sumBy, uniq } from 'lodash-es';
import { expect, test } from 'vitest';
import { inspectMedia } from '../../backend/src/publishing/media/inspect';
import { generateCatalog } from '../../dev/sample/catalog/generate';
import { RECORDINGS } from '../../dev/sample/recordings/all';
import { pathOf, secondsOf } from '../../dev/sample/recordings/recording';
import { SHOWCASE } from '../../dev/sample/showcase';

const items = generateCatalog();

test('the sample catalog has every type at full size, the main styles and every benefit', () => {
  const counts = countBy(items, 'type');
  expect(Object.keys(counts).sort()).toEqual([...CONTENT_TYPES].sort());
  expect(counts.practice).toBeGreaterThan(3000);
  expect(counts.meditation).toBeGreaterThan(700);
  expect(counts.pranayama).toBeGreaterThan(100);
  expect(counts.article).toBeGreaterThan(2700);
  expect(counts.course + counts.challenge).toBeGreaterThan(300);
  expect(counts.mantra).toBeGreaterThan(30);
  expect(uniq(items.flatMap(item => item.styles))).toEqual(
    expect.arrayContaining([
      'yoga-nidra',
      'yin',
      'kundalini',
      'iyengar',
      'jivamukti',
      'ayurveda',
      'spiritual-guidance',
      'stillwater',
    ]),
  );
  expect(new Set(items.flatMap(item => item.benefits))).toEqual(
    new Set(BENEFITS),
  );
});

test('titles seldom repeat, and those that tests rely on never do', () => {
  for (const side of [0, 1]) {
    expect(uniq(items.map(item => item.title[side])).length).toBeGreaterThan(
      items.length * 0.99,
    );
  }
  for (const { id, title } of Object.values(SHOWCASE)) {
    expect(
      map(
        items.filter(item => item.title[0].includes(title)),
        'id',
      ),
    ).toEqual([id]);
  }
});

test('each recording is as long as its timeline, and together they stay under 20 MB', async () => {
  const files = await Promise.all(
    RECORDINGS.map(recording => inspectMedia('recording', pathOf(recording))),
  );
  expect(files).toMatchObject(
    RECORDINGS.map(recording => ({
      kind: recording.kind,
      durationSec: secondsOf(recording),
    })),
  );
  expect(sumBy(files, 'bytes')).toBeLessThan(20e6);
});
