import { setImmediate } from 'node:timers/promises';

const TURN_SIZE = 250;

/** Maps a long list a little at a time, so that requests are served in between. */
export const inTurns = async <T, R>(
  values: readonly T[],
  convert: (value: T, position: number) => R,
): Promise<R[]> => {
  const results: R[] = [];
  for (const value of values) {
    if (results.push(convert(value, results.length)) % TURN_SIZE === 0) {
      await setImmediate();
    }
  }
  return results;
};
