import { addSeconds, formatISO, set, subDays } from 'date-fns';
import { maxBy } from 'lodash-es';
import type { Context } from '../../../backend/src/context';
import type { SyncPractice } from '../../../backend/src/practice/sync';
import { seeded } from '../random';
import type { Persona, Sitting } from './personas';

export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const allSittings = ({ sittings, courses }: Persona): Sitting[] => [
  ...sittings,
  ...courses.flatMap(course => course.sittings),
];

/** What the persona's phone would have synced. */
export const practiceRecordsOf = (
  { catalog, now }: Context,
  persona: Persona,
): Parameters<SyncPractice>[1] => {
  const random = seeded(persona.email);
  const sittings = allSittings(persona).map(sitting => {
    const start = set(subDays(now(), sitting.daysAgo), {
      hours: random.pick([7, 8, 18, 20]),
      minutes: random.integer(0, 59),
    });
    const seconds =
      (catalog.card(sitting.contentId)!.durationSec * sitting.percent) / 100;
    return {
      ...sitting,
      seconds,
      startedAt: start.toISOString(),
      updatedAt: addSeconds(start, seconds).toISOString(),
    };
  });
  const first = maxBy(sittings, 'daysAgo')!;

  return {
    progress: sittings.map(({ contentId, seconds, percent, updatedAt }) => ({
      contentId,
      positionSec: seconds,
      percent,
      updatedAt,
    })),
    sessions: sittings.map(
      ({ contentId, seconds, startedAt, updatedAt }, index) => ({
        id: `sample-${index}`,
        contentId,
        startedAt,
        timeZone: TIME_ZONE,
        secondsPlayed: seconds,
        updatedAt,
      }),
    ),
    saves: persona.savedIds.map((contentId, index) => ({
      contentId,
      saved: true,
      updatedAt: subDays(now(), index * 5).toISOString(),
    })),
    goals: [
      {
        metric: 'sessions',
        target: persona.sessionsAWeek,
        weekStartsOn: 'mon',
        setOn: formatISO(first.startedAt, { representation: 'date' }),
        updatedAt: first.startedAt,
      },
    ],
  };
};
