import type { TermKind } from '@remanso/core/model/vocabulary';
import type { TermRecord } from '@remanso/core/validation/publishing';
import { compact, uniq } from 'lodash-es';
import { createLookup, type Lookup } from '../lookup';

export const TAG_FIELDS = ['styles', 'poses', 'props', 'topics'] as const;
export type TagField = (typeof TAG_FIELDS)[number];

export const FIELD_OF_KIND: Record<TermKind, TagField> = {
  style: 'styles',
  pose: 'poses',
  breath: 'poses',
  prop: 'props',
  area: 'topics',
  family: 'topics',
  subject: 'topics',
};

export type Tag = Pick<TermRecord, 'id' | 'kind'>;

/** Sorts an item's terms into the fields of their kinds. */
export const fileTags = (tags: Tag[]): Record<TagField, string[]> => {
  const fields: Record<TagField, string[]> = {
    styles: [],
    poses: [],
    props: [],
    topics: [],
  };
  for (const { id, kind } of uniq(tags)) {
    fields[FIELD_OF_KIND[kind]].push(id);
  }
  return fields;
};

/** An id outranks another term's name, and a name another's alias. */
export const termLookup = (noun: string, terms: TermRecord[]): Lookup<Tag> => {
  const named = (namesOf: (term: TermRecord) => (string | null)[]) =>
    terms.flatMap(term =>
      compact(namesOf(term)).map(name => [name, term] as const),
    );
  const ids = new Map(named(term => [term.id]));
  const names = createLookup(noun, [
    ...named(term => [term.nameEn, term.nameEs, term.sanskrit]),
    ...named(term => term.aliases),
    ...ids,
  ]);
  return { ...names, find: name => ids.get(name) ?? names.find(name) };
};
