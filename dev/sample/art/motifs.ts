import { drawFigure } from './figure';
import { CREAM, GOLD, type Palette } from './palettes';
import { POSES } from './poses';
import {
  disc,
  group,
  leaf,
  line,
  oval,
  repeat,
  shaded,
  shape,
  step,
  type Point,
} from './shapes';

/** A still life about 150 tall, centred on x = 0 and resting on y = 0. */
type Motif = (palette: Palette) => string;

const HERB = '#2f7d55';

const place = (x: number, scale: number, ...parts: string[]): string =>
  group(`translate(${x} 0) scale(${scale})`, ...parts);

const steam = ([x, y]: Point): string =>
  line(`M${x} ${y}c-9-11 9-17 0-29c-5-7 1-11 2-14`, CREAM, 2.6, 0.8);

const rings = ([x, y]: Point, first: number): string =>
  repeat(3, index =>
    disc([x, y], first + index * 19, CREAM, 0.26 - index * 0.06),
  );

const bowl = (cushion: string): string =>
  oval([0, -6], 42, 8, cushion) +
  shape('M-52-58C-56-22-34-9 0-9C34-9 56-22 52-58Z', GOLD) +
  shape('M30-58C32-30 22-14 0-9C34-9 56-22 52-58Z', '#000', 0.1) +
  oval([0, -58], 52, 9, '#ffdf94') +
  oval([0, -58], 47, 6.5, shaded(GOLD, 0.68)) +
  line('M-49-42Q0-28 49-42', '#ffdf94', 1.6);

const candle = (height: number): string =>
  disc([0, -height - 17], 23, GOLD, 0.25) +
  shape(`M-17 0V${-height}H17V0Z`, CREAM) +
  shape(`M7 0V${-height}H17V0Z`, '#000', 0.08) +
  leaf([0, -height - 2], 0, 32, '#f59a36') +
  leaf([0, -height - 2], 0, 17, CREAM);

const sprig = (at: Point, lean: number, fill: string): string =>
  group(
    `translate(${at}) rotate(${lean})`,
    line('M0 0V-70', fill, 2),
    repeat(6, index =>
      leaf([0, -22 - index * 8], index % 2 ? 52 : -52, 25, fill),
    ),
    leaf([0, -66], 0, 24, fill),
  );

const cup = (fill: string): string =>
  line('M18-26C34-28 32-10 14-10', fill, 4) +
  shape('M-21-32H21C21-10 14 0 0 0C-14 0-21-10-21-32Z', fill) +
  steam([0, -40]);

