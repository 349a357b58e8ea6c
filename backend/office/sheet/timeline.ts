import type { ItemRecord } from '@remanso/core/validation/publishing';
import { trim } from 'lodash-es';
import { clockSeconds, clockTime } from '../../src/publishing/clock';
import { readEach, readList } from './cells';

type Timeline = ItemRecord['timelineEn'];

const CLOCK = /(?<![\d:])\d{1,3}(:[0-5]\d){1,2}(?!:?\d)/;

/** Reads `0:00 Mountain | 1:30 Downward Dog`, with each time before or after its pose. */
export const readTimeline = (cell: string): Timeline =>
  readEach(readList(cell), entry => {
    const [clock] = CLOCK.exec(entry) ?? [];
    const pose = trim(entry.replace(CLOCK, ''), ' \t-–—:=@()[]');
    if (!clock || !pose) {
      throw new Error(`“${entry}” is not a time and a pose, such as 1:30 Tree`);
    }
    return { pose, startSec: clockSeconds(clock) };
  });

export const writeCue = ({ pose, startSec }: Timeline[number]): string =>
  `${clockTime(startSec)} ${pose}`;
