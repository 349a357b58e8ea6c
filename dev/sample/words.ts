import { lowerFirst, upperFirst } from 'lodash-es';

/** One text in English and in Spanish. */
export type Words = readonly [en: string, es: string];

/** Builds a text once for each language; `side` indexes any `Words`. */
export const inBoth = (write: (side: 0 | 1) => string): Words => [
  write(0),
  write(1),
];

export const same = (text: string | number): Words => [`${text}`, `${text}`];

/** Fills a template's `{slots}`. */
export const fill = (template: Words, slots: Record<string, Words>): Words =>
  inBoth(side =>
    template[side].replace(
      /\{(\w+)\}/g,
      (_, slot: string) => slots[slot]![side],
    ),
  );

export const joined = (parts: Words[], separator = ' '): Words =>
  inBoth(side => parts.map(part => part[side]).join(separator));

const LISTS = [
  new Intl.ListFormat('en-GB'),
  new Intl.ListFormat('es'),
] as const;

export const listed = (parts: Words[]): Words =>
  inBoth(side => LISTS[side].format(parts.map(part => part[side])));

/** A name as it reads inside a sentence, where Spanish drops the capital. */
export const midSentence = ([en, es]: Words): Words => [en, lowerFirst(es)];

export const capitalised = (words: Words): Words =>
  inBoth(side => upperFirst(words[side]));
