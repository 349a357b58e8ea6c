import type { ContentCard } from '../model/catalog';
import type { ContinueRow, PlaybackProgress } from '../model/practice';
import { isComplete } from './playback';

const CONTINUE_LENGTH = 10;

export const toTenths = (minutes: number): number =>
  Math.round(minutes * 10) / 10;

export const continueRowOf = ({ type, format }: ContentCard): ContinueRow =>
  type === 'docuseries' || format === 'text' || format === 'series'
    ? 'learning'
    : 'practicing';

export const newestFirst = (
  a: { updatedAt: string },
  b: { updatedAt: string },
): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

/** What a Continue row shows. It goes by the current percent, so a replay returns to it. */
export const unfinishedIn = (
  row: ContinueRow,
  progress: PlaybackProgress[],
): PlaybackProgress[] =>
  progress
    .filter(
      entry =>
        entry.row === row && entry.percent > 0 && !isComplete(entry.percent),
    )
    .sort(newestFirst)
    .slice(0, CONTINUE_LENGTH);
