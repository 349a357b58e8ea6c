import type { Random } from '../random';
import { CREAM, type Palette } from './palettes';
import {
  curveThrough,
  disc,
  group,
  leaf,
  line,
  oval,
  repeat,
  shape,
  type Point,
} from './shapes';

/** Fills the 400 × 300 canvas, leaving the middle quiet for the subject. */
type Landscape = (palette: Palette, random: Random) => string;

const band = (top: number, fill: string, opacity = 1): string =>
  shape(`M0 ${top}H400V300H0Z`, fill, opacity);

/** The ground, under a low mist that sets off poses close to it. */
const floor = ({ sky, land, night }: Palette): string =>
  `<radialGradient id="mist"><stop offset=".3" stop-color="${sky[1]}"/><stop offset="1" stop-color="${sky[1]}" stop-opacity="0"/></radialGradient>` +
  oval([200, 244], 190, 78, 'url(#mist)', night ? 0.3 : 0.7) +
  band(243, land[3]);

const stars: Landscape = (_palette, random) =>
  repeat(46, () =>
    disc(
      [random.between(0, 400), random.between(0, 165)],
      random.between(0.4, 1.2),
      CREAM,
      random.between(0.35, 0.95),
    ),
  );

const clouds: Landscape = (_palette, random) =>
  group(
    `translate(${random.between(30, 80)} ${random.between(72, 104)})`,
    random.chance(0.6)
      ? shape(
          'M0 0A8 8 0 0 1 10-10A14 14 0 0 1 36-15A10 10 0 0 1 52-8A6 6 0 0 1 60 0Z',
          '#fff',
          0.55,
        )
      : line(
          'M0 0q5-5 9 0q4-5 9 0M26-13q4-4 7 0q3-4 7 0M34 7q3-3 5 0q2-3 5 0',
          '#000',
          1.1,
          0.3,
        ),
  );

const sky: Landscape = (palette, random) => {
  const sun: Point = [random.between(288, 325), random.between(84, 120)];
  const radius = random.between(19, 27);
  return [
    `<linearGradient id="sky" x2="0" y2=".7"><stop stop-color="${palette.sky[0]}"/><stop offset="1" stop-color="${palette.sky[1]}"/></linearGradient>`,
    band(0, 'url(#sky)'),
    (palette.night ? stars : clouds)(palette, random),
    disc(sun, radius * 2.3, CREAM, palette.night ? 0.06 : 0.16),
    disc(sun, radius * 1.6, CREAM, palette.night ? 0.1 : 0.26),
    disc(sun, radius, CREAM, 0.94),
  ].join('');
};

const ridge = (
  level: number,
  swell: number,
  crests: number,
  fill: string,
  random: Random,
): string => {
  const phase = random.integer(0, 1);
  const points = Array.from({ length: crests + 1 }, (_, index): Point => [
    (index * 480) / crests - 40,
    level + ((index + phase) % 2 ? 1 : -1) * swell * random.between(0.4, 1),
  ]);
  return shape(`M${curveThrough(points)}V300H-40Z`, fill);
};

const peak = ([x, y]: Point, fill: string): string =>
  group(
    `translate(${x} ${y})`,
    shape('M0 0L30 30L42 36L130 130H-130L-52 48L-38 42Z', fill),
    shape('M0 0L24 24L12 21L5 31L-5 21L-14 28L-21 23Z', CREAM, 0.6),
    shape('M0 0L30 30L42 36L130 130H24L2 62L9 38Z', '#000', 0.06),
  );

const pine = (x: number, base: number, height: number, fill: string): string =>
  group(
    `translate(${x} ${base}) scale(${height / 100})`,
    shape(
      'M0-100L13-70H7L20-42H11L26-12H2.5V0H-2.5V-12H-26L-11-42H-20L-7-70H-13Z',
      fill,
    ),
  );

const plant = (at: Point, size: number, fill: string): string =>
  repeat(5, index =>
    group(
      `translate(${at}) rotate(${(index - 2) * 23})`,
      line(`M0 0V${-size / 2}`, fill, 1.2),
      leaf(
        [0, -size * (0.45 - Math.abs(index - 2) * 0.08)],
        0,
        size * 0.55,
        fill,
      ),
    ),
  );

const ripples = (top: number, random: Random): string =>
  repeat(12, () =>
    line(
      `M${random.between(0, 380)} ${random.between(top + 5, 232)}h${random.between(10, 34)}`,
      CREAM,
      1.2,
      0.35,
    ),
  ) +
  repeat(4, index =>
    line(
      `M${284 + index * 5} ${top + 5 + index * 7}h${46 - index * 10}`,
      CREAM,
      2.4,
      0.6,
    ),
  );

