import { AUDIOS } from './audios';
import type { Recording } from './recording';
import { VIDEOS } from './videos';

export const RECORDINGS: Recording[] = [
  ...Object.values(VIDEOS),
  ...Object.values(AUDIOS).flat(),
];
