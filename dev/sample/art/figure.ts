import { HAIR, type Palette } from './palettes';
import type { Pose } from './poses';
import {
  curveThrough,
  disc,
  group,
  mix,
  oval,
  shaded,
  shape,
  step,
  type Point,
} from './shapes';
import {
  boundsOf,
  HAND_LENGTH,
  HIP,
  skeletonOf,
  turnBetween,
  type Chain,
  type Skeleton,
} from './skeleton';

/** A cut across the body: its centre, the bone's direction, and the flesh on each side. */
type Section = readonly [
  centre: Point,
  direction: number,
  front: number,
  back: number,
];

const flesh = (sections: Section[], fill: string): string => {
  const front = sections.map(([centre, direction, width]) =>
    step(centre, direction - 90, width),
  );
  const back = sections.map(([centre, direction, , width]) =>
    step(centre, direction + 90, width),
  );
  return shape(
    `M${curveThrough(front)}L${curveThrough(back.reverse())}Z`,
    fill,
  );
};

/** A bone with round ends, whose thickness passes through `radii`. */
const taper = (
  from: Point,
  to: Point,
  direction: number,
  radii: number[],
  fill: string,
): string => {
  const sections = radii.map((radius, index): Section => {
    const share = index / (radii.length - 1);
    return [
      [mix(from[0], to[0], share), mix(from[1], to[1], share)],
      direction,
      radius,
      radius,
    ];
  });
  return (
    disc(from, radii[0]!, fill) +
    flesh(sections, fill) +
    disc(to, radii.at(-1)!, fill)
  );
};

const arm = ({ root, middle, end, angles }: Chain, skin: string): string =>
  taper(root, middle, angles[0], [5, 4.7, 4, 3.3], skin) +
  taper(middle, end, angles[1], [3.3, 3.5, 2.7, 2.1], skin) +
  taper(
    end,
    step(end, angles[2], HAND_LENGTH),
    angles[2],
    [2.1, 2.7, 2.1, 1],
    skin,
  );

const FOOT = 'M-3 2C-4-1-6-5-2-5H16C19-5 18-3 15-2.4C10-1.4 6 1 2 3.2Z';

const leg = (
  { root, middle, end, angles }: Chain,
  bodyTurn: number,
  skin: string,
  cloth: string,
): string => {
  const sole = turnBetween(angles[1], angles[2]) < -25 ? -1 : 1;
  return (
    group(
      `translate(${end}) rotate(${angles[2]}) scale(${mix(1, 0.8, bodyTurn)} ${sole})`,
      shape(FOOT, skin),
    ) +
    taper(step(end, angles[1], -8), end, angles[1], [3, 2.9], skin) +
    taper(
      root,
      middle,
      angles[0],
      [mix(10.6, 9, bodyTurn), 8.9, 7.1, 5.2],
      cloth,
    ) +
    taper(
      middle,
      step(end, angles[1], -8),
      angles[1],
      [5.2, 5.6, 4.5, 3.2],
      cloth,
    )
  );
};

const torso = (
  { spine, bodyTurn }: Pose,
  { waist, chest, shoulders, head }: Skeleton,
  { skin, ink, accent }: Palette,
): string => {
  const section = (
    centre: Point,
    direction: number,
    front: number,
    back: number,
    across: number,
  ): Section => [
    centre,
    direction,
    mix(front, across, bodyTurn),
    mix(back, across, bodyTurn),
  ];
  const hips = section(HIP, spine[0], 10, 11.2, 16.2);
  const belly = section(step(HIP, spine[0], 8), spine[0], 9, 9.8, 14);
  const belt = section(waist, mix(spine[0], spine[1], 0.5), 8, 7.6, 11);
  const ribs = section(step(waist, spine[1], 8), spine[1], 8.6, 7.8, 11.4);
  const bust = section(chest, mix(spine[1], spine[2], 0.5), 11.4, 8.4, 13.4);
  const collar = section(shoulders, spine[2], 6.4, 7, 13);
  const yoke = section(step(shoulders, spine[2], 4.6), spine[2], 4.2, 5, 13.5);
  const nape = section(step(shoulders, spine[3], 7.5), spine[3], 3.4, 3.6, 3.6);
  return [
    taper(shoulders, head, spine[3], [5.6, 3.6, 3.5, 4], skin),
    flesh([collar, yoke], skin),
    flesh(
      [[step(yoke[0], spine[2], -0.4), yoke[1], yoke[2], yoke[3]], nape],
      skin,
    ),
    group(`rotate(${spine[0]})`, oval(HIP, 10.6, hips[3], ink)),
    flesh([hips, belly, belt], ink),
    disc(waist, 7.4, ink),
    flesh([belt, ribs, bust, collar], accent),
    group(
      `translate(${shoulders}) rotate(${spine[2]})`,
      oval([0.6, 0], mix(2, 6, bodyTurn), mix(6, 9, bodyTurn), skin),
    ),
  ].join('');
};

const FACE_IN_PROFILE =
  'M-7 4C-6 12 7 12 8 3L8.2 1L10-2.6L8.2-3.6C8.2-7 7.6-10.4 4.6-10.2C-1-9.6-8-5-7 4Z';
const HAIR_IN_PROFILE =
  'M8.2 5C7 13-8 14-9.8 3C-10.2-2-7.6-6-4.6-7C-3.6-3-1.4-1 .6-.4C2 3 5 4.8 8.2 5Z';
const HAIR_FROM_FRONT =
  'M0 7C-3 4-6.6 3-8-2C-11 7-6 12 0 12C6 12 11 7 8-2C6.6 3 3 4 0 7Z';

const face = ({ spine, headTurn }: Pose, centre: Point, skin: string): string =>
  group(
    `translate(${centre}) rotate(${spine[3] - 90})`,
    disc([mix(-7.6, 0, headTurn), mix(10.6, 14, headTurn)], 4.8, HAIR),
    headTurn < 0.5
      ? shape(FACE_IN_PROFILE, skin) + shape(HAIR_IN_PROFILE, HAIR)
      : oval([0, 0], 8, 10.4, skin) + shape(HAIR_FROM_FRONT, HAIR),
  );

/** The figure, centred on x = 0 and resting on y = 0. */
export const drawFigure = (pose: Pose, palette: Palette): string => {
  const skeleton = skeletonOf(pose);
  const { left, right, bottom } = boundsOf(pose);
  const { skin, ink } = palette;
  const farLight = mix(0.82, 1, pose.bodyTurn);
  const farSkin = shaded(skin, farLight);
  const farArm = arm(skeleton.arms[1], farSkin);
  const body =
    leg(skeleton.legs[1], pose.bodyTurn, farSkin, shaded(ink, farLight)) +
    leg(skeleton.legs[0], pose.bodyTurn, skin, ink) +
    torso(pose, skeleton, palette);
  return group(
    `scale(1 -1) translate(${-(left + right) / 2} ${-bottom})`,
    pose.bodyTurn < 0.5 ? farArm + body : body + farArm,
    face(pose, skeleton.head, skin),
    arm(skeleton.arms[0], skin),
  );
};
