import { createHash } from 'node:crypto';

export interface Random {
  between(min: number, max: number): number;
  /** Both ends included. */
  integer(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
  /** Up to `count` different choices, in random order. */
  some<T>(choices: readonly T[], count: number): T[];
}

const MODULUS = 2 ** 31 - 1;

/** A Park–Miller generator: one seed gives the same draws on every machine. */
export const seeded = (seed: string): Random => {
  let state =
    (createHash('sha256').update(seed).digest().readUInt32BE() %
      (MODULUS - 1)) +
    1;
  const between = (min: number, max: number): number => {
    state = (state * 48271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  const integer = (min: number, max: number): number =>
    Math.floor(between(min, max + 1));

  return {
    between,
    integer,
    chance: probability => between(0, 1) < probability,
    pick: choices => choices[integer(0, choices.length - 1)]!,
    some(choices, count) {
      const places = new Set<number>();
      while (places.size < Math.min(count, choices.length)) {
        places.add(integer(0, choices.length - 1));
      }
      return [...places].map(place => choices[place]!);
    },
  };
};
