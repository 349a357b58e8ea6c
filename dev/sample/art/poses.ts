/** Directions of a limb's three bones in degrees: 0 is where the figure faces, 90 is up. */
export type Limb = readonly [upper: number, lower: number, tip: number];
type Pair = readonly [near: Limb, far: Limb];
type Spine = readonly [
  pelvis: number,
  waist: number,
  chest: number,
  head: number,
];

export interface Pose {
  spine: Spine;
  arms: Pair;
  legs: Pair;
  /** From 0, in profile, to 1, facing the viewer. */
  bodyTurn: number;
  headTurn: number;
  /** Under 1 where the thighs point toward the viewer. */
  thighScale: number;
}

const both = (limb: Limb): Pair => [limb, limb];

const mirrored = (limb: Limb): Pair => [
  limb,
  [180 - limb[0], 180 - limb[1], 180 - limb[2]],
];

const profile = (spine: Spine, arms: Pair, legs: Pair): Pose => ({
  spine,
  arms,
  legs,
  bodyTurn: 0,
  headTurn: 0,
  thighScale: 1,
});

const open = (spine: Spine, arms: Pair, legs: Pair): Pose => ({
  ...profile(spine, arms, legs),
  bodyTurn: 1,
});

const facing = (arm: Limb, legs: Pair, thighScale = 1): Pose => ({
  ...open([90, 90, 90, 90], mirrored(arm), legs),
  headTurn: 1,
  thighScale,
});

const PLANTED: Limb = [-90, -90, 0];
const STANDING = mirrored([-91, -91, 0]);
const LUNGING: Pair = [
  [-14, -90, 0],
  [-142, -142, 180],
];
const KNEELING = both([-90, 182, 196]);
const PRONE = both([187, 182, 196]);

