import { distance } from 'fastest-levenshtein';
import { memoize, minBy, once } from 'lodash-es';
import { nameKey } from '../vocabulary/spelling';

/** A name without its case, accents, spaces and punctuation. */
export const plainName = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

export interface Lookup<T> {
  find(name: string): T | undefined;
  /** Says that a name is unknown, and which known one is nearest. */
  unknown(name: string): string;
}

/** Finds things by any spelling of their names. Of two that share one, the earlier wins. */
export const createLookup = <T>(
  noun: string,
  entries: (readonly [name: string, value: T])[],
): Lookup<T> => {
  const indexBy = (
    keyOf: (name: string) => string,
  ): Map<string, (typeof entries)[number]> =>
    new Map(entries.toReversed().map(entry => [keyOf(entry[0]), entry]));
  const byName = indexBy(plainName);
  const bySound = once(() => indexBy(nameKey));
  return {
    find: memoize(
      (name: string) =>
        (byName.get(plainName(name)) ?? bySound().get(nameKey(name)))?.[1],
    ),
    unknown: memoize((name: string) => {
      const typed = plainName(name);
      const nearest = minBy([...byName], ([known]) => distance(typed, known));
      const hint = nearest ? `; the nearest is “${nearest[1][0]}”` : '';
      return `“${name}” is not a known ${noun}${hint}`;
    }),
  };
};
