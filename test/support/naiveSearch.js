import { understand } from '../../backend/src/search/understand';
import { namedIn } from '../../backend/src/search/glossary';
import { significant, wordsOf } from '../../backend/src/vocabulary/spelling';
import { LEVELS } from '../../core/model/catalog';
import { FILTER_NAMES } from '../../core/model/search';
import { posesAmong } from '../../core/rules/avoidance';
import { durationBucket, wholeMinutes } from '../../core/rules/duration';
import { NOW, TERMS } from './searchIndex';

const TERMS_BY_ID = new Map(TERMS.map(term => [term.id, term]));

export const valuesOf = ({ card, termIds }, filter) =>
  ({
    type: [card.type],
    style: termIds.filter(id => TERMS_BY_ID.get(id).kind === 'style'),
    benefit: card.benefits,
    teacher: card.teacherId ? [card.teacherId] : [],
    duration: [durationBucket(card.durationSec)],
    level: card.level === 'all' ? LEVELS : [card.level],
    language: card.languages,
  })[filter];

const tagsOf = listing => [
  `minutes:${wholeMinutes(listing.card.durationSec)}`,
  ...FILTER_NAMES.flatMap(name =>
    valuesOf(listing, name).map(value => `${name}:${value}`),
  ),
  ...listing.termIds
    .map(id => TERMS_BY_ID.get(id))
    .flatMap(({ kind, id, families }) => [
      `${kind}:${id}`,
      ...families.map(family => `family:${family}`),
    ]),
];

const keysOf = words => words.map(({ key }) => key);

const says = ({ titles }, words) =>
  titles.some(title =>
    ` ${title.join(' ')} `.includes(` ${keysOf(words).join(' ')} `),
  );

const satisfies = (item, { role, words, tags, keys, adjacent }) => {
  const isTagged = tags.some(tag => item.tags.includes(tag));
  const isWritten =
    keys.every(choices =>
      item.titles.flat().some(key => choices.includes(key)),
    ) &&
    (!adjacent || says(item, words));
  return role === 'excluded'
    ? !isTagged || isWritten
    : isTagged || isWritten || tags.some(tag => item.named.includes(tag));
};

/** Search with no postings: it reads a phrase the same way, then looks at every item. */
export const naiveSearchOf = index => {
  const items = index.listings.map(listing => {
    const sentences = Object.values(listing.card.title)
      .filter(Boolean)
      .map(wordsOf);
    return {
      ...listing,
      tags: tagsOf(listing),
      titles: sentences.map(significant).map(keysOf),
      named: sentences
        .flatMap(words => namedIn(words, index.glossary))
        .map(({ tag }) => tag),
    };
  });

  return query => {
    const clauses = understand(index, query.q);
    const binding = clauses.some(({ role }) => role === 'required')
      ? clauses.filter(({ role }) => role !== 'optional')
      : clauses;
    const avoided = posesAmong(query.without ?? [], TERMS);
    return items.filter(
      item =>
        (binding.every(clause => satisfies(item, clause)) ||
          says(
            item,
            clauses.flatMap(({ words }) => words),
          )) &&
        FILTER_NAMES.every(
          name =>
            !query[name] ||
            valuesOf(item, name).some(value => query[name].includes(value)),
        ) &&
        !item.termIds.some(id => avoided.has(id)) &&
        (!query.fresh || NOW - item.publishedAt <= 14 * 86_400_000),
    );
  };
};
