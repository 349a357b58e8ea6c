import { decode } from 'html-entities';

export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

// Publishing rewrites every caption file to this one form of WebVTT.
const CUE_PATTERN = /^(\S+) --> (\S+)((?:\n.+)+)/gm;

const parseTimestampSec = (time: string): number =>
  Date.parse(`1970-01-01T${time}Z`) / 1000;

export const parseCues = (webVtt: string): Cue[] =>
  Array.from(webVtt.matchAll(CUE_PATTERN), ([, start, end, payload]) => ({
    startSec: parseTimestampSec(start!),
    endSec: parseTimestampSec(end!),
    text: decode(payload!.replace(/<[^>]*>/g, '')).trim(),
  }));

/** Returns the text of the cues at `positionSec`, one line for each. */
export const getCaptionText = (cues: Cue[], positionSec: number): string =>
  cues
    .filter(cue => cue.startSec <= positionSec && positionSec < cue.endSec)
    .map(cue => cue.text)
    .join('\n');
