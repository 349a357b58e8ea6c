import { clockSeconds } from '../clock';
import { unusable } from './source';

const TIME = String.raw`(?:\d{1,2}:)?\d{1,2}:\d{1,2}(?:[.,]\d{1,3})?`;
const TIMING = new RegExp(String.raw`^\s*(${TIME})\s*-->\s*(${TIME})(\s|$)`);
const MEANT_AS_TIMING = /^\s*-?\d+:\d\S*\s*-+\s?>/;

const webVttTime = (time: string): string =>
  new Date(Math.round(clockSeconds(time) * 1000)).toISOString().slice(11, 23);

/** Of the lines between two timings, those that are the first cue's words. */
const wordsOf = (lines: string[], isSrt: boolean): string[] => {
  // An SRT cue runs to the next one's number, even across an empty line.
  const end = isSrt
    ? lines.length - Number(/^\s*\d+\s*$/.test(lines.at(-1) ?? ''))
    : [...lines, ''].indexOf('');
  return lines
    .slice(0, end)
    .map(line =>
      line
        .replace(/\{\\[^{}]*\}|<\/?font[^<>]*>/gi, '')
        .replace(/&(?!#?\w+;)/g, '&amp;')
        .replace(/<(?!\/?(?:[biucv]|lang|ruby|rt)\b[^<>]*>|[\d:.]+>)/gi, '&lt;')
        .replaceAll('-->', '--&gt;')
        .trim(),
    )
    .filter(Boolean);
};

/** SRT or WebVTT as plain WebVTT: every cue with words, in order, and nothing else. */
export const toWebVtt = (captions: string): string => {
  const isSrt = !captions.trimStart().startsWith('WEBVTT');
  const lines = `${captions}\n`.split('\n');
  const timings = lines.flatMap((line, at) => {
    const [, start, end] = TIMING.exec(line) ?? [];
    if (!start && MEANT_AS_TIMING.test(line.slice(0, 40))) {
      throw unusable(`the times on line ${at + 1} cannot be read`);
    }
    return start && end ? { at, times: [start, end].map(webVttTime) } : [];
  });
  const cues = timings.flatMap(({ at, times }, index) => {
    const words = wordsOf(lines.slice(at + 1, timings[index + 1]?.at), isSrt);
    return words.length ? [times.join(' --> '), ...words].join('\n') : [];
  });
  if (!cues.length) {
    throw unusable('the file holds no SRT or WebVTT captions');
  }
  const startOf = (cue: string): string => cue.slice(0, 12);
  cues.sort((a, b) => startOf(a).localeCompare(startOf(b)));
  return `WEBVTT\n\n${cues.join('\n\n')}\n`;
};
