import type { Language } from '@remanso/core/model/language';
import type { Suggestion } from '@remanso/core/model/search';
import { localize } from '@remanso/core/rules/language';
import { sortBy, uniqBy } from 'lodash-es';
import { significant, wordsOf } from '../vocabulary/spelling';
import { conceptsNamed } from './mentions';
import { namesHolding, readingsOf } from './readings';
import { search } from './search';
import type { SearchIndex } from './searchIndex';

const MAX_NAMES = 5;
const MAX_SUGGESTIONS = 8;

/** Terms and teachers that have items, those whose label holds the words first. */
const namesFor = (
  index: SearchIndex,
  q: string,
  language: Language,
): Suggestion[] => {
  const readings = readingsOf(index, significant(wordsOf(q)));
  const names = namesHolding(index, readings)[readings.length - 1] ?? [];
  const suggestions = conceptsNamed(sortBy(names, 'keys.length')).flatMap(
    ({ tag, kind, value, label }): Suggestion[] =>
      label && (index.tagged.has(tag) || index.titled.has(tag))
        ? [{ kind: kind === 'teacher' ? kind : 'term', id: value, label }]
        : [],
  );
  return sortBy(suggestions, ({ label }) => {
    const shown = wordsOf(localize(label, language));
    return !readings.every(({ word }) =>
      shown.some(({ plain }) => plain.startsWith(word.plain)),
    );
  }).slice(0, MAX_NAMES);
};

export const suggest = (
  index: SearchIndex,
  { q, language }: { q: string; language: Language },
  now: number,
): Suggestion[] => {
  const titles = (q ? search(index, { q }, now).items : []).map(
    ({ id, title }): Suggestion => ({ kind: 'item', id, label: title }),
  );
  return uniqBy([...namesFor(index, q, language), ...titles], ({ label }) =>
    localize(label, language),
  ).slice(0, MAX_SUGGESTIONS);
};
