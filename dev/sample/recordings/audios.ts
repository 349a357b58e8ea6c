import type { Audio } from './recording';

const takes = (sound: Audio['sound'], ...lengths: number[]): Audio[] =>
  lengths.map(minutes => ({
    kind: 'audio',
    id: `${sound}-${minutes}`,
    minutes,
    sound,
  }));

export const AUDIOS = {
  meditation: takes('meditation', 1, 3, 5, 10, 15, 20),
  nidra: takes('nidra', 10, 18, 30),
  breath: takes('breath', 2, 4, 7),
  bowls: takes('bowls', 6, 12),
  mantra: takes('mantra', 2, 3),
} satisfies Record<Audio['sound'], Audio[]>;
