import { decode } from 'html-entities';

export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

// Publishing rewrites every caption file to this one form of WebVTT.
const CUE = /^(\S+) --> (\S+)((?:\n.+)+)/gm;

const secondsOf = (time: string): number =>
  Date.parse(`1970-01-01T${time}Z`) / 1000;

export const readCues = (webVtt: string): Cue[] =>
  Array.from(webVtt.matchAll(CUE), ([, start, end, words]) => ({
    startSec: secondsOf(start!),
    endSec: secondsOf(end!),
    text: decode(words!.replace(/<[^>]*>/g, '')).trim(),
  }));

/** What is being said. Cues that overlap each get a line. */
export const wordsAt = (cues: Cue[], positionSec: number): string =>
  cues
    .filter(cue => cue.startSec <= positionSec && positionSec < cue.endSec)
    .map(cue => cue.text)
    .join('\n');
