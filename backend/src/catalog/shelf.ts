import type { ContentCard, Teacher } from '@remanso/core/model/catalog';
import { LANGUAGES } from '@remanso/core/model/language';
import type { Term } from '@remanso/core/model/vocabulary';
import { sumBy } from 'lodash-es';
import { imageUrl } from '../media/images';
import { inTurns } from './inTurns';
import type { Listing, Stock } from './stock';

/** What members see of the catalog during one stretch of time. */
export interface Shelf {
  revision: number;
  /** Published and withdrawn items. */
  cards: Map<string, ContentCard>;
  /** Published items, newest first. */
  listings: Listing[];
  teachers: Teacher[];
  terms: Term[];
  /** It holds from the last publication until the next scheduled one. */
  from: number;
  until: number;
}

/** A series lasts as long as its lessons, in the languages that they all have. */
const withLessons = (
  card: ContentCard,
  lessons: ContentCard[],
): ContentCard => {
  const shared = LANGUAGES.filter(language =>
    lessons.every(({ languages }) => languages.includes(language)),
  );
  return {
    ...card,
    lessonIds: lessons.map(({ id }) => id),
    durationSec: sumBy(lessons, 'durationSec'),
    languages: shared.length > 0 ? shared : [...LANGUAGES],
  };
};

const newestFirst = (a: Listing, b: Listing): number =>
  b.publishedAt - a.publishedAt || (a.card.id < b.card.id ? -1 : 1);

export const shelve = async (
  stock: Stock,
  publicUrl: string,
  now: number,
): Promise<Shelf> => {
  const cards = new Map<string, ContentCard>();
  const listings: Listing[] = [];
  const classCounts = new Map<string | null, number>();
  let from = -Infinity;
  let until = Infinity;

  // A teacher's name and a series' lessons change without the item itself.
  const currentCard = ({ card }: Listing): ContentCard => {
    const teacherName = stock.teachers.get(card.teacherId ?? '')?.name ?? null;
    const named =
      teacherName === card.teacherName ? card : { ...card, teacherName };
    const lessons = card.lessonIds
      ?.map(id => stock.listings.get(id)!)
      .filter(lesson => lesson.publishedAt <= now)
      .map(lesson => lesson.card);
    return lessons ? withLessons(named, lessons) : named;
  };

  await inTurns([...stock.listings.values()], listing => {
    if (listing.publishedAt > now) {
      until = Math.min(until, listing.publishedAt);
      return;
    }
    from = Math.max(from, listing.publishedAt);
    const card = currentCard(listing);
    cards.set(card.id, card);
    if (!card.withdrawn) {
      listings.push(card === listing.card ? listing : { ...listing, card });
      classCounts.set(
        card.teacherId,
        (classCounts.get(card.teacherId) ?? 0) + 1,
      );
    }
  });

  return {
    revision: stock.revision,
    cards,
    listings: listings.sort(newestFirst),
    teachers: [...stock.teachers.values()].map(teacher => ({
      id: teacher.id,
      name: teacher.name,
      bio: { en: teacher.bioEn, es: teacher.bioEs },
      photoUrl:
        teacher.photoKey && imageUrl(publicUrl, teacher.photoKey, 'card'),
      classCount: classCounts.get(teacher.id) ?? 0,
    })),
    terms: [...stock.terms.values()],
    from,
    until,
  };
};
