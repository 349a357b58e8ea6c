import { seeded } from '../random';
import { drawFigure } from './figure';
import { LANDSCAPES, type LandscapeName } from './landscapes';
import { MOTIFS, type MotifName } from './motifs';
import { CREAM, PALETTES, type Palette, type PaletteName } from './palettes';
import { POSES, type Pose, type PoseId } from './poses';
import { group, line } from './shapes';
import { boundsOf } from './skeleton';

export interface Scenery {
  landscape: LandscapeName;
  palette: PaletteName;
}

export type Subject = PoseId | MotifName;

export interface Poster extends Scenery {
  subject: Subject;
}

export const isPose = (subject: Subject): subject is PoseId => subject in POSES;

const onMat = (pose: Pose, palette: Palette, scale: number): string =>
  line('M-120 2H120', CREAM, 4.5, 0.7) +
  group(`scale(${scale})`, drawFigure(pose, palette));

const stage = (
  { landscape, palette }: Scenery,
  seed: string,
  subject: string,
): string => {
  const random = seeded(`${seed} ${landscape} ${palette}`);
  const flip = random.chance(0.4) ? 'matrix(-1 0 0 1 400 0)' : '';
  return (
    group(flip, LANDSCAPES[landscape](PALETTES[palette], random)) +
    group('translate(200 244)', subject)
  );
};

/** The largest scale at which a pose survives both the 16:9 and the square crop. */
const fitting = (pose: Pose): number => {
  const { left, right, bottom, top } = boundsOf(pose);
  return Math.min(1.5, 192 / (top - bottom), 226 / (right - left));
};

/** A 4:3 poster as SVG. */
export const drawPoster = ({ subject, ...scenery }: Poster): string => {
  const palette = PALETTES[scenery.palette];
  const drawing = isPose(subject)
    ? onMat(POSES[subject], palette, fitting(POSES[subject]))
    : MOTIFS[subject](palette);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${stage(scenery, subject, drawing)}</svg>`;
};

/** A 16:9 video frame as SVG. */
export const drawFrame = (scenery: Scenery, pose: Pose): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 40 400 225">${stage(scenery, 'video', onMat(pose, PALETTES[scenery.palette], 0.94))}</svg>`;
