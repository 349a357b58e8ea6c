import type { Benefit, ContentCard, ContentType, Level } from './catalog';
import type { Language, Localized } from './language';

export const PAGE_SIZE = 20;
export const MAX_PHRASE_LENGTH = 200;

export const DURATION_BUCKETS = ['0-10', '11-30', '31-60', '61-90'] as const;
export type DurationBucket = (typeof DURATION_BUCKETS)[number];

export const SORTS = ['relevance', 'newest', 'shortest', 'longest'] as const;
export type Sort = (typeof SORTS)[number];

export const FILTER_NAMES = [
  'type',
  'style',
  'benefit',
  'teacher',
  'duration',
  'level',
  'language',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** An item must match every filter that is set, by any one of its values. */
export interface Filters {
  type?: ContentType[];
  style?: string[];
  benefit?: Benefit[];
  teacher?: string[];
  duration?: DurationBucket[];
  level?: Level[];
  language?: Language[];
}

/** The parameters of `GET /content`. Lists travel separated by commas. */
export interface ContentQuery extends Filters {
  q?: string;
  /** Poses or families whose classes are left out. */
  without?: string[];
  /** Only what was published in the last 14 days. */
  fresh?: boolean;
  sort?: Sort;
  facets?: boolean;
  page?: number;
  /** The first page's `asOf`, so that later pages ignore newer items. */
  asOf?: string;
}

/** A part of the typed phrase that was understood as a filter. */
export interface PhrasePart {
  filter: FilterName | 'minutes' | 'area' | 'without';
  /** An id or, for minutes, "20", "20–30", "≤20" or "≥20". */
  value: string;
  /** Where its words stand in `q`, so that the app can take them out. */
  start: number;
  end: number;
}

/** For each value, how many items choosing it in that filter would give, if any. */
export type FacetCounts = Record<FilterName, Record<string, number>>;

export interface ContentPage {
  items: ContentCard[];
  total: number;
  asOf: string;
  understood: PhrasePart[];
  facets?: FacetCounts;
}

export interface Suggestion {
  kind: 'term' | 'teacher' | 'item';
  id: string;
  label: Localized;
}