/** Keyed by the vocabulary's pose ids. */
export const POSES = {
  tadasana: facing([-80, -77, -72], STANDING),
  'urdhva-hastasana': facing([70, 78, 84], STANDING),
  uttanasana: profile(
    [-25, -65, -90, -98],
    both([-60, -75, 0]),
    both([-88, -90, 0]),
  ),
  'ardha-uttanasana': profile(
    [2, -3, -4, 4],
    both([-128, -130, -115]),
    both([-87, -89, 0]),
  ),
  utkatasana: profile(
    [52, 58, 66, 82],
    both([48, 50, 52]),
    both([-32, -118, 0]),
  ),
  'virabhadrasana-1': profile(
    [88, 93, 100, 112],
    [
      [80, 85, 88],
      [72, 79, 84],
    ],
    [
      [-18, -92, 0],
      [-139.4, -139.4, 0],
    ],
  ),
  'virabhadrasana-2': open([90, 90, 90, 90], mirrored([0, 1, 0]), LUNGING),
  'virabhadrasana-3': profile([1, 3, 6, 24], both([-1, 1, 2]), [
    PLANTED,
    [178, 178, 205],
  ]),
  'viparita-virabhadrasana': open(
    [94, 110, 124, 130],
    [
      [100, 122, 140],
      [-112, -124, -140],
    ],
    LUNGING,
  ),
  trikonasana: open(
    [40, 12, 4, 10],
    [
      [-88, -88, -88],
      [90, 90, 90],
    ],
    [
      [-46, -46, 0],
      [-121.5, -121.5, 180],
    ],
  ),
  'utthita-parsvakonasana': open(
    [38, 24, 20, 22],
    [
      [-84, -84, -30],
      [38, 33, 30],
    ],
    [
      [-4, -90, 0],
      [-138, -138, 180],
    ],
  ),
  'ardha-chandrasana': open(
    [-8, -18, -18, -8],
    [
      [-86, -86, -86],
      [88, 88, 88],
    ],
    [PLANTED, [176, 176, 205]],
  ),
  vrksasana: facing(
    [72, 140, 98],
    [
      [-94, -92, 0],
      [-150, -10, -88],
    ],
  ),
  natarajasana: profile(
    [35, 55, 75, 80],
    [
      [160, 160, 170],
      [24, 26, 30],
    ],
    [[155, 72, 92], PLANTED],
  ),
  'utkata-konasana': facing([-6, 86, 90], mirrored([-22, -92, 0]), 0.9),
  anjaneyasana: profile(
    [88, 100, 112, 126],
    [
      [92, 100, 106],
      [84, 94, 102],
    ],
    [
      [14, -114, 0],
      [-140, 182, 196],
    ],
  ),
  'adho-mukha-svanasana': profile(
    [-42, -46, -47, -72],
    both([-44, -44, 0]),
    both([-124, -124, 0]),
  ),
  'urdhva-mukha-svanasana': profile(
    [38, 64, 86, 100],
    both(PLANTED),
    both([187, 186, 204]),
  ),
  phalakasana: profile(
    [17.6, 17.6, 17.6, 16],
    both(PLANTED),
    both([197.6, 197.6, -65]),
  ),
  'chaturanga-dandasana': profile(
    [6, 6, 6, 8],
    both([184, -90, 0]),
    both([185.5, 185.5, -65]),
  ),
  vasisthasana: open(
    [25, 25, 25, 25],
    [
      [-85, -88, 0],
      [92, 92, 92],
    ],
    [
      [204.5, 204.5, 222],
      [210, 210, 222],
    ],
  ),
  bhujangasana: profile([24, 54, 80, 98], both([-78, -36, 0]), PRONE),
  'salamba-bhujangasana': profile([8, 28, 55, 80], both([-88, -2, 0]), PRONE),
  dhanurasana: profile(
    [12, 48, 80, 88],
    both([154, 154, 165]),
    both([152, 74, 100]),
  ),
  ustrasana: profile(
    [112, 150, 182, 205],
    both([-103, -103, -100]),
    both([-98, 182, 196]),
  ),
  'setu-bandha-sarvangasana': profile(
    [198, 212, 226, 176],
    both([-8, -2, 0]),
    both([18, -98, 0]),
  ),
  'urdhva-dhanurasana': profile(
    [165, 200, 235, 282],
    both([-112, -100, 0]),
    both([-32, -80, 0]),
  ),
  marjaryasana: profile([48, 10, -28, -52], both(PLANTED), KNEELING),
  bitilasana: profile([-16, 10, 48, 62], both(PLANTED), KNEELING),
  balasana: profile(
    [26, -6, -34, -30],
    both([-32, -7, 0]),
    both([-26, 182, 196]),
  ),
  'eka-pada-rajakapotasana': profile(
    [70, 90, 100, 102],
    both([-72, -74, -30]),
    [
      [-10, 183, 196],
      [191, 183, 196],
    ],
  ),
  navasana: profile([130, 126, 120, 102], both([0, 1, 2]), both([46, 46, 66])),
  paschimottanasana: profile(
    [62, 36, 14, 10],
    both([-52, 6, -30]),
    both([-7, -2, 82]),
  ),
  'baddha-konasana': facing([-90, -110, -125], mirrored([14, -158, 200]), 0.9),
  sukhasana: facing([-76, -50, -12], mirrored([-7, 186, 172]), 0.74),
  malasana: facing([-62, 170, 96], mirrored([42, -104, 0]), 0.78),
  bakasana: profile(
    [10, -18, -42, -14],
    both([-120, -78, 0]),
    both([-36, 170, 195]),
  ),
  sirsasana: profile(
    [-90, -90, -90, -90],
    both([-116, 4, 70]),
    both([90, 90, 108]),
  ),
  sarvangasana: profile(
    [-92, -98, -110, 176],
    both([-8, 112, 98]),
    both([91, 91, 108]),
  ),
  halasana: profile(
    [-80, -95, -115, 176],
    both([-8, -2, 0]),
    both([207, 207, -70]),
  ),
  savasana: profile(
    [180, 181, 184, 177],
    both([-9, -2, 0]),
    both([-6, -2, 58]),
  ),
} satisfies Record<string, Pose>;

export type PoseId = keyof typeof POSES;
