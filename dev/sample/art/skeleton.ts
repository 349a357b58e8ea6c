import type { Limb, Pose } from './poses';
import { mix, step, type Point } from './shapes';

export interface Chain {
  root: Point;
  middle: Point;
  end: Point;
  angles: Limb;
}

/** A pose's joints in centimetres from the hip, with y upward. */
export interface Skeleton {
  waist: Point;
  chest: Point;
  shoulders: Point;
  head: Point;
  arms: readonly [near: Chain, far: Chain];
  legs: readonly [near: Chain, far: Chain];
}

export const HIP: Point = [0, 0];
export const HAND_LENGTH = 14;

const chain = (
  root: Point,
  angles: Limb,
  upper: number,
  lower: number,
): Chain => {
  const middle = step(root, angles[0], upper);
  return { root, middle, end: step(middle, angles[1], lower), angles };
};

export const skeletonOf = ({
  spine,
  arms,
  legs,
  bodyTurn,
  thighScale,
}: Pose): Skeleton => {
  const waist = step(HIP, spine[0], 17);
  const chest = step(waist, spine[1], 18);
  const shoulders = step(chest, spine[2], 14);
  const arm = (angles: Limb, side: number): Chain =>
    chain(step(shoulders, spine[2] + side, 14.5 * bodyTurn), angles, 29, 26);
  const leg = (angles: Limb, side: number): Chain =>
    chain(
      step(HIP, spine[0] + side, 7.5 * bodyTurn),
      angles,
      43 * thighScale,
      42,
    );
  return {
    waist,
    chest,
    shoulders,
    head: step(shoulders, spine[3], 22),
    arms: [arm(arms[0], -90), arm(arms[1], 90)],
    legs: [leg(legs[0], -90), leg(legs[1], 90)],
  };
};

/** The box around the figure, flesh included. */
export const boundsOf = (
  pose: Pose,
): Record<'left' | 'right' | 'bottom' | 'top', number> => {
  const { shoulders, head, arms, legs } = skeletonOf(pose);
  const joints = [
    { at: HIP, radius: 10 },
    { at: shoulders, radius: 7 },
    { at: head, radius: 9.5 },
    ...arms.flatMap(({ middle, end, angles }) => [
      { at: middle, radius: 3 },
      { at: step(end, angles[2], HAND_LENGTH), radius: 1.5 },
    ]),
    ...legs.flatMap(({ middle, end, angles }) => [
      { at: middle, radius: 5 },
      { at: end, radius: 4 },
      { at: step(end, angles[2], 15), radius: 0 },
    ]),
  ];
  return {
    left: Math.min(...joints.map(({ at, radius }) => at[0] - radius)),
    right: Math.max(...joints.map(({ at, radius }) => at[0] + radius)),
    bottom: Math.min(...joints.map(({ at, radius }) => at[1] - radius)),
    top: Math.max(...joints.map(({ at, radius }) => at[1] + radius)),
  };
};

/** The shortest turn from one direction to another, between -180 and 180. */
export const turnBetween = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

/** The pose part of the way from one to another. */
export const blend = (from: Pose, to: Pose, share: number): Pose => {
  // Each bone turns against the one before it, so that no joint bends backward.
  const swing = <T extends readonly number[]>(start: T, end: T): T => {
    let turn = 0;
    return start.map((angle, bone) => {
      turn += turnBetween(angle + turn, end[bone]!);
      return angle + turn * share;
    }) as readonly number[] as T;
  };
  return {
    spine: swing(from.spine, to.spine),
    arms: [swing(from.arms[0], to.arms[0]), swing(from.arms[1], to.arms[1])],
    legs: [swing(from.legs[0], to.legs[0]), swing(from.legs[1], to.legs[1])],
    bodyTurn: mix(from.bodyTurn, to.bodyTurn, share),
    headTurn: mix(from.headTurn, to.headTurn, share),
    thighScale: mix(from.thighScale, to.thighScale, share),
  };
};
