import type {
  MediaStatus,
  PlaybackState,
  PlayerEvent,
} from '../model/playback';
import { percentOf } from './playback';

/** A busy JS thread receives status events in bursts, so a step may exceed the elapsed time. */
const STEP_TOLERANCE_SEC = 1;

export const createPlaybackState = (
  initial: Pick<PlaybackState, 'positionSec' | 'durationSec' | 'sleepTimer'>,
): PlaybackState => ({
  ...initial,
  secondsPlayed: 0,
  playing: false,
  buffering: true,
  pauseRequested: false,
  ended: false,
  sleepTimerExpired: false,
  positionUpdatedAtMs: 0,
});

/** True while the media plays, or will play as soon as it has buffered. */
export const isActive = (state: PlaybackState): boolean =>
  !state.pauseRequested && (state.playing || state.buffering);

/** `durationSec` is rounded, so only the `ended` event reliably means 100. */
export const getPercentPlayed = (state: PlaybackState): number =>
  state.ended ? 100 : percentOf(state.positionSec, state.durationSec);

/** Lock-screen seeks emit no event. They appear as a step longer than the elapsed time, which counts as 0. */
const measurePlayedStepSec = (
  state: PlaybackState,
  positionSec: number,
  nowMs: number,
): number => {
  const stepSec = positionSec - state.positionSec;
  const elapsedSec = (nowMs - state.positionUpdatedAtMs) / 1000;
  const isSeek = stepSec < 0 || stepSec > elapsedSec + STEP_TOLERANCE_SEC;
  return state.playing && !isSeek ? stepSec : 0;
};

const applyMediaStatus = (
  state: PlaybackState,
  status: MediaStatus,
  nowMs: number,
): PlaybackState => {
  const {
    positionSec = state.positionSec,
    playing = state.playing,
    buffering = state.buffering,
  } = status;
  // The lock screen and the end of a call resume playback with no `play` event.
  const hasResumed = playing && !state.playing;
  if (state.ended && !hasResumed) {
    return state;
  }
  return {
    ...state,
    positionSec,
    playing,
    buffering,
    secondsPlayed:
      state.secondsPlayed + measurePlayedStepSec(state, positionSec, nowMs),
    pauseRequested: state.pauseRequested && !hasResumed,
    sleepTimerExpired: state.sleepTimerExpired && !hasResumed,
    ended: false,
    positionUpdatedAtMs:
      hasResumed || status.positionSec !== undefined
        ? nowMs
        : state.positionUpdatedAtMs,
  };
};

/** The reducer for both video and audio. `nowMs` is a monotonic timestamp. */
export const applyPlayerEvent = (
  state: PlaybackState,
  event: PlayerEvent,
  nowMs: number,
): PlaybackState => {
  switch (event.type) {
    case 'status':
      return applyMediaStatus(state, event, nowMs);
    case 'loading':
      return { ...state, playing: false, buffering: true };
    case 'durationChanged':
      return { ...state, durationSec: event.durationSec };
    case 'ended':
      return { ...state, playing: false, buffering: false, ended: true };
    case 'failed':
      return { ...state, playing: false, buffering: isActive(state) };
    case 'play':
      return { ...state, pauseRequested: false, sleepTimerExpired: false };
    case 'pause':
      return { ...state, pauseRequested: true };
    case 'seek':
      return {
        ...state,
        positionSec: event.positionSec,
        ended: false,
        positionUpdatedAtMs: nowMs,
      };
    case 'sleepTimerSet':
      return {
        ...state,
        sleepTimer: event.option && {
          option: event.option,
          startedAtPlayedSec: state.secondsPlayed,
        },
      };
    case 'sleepTimerExpired':
      return {
        ...state,
        pauseRequested: true,
        sleepTimer: null,
        sleepTimerExpired: true,
      };
  }
};
