import {
  RECORD_KEYS,
  type PracticeRecords,
  type RecordKind,
} from '../model/practice';

const lastWritten = <T extends { updatedAt: string }>(known: T, next: T): T =>
  next.updatedAt >= known.updatedAt ? next : known;

const MERGES: {
  [Kind in RecordKind]: (
    known: PracticeRecords[Kind],
    next: PracticeRecords[Kind],
  ) => PracticeRecords[Kind];
} = {
  progress: (known, next) => ({
    ...lastWritten(known, next),
    completedAt:
      [known.completedAt, next.completedAt].filter(Boolean).sort()[0] ?? null,
  }),
  sessions: (known, next) => ({
    ...known,
    secondsPlayed: Math.max(known.secondsPlayed, next.secondsPlayed),
    minutes: Math.max(known.minutes, next.minutes),
    deleted: known.deleted || next.deleted,
    updatedAt: lastWritten(known, next).updatedAt,
  }),
  saves: lastWritten,
  goals: lastWritten,
};

/** Settles two versions of one record. */
export const mergeRecords = <Kind extends RecordKind>(
  kind: Kind,
  known: PracticeRecords[Kind] | undefined,
  next: PracticeRecords[Kind],
): PracticeRecords[Kind] => (known ? MERGES[kind](known, next) : next);

export const keyOf = <Kind extends RecordKind>(
  kind: Kind,
  record: PracticeRecords[Kind],
): string => Reflect.get(record, RECORD_KEYS[kind]) as string;

export const byKind = <T>(
  make: (kind: RecordKind) => T,
): Record<RecordKind, T> => ({
  progress: make('progress'),
  sessions: make('sessions'),
  saves: make('saves'),
  goals: make('goals'),
});