export const MOTIFS = {
  breath: palette =>
    rings([0, -86], 46) +
    line(
      'M44-112h34a10 10 0 1 0-9-14M50-100h48a9 9 0 1 1-8 13M-44-106h-38a10 10 0 1 1 9-14M-52-94h-22',
      CREAM,
      3,
      0.95,
    ) +
    place(0, 1.4, drawFigure(POSES.sukhasana, palette)),
  meditator: palette =>
    rings([0, -118], 30) + place(0, 1.45, drawFigure(POSES.sukhasana, palette)),
  lotus: ({ accent, ink }) =>
    rings([0, -84], 44) +
    oval([0, -5], 92, 9, ink) +
    [accent, '#f7a8bd', '#fcd3dc', CREAM]
      .flatMap((fill, tier) =>
        [-1, 1].map(side =>
          leaf([0, -8], side * (78 - tier * 26), 92 + tier * 11, fill),
        ),
      )
      .join('') +
    leaf([0, -8], 0, 48, GOLD),
  cairn: ({ ink, accent }) =>
    oval([0, -20], 66, 21, ink) +
    oval([4, -56], 50, 17, CREAM) +
    oval([-3, -86], 38, 15, accent) +
    oval([2, -111], 26, 12, ink) +
    oval([0, -131], 15, 9, CREAM),
  candles: () =>
    place(-46, 1, candle(54)) +
    place(46, 1, candle(38)) +
    place(0, 1.1, candle(84)),
  bowl: ({ accent, ink }) =>
    rings([0, -88], 48) +
    place(0, 1.35, bowl(accent)) +
    line('M76-6L104-78', ink, 7) +
    line('M96-58L105-80', accent, 12),
  bowls: ({ accent, ink }) =>
    rings([0, -76], 36) +
    place(-88, 0.62, bowl(ink)) +
    place(86, 0.52, bowl(ink)) +
    bowl(accent),
  gong: ({ ink }) =>
    line(
      'M-76 0V-152M76 0V-152M-92-156Q0-142 92-156M-90 0h28M62 0h28',
      ink,
      7,
    ) +
    line('M-22-148L-16-126M22-148L16-126', ink, 2) +
    repeat(4, index =>
      disc([0, -74], 58 - index * 14, shaded(GOLD, index % 2 ? 1 : 0.88)),
    ),
  mala: ({ ink, accent }) =>
    rings([0, -112], 18) +
    repeat(27, index =>
      disc(
        step([0, -112], 90 + (index * 360) / 27, 58),
        6.4,
        index % 9 ? ink : GOLD,
      ),
    ) +
    shape('M-4-42H4Q13-20 15 0H-15Q-13-20-4-42Z', accent) +
    disc([0, -43], 7, GOLD),
  mandala: ({ ink, accent }) =>
    repeat(12, index => leaf([0, -92], index * 30 + 15, 84, ink)) +
    repeat(12, index => leaf([0, -92], index * 30, 70, CREAM)) +
    repeat(8, index => leaf([0, -92], index * 45, 46, accent)) +
    repeat(12, index => disc(step([0, -92], index * 30, 82), 3, CREAM)) +
    disc([0, -92], 13, GOLD),
  tea: ({ ink, accent }) =>
    place(
      -30,
      1,
      line('M-34-72C-40-134 40-134 34-72', ink, 5),
      shape('M40-26C66-30 66-58 80-72L68-74C58-62 56-54 42-54Z', accent),
      shape('M-30 0C-66-22-58-82 0-82C58-82 66-22 30 0Z', accent),
      oval([0, -81], 25, 6, ink),
      disc([0, -91], 6, ink),
      leaf([0, -20], -32, 36, CREAM),
      leaf([0, -20], 32, 36, CREAM),
    ) + place(74, 1, cup(CREAM)),
  herbs: ({ ink, accent }) =>
    sprig([-18, -54], -34, HERB) +
    sprig([-4, -58], -2, shaded(HERB, 0.75)) +
    line('M14-50L56-108', accent, 14) +
    shape(
      'M-58-62H58C58-30 42-16 26-10L32 0H-32L-26-10C-42-16-58-30-58-62Z',
      CREAM,
    ) +
    line('M-58-62H58', ink, 6) +
    shape('M58 0Q82-44 106 0Z', GOLD) +
    shape('M-102 0Q-82-34-62 0Z', '#d2552f'),
  fruit: ({ ink }) =>
    sprig([20, -50], 26, HERB) +
    disc([-38, -60], 24, '#e2573c') +
    disc([38, -58], 22, '#a9c653') +
    disc([0, -72], 28, GOLD) +
    leaf([0, -98], -40, 26, HERB) +
    shape('M-76-54H76C70-18 44 0 0 0C-44 0-70-18-76-54Z', ink) +
    line('M-60-38H60', GOLD, 2),
  book: ({ ink, accent }) =>
    rings([0, -92], 50) +
    shape('M-96-4V-98H96V-4H12Q0 4-12-4Z', ink) +
    [-1, 1]
      .map(side =>
        group(
          `scale(${side} 1)`,
          shape(
            'M0-10Q40-26 88-14V-108Q40-122 0-102Z',
            shaded(CREAM, side < 0 ? 0.95 : 1),
          ),
          repeat(5, index =>
            line(`M14 ${-90 + index * 14}q28-10 60-4`, '#000', 2, 0.18),
          ),
        ),
      )
      .join('') +
    shape('M-4-103H5V10L0 4L-4 10Z', accent),
  books: ({ ink, accent }) =>
    [ink, accent, GOLD]
      .map((cover, index) =>
        group(
          `translate(${index % 2 ? 8 : -2} ${-index * 25}) scale(${1 - index * 0.1} 1)`,
          shape('M76 0H-68A12 12 0 0 1-68-25H76Z', cover),
          shape('M76-5H-62A7 7 0 0 1-62-20H76Z', CREAM),
        ),
      )
      .join('') + group('translate(0 -75)', cup(ink)),
  props: ({ ink, accent }) =>
    sprig([62, -62], 12, HERB) +
    sprig([60, -62], -20, shaded(HERB, 0.75)) +
    shape('M48-66H74L70-30H52Z', CREAM) +
    shape('M26 0V-32H98V0Z', '#dcae72') +
    shape('M80 0V-32H98V0Z', '#000', 0.12) +
    disc([-44, -48], 48, accent) +
    line(
      'M-44-48a7 7 0 0 1 14 0a15 15 0 0 1-30 0a23 23 0 0 1 46 0a32 32 0 0 1-64 0',
      ink,
      3,
    ) +
    line('M-44-3H14', accent, 6),
  lantern: ({ ink }) =>
    rings([0, -76], 36) +
    shape('M-36-10V-104H36V-10Z', GOLD, 0.45) +
    group('translate(0 -10)', candle(36)) +
    line('M-36-8V-104H36V-8M0-130a13 13 0 1 1 .1 0', ink, 4.5) +
    shape('M-46-102L-12-132H12L46-102ZM-44 0V-12H44V0Z', ink),
  temple: ({ ink, accent }) =>
    repeat(3, index =>
      shape(
        `M${-92 + index * 14} ${-index * 10}v-10H${92 - index * 14}v10Z`,
        index % 2 ? accent : ink,
      ),
    ) +
    shape('M-56-30A56 56 0 0 1 56-30Z', CREAM) +
    shape('M-11-30V-48A11 11 0 0 1 11-48V-30Z', ink) +
    shape('M-15-83V-102H-11L0-162L11-102H15V-83Z', GOLD) +
    [-1, 1]
      .map(side =>
        group(
          `scale(${side} 1)`,
          line('M0-156L112-30', ink, 0.8),
          repeat(8, index =>
            shape(
              `M${12 + index * 12} ${-142.5 + index * 13.5}l8 9l-9 6Z`,
              [accent, CREAM, GOLD][index % 3]!,
            ),
          ),
        ),
      )
      .join(''),
} satisfies Record<string, Motif>;

export type MotifName = keyof typeof MOTIFS;