const hills: Landscape = (palette, random) => {
  const [far, middle, near, ground] = palette.land;
  return [
    sky(palette, random),
    ridge(165, 24, 5, far, random),
    ridge(196, 16, 4, middle, random),
    repeat(3, index =>
      oval([38 + index * 17, 206 + index * 4], 7 - index, 30 - index * 5, near),
    ),
    ridge(223, 7, 3, near, random),
    floor(palette),
    plant([358, 245], 42, ground),
  ].join('');
};

const ARCH = 'M96 222V140A104 96 0 0 1 304 140V222Z';

export const LANDSCAPES = {
  hills,
  dunes(palette, random) {
    const [far, middle, near] = palette.land;
    const dune = (x: number, y: number, fill: string): string =>
      group(
        `translate(${x + random.between(-25, 25)} ${y})`,
        shape('M-330 110C-150 80-70 8 0 0C60 4 130 70 330 110Z', fill),
        shape('M0 0C60 4 130 70 330 110H20C70 60-20 40 0 0Z', '#000', 0.06),
      );
    return (
      sky(palette, random) +
      dune(90, 148, far) +
      dune(330, 172, middle) +
      dune(30, 200, near) +
      floor(palette)
    );
  },
  lake(palette, random) {
    const [far, middle, , ground] = palette.land;
    const reed = (index: number): string =>
      group(
        `translate(${30 + index * 8} ${244 + random.between(0, 18)}) rotate(${random.between(-9, 9)})`,
        line('M0 0V-62', ground, 1.2),
        line('M0-45V-56', ground, 4),
      );
    return [
      sky(palette, random),
      ridge(156, 22, 6, far, random),
      ridge(178, 11, 5, middle, random),
      band(188, palette.sky[1]),
      band(188, far, 0.55),
      ripples(188, random),
      floor(palette),
      repeat(5, reed),
    ].join('');
  },
  sea(palette, random) {
    const [far, middle, near, ground] = palette.land;
    const frond = (index: number): string =>
      group(
        `translate(52 122) rotate(${index * 42 - 126}) scale(${index < 3 ? -1 : 1} 1)`,
        shape('M0 0C-10-18-4-38 12-48C6-32 6-16 0 0Z', ground),
      );
    return [
      sky(palette, random),
      band(172, far),
      ridge(204, 3, 12, middle, random),
      ridge(224, 4, 9, near, random),
      ripples(172, random),
      floor(palette),
      shape('M24 244Q26 170 51 120L54 122Q34 172 33 244Z', ground),
      repeat(7, frond),
    ].join('');
  },
  forest(palette, random) {
    const [far, middle, near, ground] = palette.land;
    return [
      sky(palette, random),
      repeat(17, index => pine(index * 25, 214, random.between(48, 78), far)),
      ridge(200, 5, 4, far, random),
      ridge(218, 8, 3, middle, random),
      ...[58, 88, 338].map(x => pine(x, 244, random.between(70, 105), near)),
      ...[22, 378].map(x => pine(x, 244, random.between(130, 165), ground)),
      floor(palette),
    ].join('');
  },
  mountains(palette, random) {
    const [far, middle, near, ground] = palette.land;
    return [
      sky(palette, random),
      peak([random.between(215, 260), random.between(135, 150)], far),
      peak([random.between(70, 110), random.between(108, 122)], far),
      peak([random.between(340, 375), random.between(145, 160)], middle),
      ridge(208, 12, 4, middle, random),
      ridge(227, 6, 3, near, random),
      floor(palette),
      pine(34, 244, 58, ground),
      pine(58, 244, 40, ground),
    ].join('');
  },
  studio(palette, random) {
    const [far, middle, near, ground] = palette.land;
    return [
      group('translate(66 34) scale(.67 .79)', hills(palette, random)),
      shape(`M0 0V300H400V0Z${ARCH}`, far),
      line(ARCH, CREAM, 4, 0.75),
      band(234, middle),
      floor(palette),
      plant([48, 216], 68, ground),
      shape('M33 214H63L58 246H38Z', CREAM, 0.92),
      line('M352 0V92', ground, 1.2),
      disc([352, 110], 6, CREAM),
      shape('M332 110A20 20 0 0 1 372 110Z', near),
    ].join('');
  },
} satisfies Record<string, Landscape>;

export type LandscapeName = keyof typeof LANDSCAPES;
