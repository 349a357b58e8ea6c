import { createPlaybackState } from '@remanso/core/rules/playbackState';
import {
  findAvoidedSegments,
  findSkippableSegment,
} from '@remanso/core/rules/poseTimeline';
import { supportsSleepTimer } from '@remanso/core/rules/sleepTimer';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, test, vi } from 'vitest';
import {
  extendSession,
  getSessionTotals,
} from '../../src/services/player/activeSession';
import {
  getCaptionText,
  parseCues,
} from '../../src/services/player/captionCues';
import { createPlaybackController } from '../../src/services/player/playbackController';

const HOUR_MS = 3_600_000;

const createClock = () => {
  const clock = {
    timeMs: Date.parse('2027-01-04T08:00:00Z'),
    monotonicMs: 0,
    now: () => clock.timeMs,
    elapsed: () => clock.monotonicMs,
    timeZone: () => 'Europe/Madrid',
    advance(ms) {
      clock.timeMs += ms;
      clock.monotonicMs += ms;
    },
  };
  return clock;
};

const startPlayback = () => {
  const clock = createClock();
  const controller = createPlaybackController(
    clock,
    createPlaybackState({
      positionSec: 0,
      durationSec: 3600,
      sleepTimer: null,
    }),
  );
  const media = {
    play: vi.fn(),
    pause: vi.fn(),
    seekTo: vi.fn(),
    setVolume: vi.fn(),
  };
  const dispatchStatus = status =>
    controller.dispatch({ type: 'status', ...status });
  const movePosition = seconds =>
    dispatchStatus({
      positionSec: controller.getState().positionSec + seconds,
    });
  const actions = {
    play(seconds) {
      clock.advance(seconds * 1000);
      movePosition(seconds);
    },
    seekTo: controller.seekTo,
    seekFromLockScreen: movePosition,
    interrupt(seconds) {
      dispatchStatus({ playing: false });
      clock.advance(seconds * 1000);
      dispatchStatus({ playing: true });
    },
    buffer(seconds) {
      dispatchStatus({ buffering: true });
      clock.advance(seconds * 1000);
      dispatchStatus({ buffering: false });
      movePosition(0);
    },
  };
  controller.attachMedia(media);
  dispatchStatus({ playing: true, buffering: false });
  return { controller, media, actions, dispatchStatus };
};

describe('seconds played', () => {
  test('30 s, a seek to 40:00 and 90 s total 2 minutes', () => {
    const { controller, actions } = startPlayback();
    actions.play(30);
    actions.seekTo(2400);
    actions.play(90);

    expect(controller.getState().secondsPlayed).toBe(120);
  });

  test('equal the playing time for any sequence of seeks, interruptions and buffering', () => {
    const step = fc.record({
      action: fc.constantFrom(...Object.keys(startPlayback().actions)),
      seconds: fc.integer({ min: 2, max: 120 }),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25 }), steps => {
        const { controller, actions } = startPlayback();
        steps.forEach(({ action, seconds }) => actions[action](seconds));

        const playSteps = steps.filter(({ action }) => action === 'play');
        expect(controller.getState().secondsPlayed).toBe(
          sumBy(playSteps, 'seconds'),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('sleep timer', () => {
  const startWithTimer = () => {
    const playback = startPlayback();
    playback.controller.dispatch({ type: 'sleepTimerSet', option: 5 });
    return playback;
  };

  test('fades the volume over its last 20 seconds', () => {
    const { media, actions } = startWithTimer();
    [280, 10, 5, 5].forEach(actions.play);

    expect(media.setVolume.mock.calls.flat()).toEqual([0.5, 0.25, 0]);
  });

  test('stays silent when a stale playing status arrives after expiry', () => {
    const { media, actions, dispatchStatus } = startWithTimer();
    actions.play(300);
    dispatchStatus({ playing: true });

    expect(media.setVolume).toHaveBeenLastCalledWith(0);
  });

  test('restores the volume when the lock screen resumes playback', () => {
    const { media, actions } = startWithTimer();
    actions.play(300);
    actions.interrupt(60);

    expect(media.setVolume).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['audio', [], [], true],
    ['video', ['yoga-nidra'], [], true],
    ['video', [], ['sleep'], true],
    ['video', ['vinyasa'], ['strength'], false],
  ])(
    'for %s with styles %j and benefits %j is supported: %s',
    (kind, styles, benefits, expected) => {
      expect(supportsSleepTimer({ styles, benefits }, kind)).toBe(expected);
    },
  );
});

describe('session', () => {
  test('timestamps use the backend offset and ignore a device clock change', () => {
    const clock = createClock();
    const session = extendSession(undefined, 1, clock, 5000);
    clock.advance(60_000);
    clock.timeMs -= HOUR_MS;

    expect(getSessionTotals(extendSession(session, 60, clock, 0))).toEqual({
      id: session.id,
      timeZone: 'Europe/Madrid',
      secondsPlayed: 61,
      startedAt: '2027-01-04T08:00:04.000Z',
      updatedAt: '2027-01-04T08:01:05.000Z',
    });
  });

  test('playing after an overnight pause starts a new session', () => {
    const clock = createClock();
    const session = extendSession(undefined, 600, clock, 0);
    clock.advance(8 * HOUR_MS);

    expect(extendSession(session, 1, clock, 0).id).not.toBe(session.id);
  });
});

describe('avoided segments', () => {
  const timeline = ['a', 'b', 'c', 'a', 'b'].map((poseId, index) => ({
    poseId,
    startSec: index * 100,
  }));
  const segments = findAvoidedSegments(timeline, new Set(['b', 'c']), 500);

  test('merge consecutive avoided poses', () => {
    expect(segments).toEqual([
      { poseId: 'b', startSec: 100, endSec: 300 },
      { poseId: 'b', startSec: 400, endSec: 500 },
    ]);
  });

  test.each([
    [84, undefined],
    [85, 300],
    [250, 300],
    [299.9, undefined],
  ])('at %d s the skip target is %s', (positionSec, expectedEndSec) => {
    expect(findSkippableSegment(segments, positionSec)?.endSec).toBe(
      expectedEndSec,
    );
  });
});

describe('captions', () => {
  const cues = parseCues(
    [
      'WEBVTT',
      '00:00:01.000 --> 00:00:04.000\n<i>In</i> &amp; out',
      '00:00:03.000 --> 01:00:00.000\nRest',
    ].join('\n\n'),
  );

  test.each([
    [0, ''],
    [1, 'In & out'],
    [3, 'In & out\nRest'],
    [3600, ''],
  ])('at %d s the text is %j', (positionSec, expected) => {
    expect(getCaptionText(cues, positionSec)).toBe(expected);
  });
});
