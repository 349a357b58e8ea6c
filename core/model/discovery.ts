import type { Benefit, ContentCard, Level } from './catalog';

export const FIT_MINUTES = { min: 3, max: 120 };

/** The parts of a session, in the order in which they are played. */
export const FIT_ROLES = ['breath', 'practice', 'closing'] as const;
export type FitRole = (typeof FIT_ROLES)[number];

/** The parameters of `GET /fit`. Lists travel separated by commas. */
export interface FitQuery {
  minutes: number;
  benefit: Benefit;
  /** The one part to choose again, beside those in `keep`. */
  swap?: FitRole;
  keep?: string[];
  /** Items that were already turned down. */
  skip?: string[];
}

export interface FitPart {
  role: FitRole;
  card: ContentCard;
  /** The length of the recording that this account will be given. */
  durationSec: number;
}

/** It has no parts when nothing adds up to the time. */
export interface FitPlan {
  parts: FitPart[];
  totalSec: number;
}

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export type Reason =
  | { kind: 'time'; time: TimeOfDay }
  | { kind: 'interest'; benefit: Benefit }
  | { kind: 'teacher'; teacherName: string }
  | { kind: 'style'; style: string }
  | { kind: 'level'; level: Level };

/** An entry of `GET /for-you`. */
export interface Recommendation {
  card: ContentCard;
  reason: Reason;
}

export interface DailyMantra {
  /** Null while the catalog has no mantra. */
  card: ContentCard | null;
}
