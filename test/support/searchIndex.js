import { search } from '../../backend/src/search/search';
import { buildIndex } from '../../backend/src/search/searchIndex';
import { shippedTerms } from '../../backend/src/vocabulary/shipped';

export const NOW = Date.parse('2027-03-01T00:00:00Z');
export const TERMS = shippedTerms();
export const TEACHERS = [
  { id: 'lucia', name: 'Lucía Ferrer' },
  { id: 'noor', name: 'Noor Haddad' },
];

/** A listing that was published `age` days ago. */
const listingOf = (
  { title = '', titleEs = null, tags = [], ...card },
  age,
) => ({
  card: {
    id: title,
    type: 'practice',
    title: { en: title, es: titleEs },
    teacherId: null,
    benefits: [],
    level: 'intermediate',
    durationSec: 2700,
    languages: ['en'],
    ...card,
  },
  termIds: tags,
  publishedAt: NOW - age * 86_400_000,
  addedIn: 1,
});

/** An index over the shipped vocabulary and these items, the newest first. */
export const indexOf = items =>
  buildIndex({
    revision: 1,
    listings: items.map(listingOf),
    terms: TERMS,
    teachers: TEACHERS,
  });

export const idsFound = (index, q, query) =>
  search(index, { q, ...query }, NOW).items.map(({ id }) => id);
