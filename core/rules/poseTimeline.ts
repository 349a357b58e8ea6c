import type { PoseCue } from '../model/catalog';

/** Leaves the user time to reach the phone before the segment starts. */
const SKIP_LEAD_TIME_SEC = 15;
/** A seek to `endSec` may stop slightly before it. */
const SEEK_TOLERANCE_SEC = 1;

/** Returns -1 before the first cue. */
export const findPoseIndex = (
  timeline: PoseCue[],
  positionSec: number,
): number => timeline.filter(cue => cue.startSec <= positionSec).length - 1;

/** Consecutive avoided poses. `poseId` is the first of them. */
interface AvoidedSegment extends PoseCue {
  endSec: number;
}

export const findAvoidedSegments = (
  timeline: PoseCue[],
  avoidedPoseIds: ReadonlySet<string>,
  durationSec: number,
): AvoidedSegment[] => {
  const isAvoided = (cue?: PoseCue): boolean =>
    cue !== undefined && avoidedPoseIds.has(cue.poseId);
  return timeline.flatMap((cue, index) => {
    if (!isAvoided(cue) || isAvoided(timeline[index - 1])) {
      return [];
    }
    const nextAllowedCue = timeline.slice(index).find(next => !isAvoided(next));
    return { ...cue, endSec: nextAllowedCue?.startSec ?? durationSec };
  });
};

/** Returns the segment that contains `positionSec` or starts shortly after it. */
export const findSkippableSegment = (
  segments: AvoidedSegment[],
  positionSec: number,
): AvoidedSegment | undefined =>
  segments.find(
    ({ startSec, endSec }) =>
      positionSec >= startSec - SKIP_LEAD_TIME_SEC &&
      positionSec < endSec - SEEK_TOLERANCE_SEC,
  );
