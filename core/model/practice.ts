import type { ErrorBody } from '../errors/codes';
import type { Benefit, ContentCard } from './catalog';
import type { DayTotals, LocalDate, WeeklyGoal } from './goals';

export const CONTINUE_ROWS = ['practicing', 'learning'] as const;
export type ContinueRow = (typeof CONTINUE_ROWS)[number];

export interface PlaybackProgress {
  contentId: string;
  /** The row of Home that shows the item while it is unfinished. */
  row: ContinueRow;
  positionSec: number;
  percent: number;
  completedAt: string | null;
  updatedAt: string;
}

export interface PracticeSession {
  id: string;
  contentId: string;
  startedAt: string;
  timeZone: string;
  localDate: LocalDate;
  secondsPlayed: number;
  minutes: number;
  benefits: Benefit[];
  deleted: boolean;
  updatedAt: string;
}

export interface SavedItem {
  contentId: string;
  saved: boolean;
  updatedAt: string;
}

/** The four kinds of record that a phone queues and syncs. */
export interface PracticeRecords {
  progress: PlaybackProgress;
  sessions: PracticeSession;
  saves: SavedItem;
  goals: WeeklyGoal;
}
export type RecordKind = keyof PracticeRecords;
export type RecordLists = { [Kind in RecordKind]: PracticeRecords[Kind][] };

/** The field that tells an account's records of a kind apart. */
export const RECORD_KEYS = {
  progress: 'contentId',
  sessions: 'id',
  saves: 'contentId',
  goals: 'setOn',
} as const;
export const RECORD_KINDS = Object.keys(RECORD_KEYS) as RecordKind[];

/** An accepted record is settled: it is stored, or a later one already was. */
export type RecordResult =
  { status: 'accepted' } | ({ status: 'refused' } & ErrorBody);

/** Each list answers the list of that name, record by record. */
export interface SyncReply extends Record<RecordKind, RecordResult[]> {
  /** How many syncs the account has had, this one included. */
  revision: number;
  now: string;
}

export interface PracticeChanges extends RecordLists {
  /** It starts the phone's copy afresh, where others add to it. */
  fresh: boolean;
  cursor: number;
  more: boolean;
  /** Earlier days come only as totals. */
  sessionsFrom: LocalDate;
  days: DayTotals;
  /** For the Continue rows. */
  cards: ContentCard[];
  now: string;
}

export interface SessionPage {
  items: PracticeSession[];
  /** The `before` of the next page. */
  next: LocalDate | null;
}
