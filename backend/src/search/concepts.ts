import type { Teacher } from '@remanso/core/model/catalog';
import type { Localized } from '@remanso/core/model/language';
import { DURATION_BUCKETS, type FilterName } from '@remanso/core/model/search';
import type { Term, TermKind } from '@remanso/core/model/vocabulary';
import { namesOf } from '../vocabulary/spelling';
import { FILTER_VALUE_NAMES } from './filterNames';

export type TagKind = TermKind | FilterName | 'minutes' | 'format' | 'access';

/** One fact about an item, such as `pose:savasana` or `level:beginner`. */
export type Tag = `${TagKind}:${string}`;

/** A tag that people can ask for by name. */
export interface Concept {
  tag: Tag;
  kind: TagKind;
  value: string;
  names: string[];
  /** How a suggestion shows it. The fixed filters are never suggested. */
  label?: Localized;
}

const BREATH_WORDS = ['breath', 'pranayama', 'respiración'];

const concept = (
  kind: TagKind,
  value: string,
  names: string[],
  label?: Localized,
): Concept => ({ tag: `${kind}:${value}`, kind, value, names, label });

const termNames = (term: Term): string[] => [
  ...namesOf(term),
  ...(term.kind === 'breath' && term.sanskrit
    ? BREATH_WORDS.map(word => `${term.sanskrit} ${word}`)
    : []),
];

export const conceptsOf = (terms: Term[], teachers: Teacher[]): Concept[] => [
  ...Object.entries(FILTER_VALUE_NAMES).flatMap(([filter, values]) =>
    Object.entries(values).map(([value, names]) =>
      concept(filter as FilterName, value, names.split('|')),
    ),
  ),
  ...DURATION_BUCKETS.map(bucket => concept('duration', bucket, [])),
  ...terms.map(term => concept(term.kind, term.id, termNames(term), term.name)),
  ...teachers.map(({ id, name }) =>
    concept('teacher', id, [name], { en: name, es: null }),
  ),
];
