import type { ContentCard, RecordingKind } from '../model/catalog';
import type { PlaybackState, SleepTimer } from '../model/playback';

const FADE_OUT_SEC = 20;

export const supportsSleepTimer = (
  { styles, benefits }: ContentCard,
  kind: RecordingKind,
): boolean =>
  kind === 'audio' ||
  styles.includes('yoga-nidra') ||
  benefits.includes('sleep');

/** Returns Infinity when no timer is set. */
export const getSleepTimerRemainingSec = (state: PlaybackState): number => {
  if (!state.sleepTimer) {
    return Infinity;
  }
  const { option, startedAtPlayedSec } = state.sleepTimer;
  return option === 'end'
    ? state.durationSec - state.positionSec
    : option * 60 - (state.secondsPlayed - startedAtPlayedSec);
};

/** From 0 to 1. */
export const getFadeOutVolume = (state: PlaybackState): number =>
  state.sleepTimerExpired
    ? 0
    : Math.min(1, getSleepTimerRemainingSec(state) / FADE_OUT_SEC);

/** Also true when the item ends during the fade-out, so that the next item never starts. */
export const isSleepTimerDue = (state: PlaybackState): boolean =>
  getSleepTimerRemainingSec(state) <= (state.ended ? FADE_OUT_SEC : 0);

/** Rebases the timer for the next item, whose `secondsPlayed` starts at 0. */
export const rebaseSleepTimer = ({
  sleepTimer,
  secondsPlayed,
}: PlaybackState): SleepTimer | null =>
  sleepTimer && {
    ...sleepTimer,
    startedAtPlayedSec: sleepTimer.startedAtPlayedSec - secondsPlayed,
  };
