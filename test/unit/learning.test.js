import { CEU_CATEGORIES } from '@remanso/core/model/catalog';
import { ceuTotals } from '@remanso/core/rules/ceu';
import { courseStanding, lessonAfter } from '@remanso/core/rules/courses';
import { isComplete } from '@remanso/core/rules/playback';
import { readingPercent } from '@remanso/core/rules/reading';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const SEEDED = { seed: 5 };
const LESSONS = ['a', 'b', 'c', 'd'];

describe('a course', () => {
  test('that gains a lesson keeps a graduate at 100% and moves 2 of 3 to 50%', () => {
    expect(courseStanding(LESSONS, ['a', 'b', 'c'], true).percent).toBe(100);
    expect(
      courseStanding(LESSONS, ['a', 'b', 'a', 'gone'], false).percent,
    ).toBe(50);
  });

  test('is finished by following its offers, from any lesson, with no repeat', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(LESSONS, { minLength: 1 }), before => {
        const taken = [...before];
        const offer = () =>
          lessonAfter(
            taken.at(-1),
            LESSONS,
            courseStanding(LESSONS, taken, false),
          );
        while (offer() && taken.length <= LESSONS.length) {
          taken.push(offer());
        }
        expect(taken.sort()).toEqual(LESSONS);
      }),
      SEEDED,
    );
  });

  test('that is taken again goes in order, and ends after its last lesson', () => {
    const standing = courseStanding(LESSONS, LESSONS, true);
    expect(LESSONS.map(id => lessonAfter(id, LESSONS, standing))).toEqual([
      'b',
      'c',
      'd',
      undefined,
    ]);
  });
});

describe('an article', () => {
  test('is complete only with its end in view', () => {
    expect(isComplete(readingPercent(9900, 10_000))).toBe(false);
    expect(readingPercent(9999.4, 10_000)).toBe(100);
    expect(readingPercent(0, -120)).toBe(100);
  });

  test('pulled past its top is at 0%', () => {
    expect(readingPercent(-80, 500)).toBe(0);
  });
});

test('CEU hours add up exactly, overall, by year and by category', () => {
  const credit = fc.record({
    hours: fc.integer({ min: 1, max: 100_000 }).map(n => n / 100),
    earnedOn: fc.constantFrom('2025-12-31', '2026-01-01', '2027-06-15'),
    category: fc.constantFrom(...CEU_CATEGORIES),
  });
  const sum = parts =>
    Number(parts.reduce((all, { hours }) => all + hours, 0).toFixed(2));
  fc.assert(
    fc.property(fc.array(credit), credits => {
      const { totalHours, byYear, byCategory } = ceuTotals(credits);
      expect([credits, byYear, byCategory].map(sum)).toEqual([
        totalHours,
        totalHours,
        totalHours,
      ]);
    }),
    SEEDED,
  );
});
