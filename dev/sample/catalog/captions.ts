import { range } from 'lodash-es';
import { secondsOf, timelineOf, type Recording } from '../recordings/recording';
import { nameOf } from '../terms';
import { joined, same, type Words } from '../words';
import { POSE_CUES } from './words/poseCues';

interface Cue {
  startSec: number;
  endSec: number;
  words: Words;
}

const CUE_SEC = 15;

const REMINDERS: Words[] = [
  [
    'Let your breath be slow and even.',
    'Deja que la respiración sea lenta y regular.',
  ],
  ['Soften your jaw and your shoulders.', 'Afloja la mandíbula y los hombros.'],
  [
    'If your mind has wandered, come back gently.',
    'Si la mente se ha ido, vuelve con suavidad.',
  ],
];

/** Goes round the lines until the time is up. */
const cycle = (lines: Words[], fromSec: number, toSec: number): Cue[] =>
  range(fromSec, toSec, CUE_SEC).map((startSec, index) => ({
    startSec,
    endSec: Math.min(startSec + CUE_SEC, toSec),
    words: lines[index % lines.length]!,
  }));

const cuesOf = (recording: Recording, guidance?: Words): Cue[] =>
  recording.kind === 'audio'
    ? cycle(
        REMINDERS.flatMap(reminder => [guidance ?? reminder, reminder]),
        0,
        secondsOf(recording),
      )
    : timelineOf(recording).flatMap(({ poseId, startSec, endSec }) => {
        const { how, easier } = POSE_CUES[poseId];
        return cycle(
          [
            joined([nameOf(poseId), how], '. '),
            joined([['Too much?', '¿Es demasiado?'], easier]),
            ...REMINDERS,
          ],
          startSec,
          endSec,
        );
      });

const stamp = (seconds: number): string =>
  new Date(seconds * 1000).toISOString().slice(11, -1);

/** A recording's WebVTT captions in both languages. */
export const writeCaptions = (
  recording: Recording,
  guidance?: Words,
): Words => {
  const cues = cuesOf(recording, guidance).map(({ startSec, endSec, words }) =>
    joined([same(`${stamp(startSec)} --> ${stamp(endSec)}`), words], '\n'),
  );
  return joined([same('WEBVTT'), ...cues], '\n\n');
};
