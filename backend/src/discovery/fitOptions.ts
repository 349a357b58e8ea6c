import type { Benefit, ContentCard } from '@remanso/core/model/catalog';
import type { FitPart, FitRole } from '@remanso/core/model/discovery';
import { sumBy } from 'lodash-es';
import type { Tag } from '../search/concepts';
import { pageOf, ranksOf } from '../search/order';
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

/** The best of some items at each length: not practised lately, then by benefit and level. */
export const optionsAmong = (
  taste: Taste,
  items: ItemSet,
  {
    role,
    benefit,
    lengths,
  }: { role: FitRole; benefit: Benefit; lengths: number[] },
): Option[] => {
  const { index, user, practised } = taste;
  const wishes = [
    { weight: 6, met: items.new_difference(practised) },
    { weight: 2, met: index.tagged.anyOf([`benefit:${benefit}`]) },
    { weight: 1, met: index.tagged.anyOf([`level:${user.level}`]) },
  ];
  const ranks = [
    ...ranksOf(
      index,
      items,
      wishes.map(({ met }) => met),
      'relevance',
    ),
  ];
  return lengths.flatMap(minutes => {
    const lasting = index.tagged.anyOf([`minutes:${minutes}`]);
    const best = ranks.find(rank => rank.intersects(lasting));
    return pageOf(best ? [lasting.intersection(best)] : [], 0, 1).map(
      position => ({
        part: partOf(taste, role, index.listings[position]!.card),
        cost: sumBy(wishes, ({ weight, met }) =>
          met.has(position) ? 0 : weight,
        ),
      }),
    );
  });
};
