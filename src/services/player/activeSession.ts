import { nanoid } from '@reduxjs/toolkit';
import type { PracticeSession } from '@remanso/core/model/practice';
import type { Clock } from '../../types/device';

/** Playback after a longer pause, such as overnight, starts a new session. */
const MAX_PAUSE_MS = 4 * 60 * 60 * 1000;

type SessionTotals = Pick<
  PracticeSession,
  'id' | 'startedAt' | 'timeZone' | 'secondsPlayed' | 'updatedAt'
>;

export interface ActiveSession {
  id: string;
  timeZone: string;
  /** Backend time. */
  startedAtMs: number;
  monotonicStartMs: number;
  monotonicEndMs: number;
  /** Device time, because the monotonic clock stops while the device sleeps. */
  lastPlayedAtMs: number;
  secondsPlayed: number;
}

const startSession = (
  playedMs: number,
  clock: Clock,
  clockOffsetMs: number,
): ActiveSession => ({
  id: nanoid(),
  timeZone: clock.timeZone(),
  startedAtMs: clock.now() + clockOffsetMs - playedMs,
  monotonicStartMs: clock.elapsed() - playedMs,
  monotonicEndMs: clock.elapsed(),
  lastPlayedAtMs: clock.now(),
  secondsPlayed: 0,
});

/** Adds `playedSec`, which ended just now, to `previous` or to a new session. */
export const extendSession = (
  previous: ActiveSession | undefined,
  playedSec: number,
  clock: Clock,
  clockOffsetMs: number,
): ActiveSession => {
  const session =
    previous && clock.now() - previous.lastPlayedAtMs < MAX_PAUSE_MS
      ? previous
      : startSession(playedSec * 1000, clock, clockOffsetMs);
  return {
    ...session,
    monotonicEndMs: clock.elapsed(),
    lastPlayedAtMs: clock.now(),
    secondsPlayed: session.secondsPlayed + playedSec,
  };
};

export const getSessionTotals = (session: ActiveSession): SessionTotals => {
  const { id, timeZone, secondsPlayed, startedAtMs } = session;
  const spanMs = session.monotonicEndMs - session.monotonicStartMs;
  return {
    id,
    timeZone,
    secondsPlayed,
    startedAt: new Date(startedAtMs).toISOString(),
    updatedAt: new Date(startedAtMs + spanMs).toISOString(),
  };
};
