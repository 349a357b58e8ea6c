import type { PoseCue, Recording } from './catalog';
import type { Language } from './language';

export interface CaptionTrack {
  language: Language;
  url: string;
}

/** One recording of an item, with the signed addresses that play it. */
export interface Stream extends Recording {
  url: string;
  expiresAt: string;
  captions: CaptionTrack[];
  timeline: PoseCue[];
}

/** Minutes, or the end of the current item. */
export const SLEEP_TIMER_OPTIONS = [5, 10, 15, 30, 45, 60, 'end'] as const;
export type SleepTimerOption = (typeof SLEEP_TIMER_OPTIONS)[number];

/** Counts seconds played, so it needs no JS timer and does not run during a pause. */
export interface SleepTimer {
  option: SleepTimerOption;
  startedAtPlayedSec: number;
}

/** A status report from a media library. An omitted field is unchanged. */
export interface MediaStatus {
  positionSec?: number;
  playing?: boolean;
  buffering?: boolean;
}

export type PlayerEvent =
  | ({ type: 'status' } & MediaStatus)
  | { type: 'loading' | 'play' | 'pause' | 'ended' | 'sleepTimerExpired' }
  | { type: 'durationChanged'; durationSec: number }
  | { type: 'failed'; reason: string }
  | { type: 'seek'; positionSec: number }
  | { type: 'sleepTimerSet'; option: SleepTimerOption | null };

export interface PlaybackState extends Required<MediaStatus> {
  durationSec: number;
  /** Excludes seeks, pauses and buffering. */
  secondsPlayed: number;
  /** Set by the app's own pause. A call or the lock screen only clears `playing`. */
  pauseRequested: boolean;
  ended: boolean;
  sleepTimer: SleepTimer | null;
  /** True from the sleep timer's expiry until playback resumes. */
  sleepTimerExpired: boolean;
  /** The monotonic timestamp of `positionSec`. */
  positionUpdatedAtMs: number;
}
