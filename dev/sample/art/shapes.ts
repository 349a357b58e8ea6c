export type Point = readonly [x: number, y: number];

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const step = ([x, y]: Point, degrees: number, length: number): Point => [
  x + Math.cos(radians(degrees)) * length,
  y + Math.sin(radians(degrees)) * length,
];

export const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

export const repeat = (
  count: number,
  draw: (index: number) => string,
): string => Array.from({ length: count }, (_, index) => draw(index)).join('');

export const group = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const shape = (path: string, fill: string, opacity = 1): string =>
  `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const line = (
  path: string,
  colour: string,
  width: number,
  opacity = 1,
): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (
  [x, y]: Point,
  rx: number,
  ry: number,
  fill: string,
  opacity = 1,
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const disc = (
  centre: Point,
  radius: number,
  fill: string,
  opacity = 1,
): string => oval(centre, radius, radius, fill, opacity);

/** A leaf or petal that grows from a point, leaning from the vertical. */
export const leaf = (
  [x, y]: Point,
  lean: number,
  length: number,
  fill: string,
): string =>
  group(
    `translate(${x} ${y}) rotate(${lean}) scale(${length / 100})`,
    shape('M0 0C-32-22-28-66 0-100C28-66 32-22 0 0Z', fill),
  );

/** Path data for a smooth curve through the points, to follow an `M` or an `L`. */
export const curveThrough = (points: Point[]): string =>
  points
    .map((to, index) => {
      const from = points[index - 1];
      if (!from) {
        return `${to}`;
      }
      const before = points[index - 2] ?? from;
      const after = points[index + 1] ?? to;
      const leaving = [
        from[0] + (to[0] - before[0]) / 6,
        from[1] + (to[1] - before[1]) / 6,
      ];
      const arriving = [
        to[0] - (after[0] - from[0]) / 6,
        to[1] - (after[1] - from[1]) / 6,
      ];
      return `C${leaving} ${arriving} ${to}`;
    })
    .join('');

/** A `#rrggbb` colour in shadow. */
export const shaded = (colour: string, light = 0.84): string =>
  `rgb(${[1, 3, 5].map(at => Math.round(parseInt(colour.slice(at, at + 2), 16) * light))})`;
