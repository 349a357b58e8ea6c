import { QueryStatus } from '@reduxjs/toolkit/query';
import orderBy from 'lodash/orderBy';
import { cacheRestored, type ApiCache } from '../../services/api';
import { storedPart } from '../persistence';
import { cardsRestored } from './cardsSlice';

// Android cannot read back a value of more than about 2 MB.
const MAX_ANSWERS_LENGTH = 1_000_000;
const WRITE_EVERY_MS = 2000;

type Answers = ApiCache['queries'];

/** The answers that fit: those that take no argument, then the newest. */
const trimAnswers = (answers: Answers): Answers => {
  const kept: Answers = {};
  let room = MAX_ANSWERS_LENGTH;
  const entries = orderBy(
    Object.entries(answers),
    [
      ([, entry]) => entry?.originalArgs === undefined,
      ([, entry]) => entry?.fulfilledTimeStamp,
    ],
    ['desc', 'desc'],
  );
  for (const [key, entry] of entries) {
    const length =
      entry?.data === undefined ? Infinity : JSON.stringify(entry).length;
    if (length <= room) {
      room -= length;
      // An answer is still good when its refetch is under way or has failed.
      kept[key] = {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as Answers[string];
    }
  }
  return kept;
};

export const storedAnswers = storedPart({
  name: 'answers',
  version: 1,
  kind: 'cache',
  writeEveryMs: WRITE_EVERY_MS,
  select: (state): Answers => state.api.queries,
  trim: trimAnswers,
  restore: queries =>
    cacheRestored({
      queries,
      mutations: {},
      provided: { tags: {}, keys: {} },
    } as ApiCache),
});

export const storedCards = storedPart({
  name: 'cards',
  version: 1,
  kind: 'cache',
  writeEveryMs: WRITE_EVERY_MS,
  select: state => state.cards,
  restore: cardsRestored,
});
