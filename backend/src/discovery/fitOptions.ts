import type { Benefit, ContentCard } from '@remanso/core/model/catalog';
import type { FitPart, FitRole } from '@remanso/core/model/discovery';
import { sumBy } from 'lodash-es';
import type { Tag } from '../search/concepts';
import { ranksOf } from '../search/order';
import type { ItemSet } from '../search/postings';
import type { SearchIndex } from '../search/searchIndex';
import type { Taste } from './taste';

/** A part that a session could have, and how far it is from the ideal one. */
export interface Option {
  part: FitPart;
  cost: number;
}

const ROLE_TAGS: Record<FitRole, Tag[]> = {
  breath: ['type:pranayama'],
  practice: ['type:practice'],
  closing: ['type:meditation', 'type:sound-bath', 'style:yoga-nidra'],
};

export const itemsFor = ({ tagged }: SearchIndex, role: FitRole): ItemSet => {
  const items = tagged.anyOf(ROLE_TAGS[role]);
  return role === 'closing'
    ? items
    : items.difference(tagged.anyOf(ROLE_TAGS.closing));
};

export const partOf = (
  taste: Taste,
  role: FitRole,
  card: ContentCard,
): FitPart => {
  const recording = card.recordings.find(
    ({ language }) => language === taste.language,
  );
  return { role, card, durationSec: (recording ?? card).durationSec };
};

/** Returns the best of `items` for each of `lengths`: not recently practised, then by benefit and level. */
export const findBestOptions = (
  taste: Taste,
  items: ItemSet,
  {
    role,
    benefit,
    lengths,
  }: { role: FitRole; benefit: Benefit; lengths: number[] },
): Option[] => {
  const { index, user, practised } = taste;
  const preferences = [
    { weight: 6, matches: items.new_difference(practised) },
    { weight: 2, matches: index.tagged.anyOf([`benefit:${benefit}`]) },
    { weight: 1, matches: index.tagged.anyOf([`level:${user.level}`]) },
  ];
  const ranks = [
    ...ranksOf(
      index,
      items,
      preferences.map(({ matches }) => matches),
      'relevance',
    ),
  ];
  return lengths.flatMap(minutes => {
    for (const rank of ranks) {
      const position = index.tagged.findFirstIn(rank, `minutes:${minutes}`);
      if (position !== undefined) {
        return {
          part: partOf(taste, role, index.listings[position]!.card),
          cost: sumBy(preferences, ({ weight, matches }) =>
            matches.has(position) ? 0 : weight,
          ),
        };
      }
    }
    return [];
  });
};
