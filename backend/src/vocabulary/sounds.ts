type Rule = [pattern: RegExp, replacement: string];

/** Plurals, participles and Spanish genders. */
const ENDINGS: Rule[] = [
  [/(?<=ion|ch|sh|ss|x|dor|yor|...i|...a[lr])es$|(?<=..[^s])s$/, ''],
  [/(?<=....)(?<!even)(ing|ed)$/, ''],
  [/(?<=..(ad|id|iv))o$/, 'a'],
];

/** The ways in which Sanskrit is written in Latin letters, brought to one. */
const TRANSLITERATIONS: Rule[] = [
  // Only before another syllable, which keeps "feet" apart from "fit".
  [/ee(?=[^aeiou]+[aiu])/g, 'i'],
  [/oo(?=[^aeiou]+[aiu])/g, 'u'],
  [/ph/g, 'f'],
  [/(?<=[^aeiou])h/g, ''],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 's'],
  [/w/g, 'v'],
  [/(?<=.)y/g, 'i'],
  [/m(?=[dgjkt])/g, 'n'],
  // The vowel ṛ: vrksa, vriksha, vruksha.
  [/(?<=[^aeiour])r(?=[^aeiour])|(?<=v)ru/g, 'ri'],
  [/([^eo\d])\1/g, '$1'],
];

const UNWRITTEN_VOWELS = /(?<=[^aeou])a(?![eou])|^a(?=sa?n)|(?<=r)i(?![eou])/g;

const apply = (rules: Rule[], word: string): string =>
  rules.reduce((text, [pattern, to]) => text.replace(pattern, to), word);

/** What the spellings of a lower-case ASCII word share. */
export const soundOf = (word: string): string =>
  apply(TRANSLITERATIONS, apply(ENDINGS, word));

/**
 * A sound without the vowels that Hindi drops and Devanagari leaves unwritten,
 * so that "anulom vilom" is "anuloma viloma" wherever the words are split.
 */
export const skeletonOf = (sound: string): string =>
  sound.replace(UNWRITTEN_VOWELS, '');
