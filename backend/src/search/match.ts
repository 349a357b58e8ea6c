import type { Word } from '../vocabulary/spelling';
import { asTyped, type Clause } from './clause';
import type { ItemSet } from './postings';
import { phraseOf, type SearchIndex } from './searchIndex';

export interface Matches {
  items: ItemSet;
  /** Items in an earlier set rank above those that are not. */
  preferred: ItemSet[];
}

const inAll = (sets: ItemSet[]): ItemSet =>
  sets.reduce((items, set) => items.new_intersection(set));

const titledWith = (index: SearchIndex, keys: string[][]): ItemSet =>
  keys
    .map(choices => index.titleWords.anyOf(choices))
    .reduce((items, set) => items.intersection(set));

/** Narrows a set to the items whose title has the words side by side. */
const saying = (index: SearchIndex, words: Word[], items: ItemSet): ItemSet => {
  const phrase = phraseOf(words);
  items.forEach(position => {
    if (!index.phrases[position]!.some(title => title.includes(phrase))) {
      items.remove(position);
    }
  });
  return items;
};

/** The items that have all that a phrase asks for. */
export const match = (
  index: SearchIndex,
  clauses: Clause[],
  candidates: ItemSet,
): Matches => {
  const items = candidates.clone();
  const veryPoses: ItemSet[] = [];
  const inTitle: ItemSet[] = [];
  const asFiltered: ItemSet[] = [];
  const liked: ItemSet[] = [];
  const isNarrowed = clauses.some(({ role }) => role === 'required');

  for (const clause of clauses) {
    const { role, words, tags, keys, adjacent, namesPose, chips } = clause;
    const tagged = index.tagged.anyOf(tags);
    const written = titledWith(index, keys);
    if (role === 'excluded') {
      const promised = saying(index, words, written);
      items.difference(tagged.difference(promised));
      liked.push(promised);
      continue;
    }
    const titled = index.titled.anyOf(tags);
    if (namesPose) {
      // "Plank" finds a title that says "Side Plank", but after every plank.
      veryPoses.push(tagged.new_union(titled));
    }
    titled.union(
      adjacent ? saying(index, words, written.difference(titled)) : written,
    );
    if (role === 'optional' && isNarrowed) {
      liked.push(tagged, titled);
      continue;
    }
    items.intersection(tagged.new_union(titled));
    inTitle.push(titled);
    if (chips.length > 0) {
      asFiltered.push(tagged);
    }
  }

  // However the phrase was understood, a title that says it is found.
  const words = clauses.flatMap(clause => clause.words);
  const missed = titledWith(index, asTyped(words))
    .intersection(candidates)
    .difference(items);
  return {
    items: items.union(saying(index, words, missed)),
    preferred: [
      index.wholeTitles.anyOf([phraseOf(words)]),
      ...veryPoses,
      ...(inTitle.length > 0 ? [inAll(inTitle)] : []),
      ...asFiltered,
      ...liked,
      ...inTitle,
    ],
  };
};
