import { CREAM, GOLD, PALETTES, type PaletteName } from './palettes';
import { disc, line, oval, repeat, shaded, shape, step } from './shapes';

const PARTED =
  'M100 56C90 72 76 76 68 92C58 56 80 40 100 40C120 40 142 56 132 92C124 76 110 72 100 56Z';
const SWEPT =
  'M116 60C104 74 80 72 68 92C58 56 80 40 102 40C126 40 140 60 132 92C128 78 122 72 116 60Z';
const CROPPED =
  'M69 90C60 56 78 42 100 42C122 42 140 56 131 90L126 70C112 62 88 62 74 70Z';
const BEARD =
  'M69 94C70 122 82 138 100 138C118 138 130 122 131 94C126 108 120 110 112 107Q100 103 88 107C80 110 74 108 69 94Z';

/** What is drawn behind the head, and what over it. */
const HAIRSTYLES = {
  bun: fill => [disc([100, 34], 16, fill), shape(PARTED, fill)],
  long: fill => [
    shape(
      'M64 80C62 30 138 30 136 80C138 110 150 130 142 160H58C50 130 62 110 64 80Z',
      fill,
    ),
    shape(PARTED, fill),
  ],
  bob: fill => [
    shape(
      'M62 80C62 28 138 28 138 80C146 118 138 130 120 130H80C62 130 54 118 62 80Z',
      fill,
    ),
    shape(SWEPT, fill),
  ],
  curls: fill => [
    repeat(10, index => disc(step([100, 80], 145 + index * 28, 36), 18, fill)),
    shape(CROPPED, fill),
  ],
  short: fill => ['', shape(SWEPT, fill)],
  beard: fill => ['', shape(CROPPED, fill) + shape(BEARD, fill)],
} satisfies Record<string, (fill: string) => [string, string]>;

const SKINS = {
  fair: '#f0c4a4',
  olive: '#d9a273',
  tan: '#bd7f54',
  brown: '#96593a',
  deep: '#70422b',
};
const HAIR_COLOURS = {
  black: '#24161a',
  chestnut: '#5c3321',
  copper: '#a8502a',
  blond: '#cf9f55',
  silver: '#aeb0ba',
};

export type Likeness = readonly [
  skin: keyof typeof SKINS,
  hairColour: keyof typeof HAIR_COLOURS,
  hairstyle: keyof typeof HAIRSTYLES,
  palette: PaletteName,
];

/** A square portrait as SVG. */
export const drawPortrait = ([
  tone,
  hairColour,
  hairstyle,
  palette,
]: Likeness): string => {
  const { sky, land, accent } = PALETTES[palette];
  const skin = SKINS[tone];
  const [behind, over] = HAIRSTYLES[hairstyle](HAIR_COLOURS[hairColour]);
  const pair = (draw: (side: number) => string): string => draw(-1) + draw(1);
  const parts = [
    shape('M0 0H200V200H0Z', sky[1]),
    disc([100, 92], 74, CREAM, 0.35),
    shape('M0 150Q50 124 100 150T200 140V200H0Z', land[0]),
    behind,
    shape('M30 200C32 160 56 150 84 144H116C144 150 168 160 170 200Z', accent),
    shape(
      'M87 116V138Q85 144 78 146C84 170 116 170 122 146Q115 144 113 138V116Z',
      shaded(skin, 0.9),
    ),
    pair(side => oval([100 + side * 31, 95], 5, 7.5, shaded(skin, 0.92))),
    behind && pair(side => disc([100 + side * 32, 105], 2.8, GOLD)),
    oval([100, 90], 31, 39, skin),
    pair(side => disc([100 + side * 19, 103], 6, '#e2574c', 0.16)),
    over,
    pair(side =>
      line(
        `M${100 + side * 8} 92q${side * 5.5}-5 ${side * 11} 0`,
        HAIR_COLOURS.black,
        2,
      ),
    ),
    pair(side =>
      line(
        `M${100 + side * 7} 82q${side * 7}-4 ${side * 14} 0`,
        shaded(HAIR_COLOURS[hairColour]),
        1.8,
      ),
    ),
    line('M96 103q4 3 8 0', shaded(skin, 0.72), 1.8),
    shape('M89 111Q100 114 111 111Q108 121 100 121Q92 121 89 111Z', '#a8453f'),
    shape(
      'M91 112.4Q100 115 109 112.4Q107 117 100 117Q93 117 91 112.4Z',
      '#fff',
    ),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="10 8 180 180">${parts.join('')}</svg>`;
};
