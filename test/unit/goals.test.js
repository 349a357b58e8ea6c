import {
  dayTotalsOf,
  minutesByBenefit,
  streaksOf,
  tallyWeeks,
} from '@remanso/core/rules/goals';
import {
  localDateOf,
  monthGrid,
  weekSpans,
  weekStartOf,
} from '@remanso/core/rules/weeks';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { dateIn } from '../../backend/src/practice/admit';
import { DAY } from '../support/practice';

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  'Europe/Madrid',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const SEEDED = { seed: 20270107, numRuns: 150 };

afterEach(() => vi.unstubAllEnvs());

const goalOf = (setOn, fields) => ({
  setOn,
  metric: 'sessions',
  target: 3,
  weekStartsOn: 'mon',
  ...fields,
});
const weeksOf = (goals, days, today) =>
  tallyWeeks(weekSpans(goals, today), days);

describe('streaks', () => {
  const fourWeeks = {
    '2027-02-01': [3, 30],
    '2027-02-14': [3, 30],
    '2027-02-15': [3, 30],
    '2027-02-24': [3, 30],
  };
  const streaksOn = (today, days, ...changes) =>
    streaksOf(
      weeksOf(
        [goalOf('2027-02-03'), ...changes],
        { ...fourWeeks, ...days },
        today,
      ),
    );

  test.each([
    [0, 4],
    [3, 5],
    [4, 5],
  ])(
    'after four good weeks, %i of 3 on Tuesday makes %i',
    (sessions, streak) => {
      expect(
        streaksOn('2027-03-02', { '2027-03-02': [sessions, 9] }).current,
      ).toBe(streak);
    },
  );

  test('a missed week ends the streak and leaves the longest', () => {
    expect(streaksOn('2027-03-08')).toEqual({ current: 0, longest: 4 });
  });

  test('a higher goal rewrites no earlier week', () => {
    const raised = goalOf('2027-03-02', { target: 7 });
    expect(
      streaksOn('2027-03-02', { '2027-03-01': [3, 9] }, raised).current,
    ).toBe(4);
  });

  test('tenths of minutes add up exactly to the target', () => {
    const days = {
      '2027-03-01': [1, 1.1],
      '2027-03-02': [1, 8.2],
      '2027-03-03': [1, 0.7],
    };
    const tenMinutes = goalOf('2027-03-01', { metric: 'minutes', target: 10 });
    expect(streaksOn('2027-03-03', days, tenMinutes).current).toBe(5);
  });
});

describe('weeks', () => {
  test.each([
    ['Europe/Madrid', '2027-10-31T23:30:00+01:00', '2027-10-25'],
    ['America/New_York', '2027-03-15T00:30:00-04:00', '2027-03-15'],
  ])('in %s, %s is in the week of %s', (zone, time, monday) => {
    vi.stubEnv('TZ', zone);
    expect(weekStartOf(localDateOf(time))).toBe(monday);
  });

  test.each([
    ['mon', 'sun', '2027-03-03', ['2027-03-01', '2027-03-07', '2027-03-14']],
    ['mon', 'sun', '2027-03-07', ['2027-03-01', '2027-03-08', '2027-03-14']],
    ['sun', 'mon', '2027-03-03', ['2027-02-28', '2027-03-08', '2027-03-15']],
  ])(
    'a change from %s to %s on %s starts weeks on %j',
    (from, to, setOn, starts) => {
      const goals = [
        goalOf('2027-01-01', { weekStartsOn: from }),
        goalOf(setOn, { weekStartsOn: to }),
      ];
      expect(
        weekSpans(goals, '2027-03-16')
          .slice(-3)
          .map(week => week.start),
      ).toEqual(starts);
    },
  );

  test('a month takes only the rows that it needs', () => {
    expect(monthGrid('2027-02', 'mon')).toHaveLength(4);
    expect(monthGrid('2027-05', 'sun').map(week => week[0].slice(5))).toEqual([
      '04-25',
      '05-02',
      '05-09',
      '05-16',
      '05-23',
      '05-30',
    ]);
  });
});

test("minutes split evenly between an item's benefits", () => {
  expect(
    minutesByBenefit([
      { minutes: 30, benefits: ['sleep', 'calm'] },
      { minutes: 10, benefits: ['calm'] },
      { minutes: 5, benefits: [] },
    ]),
  ).toEqual([
    ['calm', 25],
    ['sleep', 15],
  ]);
});

