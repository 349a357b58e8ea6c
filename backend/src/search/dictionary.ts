import { distance } from 'fastest-levenshtein';
import { groupBy, minBy, sortedIndex } from 'lodash-es';

/** Finds the keys of known words from a beginning or a misspelling. */
export interface Dictionary {
  startingWith(prefix: string): string[];
  /** The likeliest words behind a misspelling, given as it was typed and as it sounds. */
  nearest(typed: string, sound: string): string[];
}

interface Guess {
  text: string;
  cost: number;
}

/** A little less than one more typo. */
const RESPELLING_COST = 0.8;

const typosAllowed = (length: number): number =>
  Number(length >= 5) + Number(length >= 9);

const consonantsOf = (text: string): string => text.replace(/[aeiou]/g, '');

/** Breaks ties: people mistake vowels most and first letters least. */
const oddness = (typed: string, meant: string): number =>
  Number(typed[0] !== meant[0]) / 2 +
  Number(consonantsOf(typed) !== consonantsOf(meant)) / 4;

const lettersOf = (spelling: string): number => {
  let letters = 0;
  for (let at = 0; at < spelling.length; at++) {
    letters |= 1 << spelling.charCodeAt(at);
  }
  return letters;
};

const hasThreeBits = (bits: number): boolean => {
  const rest = bits & (bits - 1);
  return (rest & (rest - 1)) !== 0;
};

const swapsOf = (text: string): string[] =>
  Array.from(
    text.slice(1),
    (letter, at) => text.slice(0, at) + letter + text[at] + text.slice(at + 2),
  );

export const createDictionary = (keys: Map<string, string>): Dictionary => {
  const sorted = [...keys.keys()].sort();
  const byLength = groupBy(
    sorted.map(text => ({ text, letters: lettersOf(text) })),
    ({ text }) => text.length,
  );
  const keysOf = (spellings: string[]): string[] => [
    ...new Set(spellings.map(spelling => keys.get(spelling)!)),
  ];

  const guessesFor = (spelling: string, baseCost: number): Guess[] => {
    const guesses = swapsOf(spelling)
      .filter(text => keys.has(text))
      .map(text => ({ text, cost: baseCost + 1 }));
    const own = lettersOf(spelling);
    for (let extra = -2; extra <= 2; extra++) {
      const allowed = typosAllowed(spelling.length + Math.max(0, extra));
      const candidates =
        Math.abs(extra) <= allowed && byLength[spelling.length + extra];
      for (const { text, letters } of candidates || []) {
        // A typo gains or loses one letter at most, which rules out most words.
        if (!hasThreeBits(own & ~letters) && !hasThreeBits(letters & ~own)) {
          const typos = distance(spelling, text);
          if (typos <= allowed) {
            guesses.push({
              text,
              cost: baseCost + typos + oddness(spelling, text),
            });
          }
        }
      }
    }
    return guesses;
  };

  return {
    startingWith: prefix =>
      keysOf(
        sorted.slice(
          sortedIndex(sorted, prefix),
          sortedIndex(sorted, `${prefix}~`),
        ),
      ),
    nearest(typed, sound) {
      const guesses = guessesFor(typed, 0);
      if (sound !== typed) {
        guesses.push(...guessesFor(sound, RESPELLING_COST));
      }
      const least = minBy(guesses, 'cost')?.cost;
      return keysOf(
        guesses.filter(({ cost }) => cost === least).map(({ text }) => text),
      );
    },
  };
};
