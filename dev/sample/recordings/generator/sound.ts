import { seeded, type Random } from '../../random';
import {
  secondsOf,
  timelineOf,
  type Audio,
  type Recording,
  type Video,
} from '../recording';

/** Every tone is under 1 kHz, so a low rate loses nothing and keeps the files small. */
export const SAMPLE_RATE = 8000;

interface Tone {
  atSec: number;
  hertz: number;
  gain: number;
  riseSec: number;
  holdSec: number;
  fallSec: number;
}

const [C4, D4, E4, G4, A4, C5, D5, E5] = [
  261.63, 293.66, 329.63, 392, 440, 523.25, 587.33, 659.26,
] as const;
const CHANT = [G4, G4, A4, C5, A4, G4, E4, G4];

const bell = (atSec: number, hertz: number, fallSec = 6, gain = 0.3): Tone => ({
  atSec,
  hertz,
  gain,
  riseSec: 0.08,
  holdSec: 0,
  fallSec,
});

const swell = (atSec: number, hertz: number, seconds: number): Tone => ({
  atSec,
  hertz,
  gain: 0.16,
  riseSec: seconds / 2,
  holdSec: 0,
  fallSec: seconds / 2,
});

/** Two close pitches beat against each other, as a singing bowl's do. */
const bowl = (atSec: number, hertz: number): Tone[] => [
  bell(atSec, hertz, 14, 0.22),
  bell(atSec, hertz + 1.4, 14, 0.09),
];

const every = (seconds: number, from: number, to: number): number[] =>
  Array.from(
    { length: Math.ceil((to - from) / seconds) },
    (_, index) => from + index * seconds,
  );

const SCORES: Record<
  Audio['sound'],
  (endSec: number, random: Random) => Tone[]
> = {
  meditation: (endSec, random) =>
    every(15, 0, endSec).map(at => bell(at, random.pick([G4, A4, C5, E5]), 8)),
  nidra: (endSec, random) =>
    every(20, 0, endSec).map(at => swell(at, random.pick([E4, G4, A4]), 14)),
  breath: endSec =>
    every(10, 0, endSec).flatMap(at => [
      swell(at, G4, 4),
      swell(at + 4, E4, 6),
    ]),
  bowls: (endSec, random) =>
    every(9, 0, endSec).flatMap(at =>
      bowl(at, random.pick([D4, E4, G4, A4, C5])),
    ),
  mantra: endSec =>
    every(12, 0, endSec).flatMap(at =>
      CHANT.map((hertz, beat) => bell(at + beat * 1.2, hertz, 2.5, 0.22)),
    ),
};

const audioScore = (audio: Audio, random: Random): Tone[] => [
  {
    atSec: 0,
    hertz: C4,
    gain: 0.05,
    riseSec: 2,
    holdSec: secondsOf(audio) - 7,
    fallSec: 5,
  },
  ...SCORES[audio.sound](secondsOf(audio) - 9, random),
];

/** A bell marks each pose, and a soft tone paces the hold. */
const videoScore = (video: Video, random: Random): Tone[] =>
  timelineOf(video).flatMap(({ startSec, endSec }) => [
    bell(startSec, random.pick([C5, D5, E5])),
    ...every(20, startSec + 12, endSec - 7).map(at =>
      swell(at, random.pick([D4, E4, G4, A4]), 6),
    ),
  ]);

const loudness = ({ riseSec, holdSec, fallSec }: Tone, sec: number): number =>
  sec < riseSec
    ? Math.sin((sec / riseSec) * (Math.PI / 2)) ** 2
    : Math.min(1, 1 - (sec - riseSec - holdSec) / fallSec) ** 2;

/** A recording's sound as mono 16-bit samples. */
export const synthesise = (recording: Recording): Int16Array => {
  const random = seeded(recording.id);
  const score =
    recording.kind === 'video'
      ? videoScore(recording, random)
      : audioScore(recording, random);
  const samples = new Int16Array(secondsOf(recording) * SAMPLE_RATE);
  for (const tone of score) {
    const endSec = tone.atSec + tone.riseSec + tone.holdSec + tone.fallSec;
    const span = samples.subarray(
      tone.atSec * SAMPLE_RATE,
      endSec * SAMPLE_RATE,
    );
    span.forEach((sample, index) => {
      const sec = index / SAMPLE_RATE;
      span[index] =
        sample +
        32767 *
          tone.gain *
          loudness(tone, sec) *
          Math.sin(2 * Math.PI * tone.hertz * sec);
    });
  }
  return samples;
};