describe('in any zone, across clock changes', () => {
  const FIRST = Date.parse('2027-08-15') / DAY;
  const dateOf = day => new Date(day * DAY).toISOString().slice(0, 10);
  const histories = fc.record({
    zone: fc.constantFrom(...ZONES),
    today: fc.integer({ min: FIRST + 90, max: FIRST + 100 }),
    sittings: fc.array(
      fc.record({
        time: fc.nat(88 * 96).map(quarter => FIRST * DAY + quarter * 900_000),
        zone: fc.constantFrom(...ZONES),
        tenths: fc.integer({ min: 10, max: 150 }),
      }),
      { maxLength: 80, size: 'max' },
    ),
    goals: fc.uniqueArray(
      fc
        .record({
          setOn: fc.nat(90).map(day => dateOf(FIRST + day)),
          metric: fc.constantFrom('sessions', 'minutes'),
          size: fc.integer({ min: 1, max: 3 }),
          weekStartsOn: fc.constantFrom('mon', 'sun'),
        })
        .map(goal => ({
          ...goal,
          target: goal.size * (goal.metric === 'minutes' ? 10 : 1),
        })),
      { minLength: 1, maxLength: 6, selector: goal => goal.setOn },
    ),
  });

  const productWeeks = ({ zone, today, sittings, goals }) => {
    vi.stubEnv('TZ', zone);
    const sessions = sittings.map(sitting => ({
      localDate: dateIn(sitting.zone, new Date(sitting.time).toISOString()),
      minutes: sitting.tenths / 10,
    }));
    return weeksOf(goals, dayTotalsOf(sessions), dateOf(today));
  };

  test('streaks match a plain count of numbered weeks', () => {
    const calendars = Object.fromEntries(
      ZONES.map(timeZone => [
        timeZone,
        new Intl.DateTimeFormat('sv', { timeZone }),
      ]),
    );
    fc.assert(
      fc.property(histories, history => {
        const [{ weekStartsOn }] = history.goals;
        const goals = history.goals
          .map(goal => ({ ...goal, weekStartsOn }))
          .toSorted((a, b) => b.setOn.localeCompare(a.setOn));
        // Day 0 was a Thursday.
        const weekOf = date =>
          Math.floor(
            (Date.parse(date) / DAY + (weekStartsOn === 'mon' ? 3 : 4)) / 7,
          );
        let marks = '';
        for (
          let week = weekOf(goals.at(-1).setOn);
          week <= weekOf(dateOf(history.today));
          week++
        ) {
          const { metric, target } = goals.find(
            goal => weekOf(goal.setOn) <= week,
          );
          const tenths = history.sittings
            .filter(
              ({ zone, time }) => weekOf(calendars[zone].format(time)) === week,
            )
            .reduce(
              (sum, sitting) =>
                sum + (metric === 'minutes' ? sitting.tenths : 10),
              0,
            );
          marks += tenths >= target * 10 ? 'x' : ' ';
        }
        const runs = marks
          .replace(/ $/, '')
          .split(' ')
          .map(run => run.length);

        expect(streaksOf(productWeeks({ ...history, goals }))).toEqual({
          current: runs.at(-1),
          longest: Math.max(...runs),
        });
      }),
      SEEDED,
    );
  });

  test('however the first day changes, each day is in one week and no finished week moves', () => {
    fc.assert(
      fc.property(histories, history => {
        const goals = history.goals.toSorted((a, b) =>
          a.setOn.localeCompare(b.setOn),
        );
        const weeks = productWeeks(history);
        for (
          let day = Date.parse(goals[0].setOn) / DAY;
          day <= history.today;
          day++
        ) {
          const date = dateOf(day);
          expect(
            weeks.filter(({ start, end }) => start <= date && date < end),
          ).toHaveLength(1);
        }

        const finished = list =>
          list.filter(week => week.goal && week.end <= goals.at(-1).setOn);
        expect(finished(weeks)).toEqual(
          finished(productWeeks({ ...history, goals: goals.slice(0, -1) })),
        );
        expect(weeks.length).toBeGreaterThanOrEqual(8);
      }),
      SEEDED,
    );
  });
});
