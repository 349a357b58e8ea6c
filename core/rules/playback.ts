import type { ContentCard } from '../model/catalog';
import { isLocked } from './access';

export const isPlayable = (card: ContentCard, member: boolean): boolean =>
  card.recordings.length > 0 && !card.withdrawn && !isLocked(card, member);

export const COMPLETE_PERCENT = 95;

export const isComplete = (percent: number): boolean =>
  percent >= COMPLETE_PERCENT;

/** From 0 to 100, to one decimal, and never rounded up into completion. */
export const percentOf = (positionSec: number, durationSec: number): number =>
  Math.min(100, Math.floor((positionSec * 1000) / durationSec) / 10);

/** The seconds that must really be played for a sitting to count as a session. */
export const sessionThresholdSec = (durationSec: number): number =>
  Math.min(60, durationSec / 2);

export const minutesOf = (secondsPlayed: number): number =>
  Math.round(secondsPlayed / 6) / 10;

/** Where Play starts: a finished item starts over. */
export const resumeAt = (progress?: {
  positionSec: number;
  percent: number;
}): number =>
  progress && !isComplete(progress.percent) ? progress.positionSec : 0;

/** A signed URL outlasts its recording by half an hour, for pauses. */
export const urlLifeSec = (durationSec: number): number =>
  durationSec + 30 * 60;

/** Such as 8:04, or 1:08:04. */
export const clockTime = (seconds: number): string =>
  new Date(Math.max(0, Math.floor(seconds)) * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
