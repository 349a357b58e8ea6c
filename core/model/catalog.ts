import type { ByLanguage, Language, Localized } from './language';

export const CONTENT_TYPES = [
  'practice',
  'meditation',
  'pranayama',
  'article',
  'course',
  'challenge',
  'sound-bath',
  'mantra',
  'docuseries',
  'lifestyle',
] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const BENEFITS = [
  'waking-energised',
  'calm',
  'strength',
  'focus',
  'sleep',
  'flexibility',
  'mobility',
  'longevity',
] as const;
export type Benefit = (typeof BENEFITS)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const CONTENT_LEVELS = [...LEVELS, 'all'] as const;
export type ContentLevel = (typeof CONTENT_LEVELS)[number];

export const RECORDING_KINDS = ['video', 'audio'] as const;
export type RecordingKind = (typeof RECORDING_KINDS)[number];

/** The subjects under which registries count continuing education. */
export const CEU_CATEGORIES = [
  'techniques',
  'anatomy',
  'humanities',
  'professional',
] as const;
export type CeuCategory = (typeof CEU_CATEGORIES)[number];

/**
 * How an item is taken: played, read, or followed lesson by lesson.
 * A docuseries is a `series`, and each episode a `video` of the same type.
 */
export type ContentFormat = RecordingKind | 'text' | 'series';

export interface Recording {
  language: Language;
  kind: RecordingKind;
  durationSec: number;
}

/** What lists show of an item. It is the same for every account. */
export interface ContentCard {
  id: string;
  type: ContentType;
  format: ContentFormat;
  title: Localized;
  teacherId: string | null;
  teacherName: string | null;
  styles: string[];
  benefits: Benefit[];
  poses: string[];
  level: ContentLevel;
  /** The first recording's length, the reading time, or the lessons' sum. */
  durationSec: number;
  posterUrl: string;
  /** The languages in which it is spoken or, for text, written. */
  languages: Language[];
  recordings: Recording[];
  isFree: boolean;
  publishedAt: string;
  /** A series' lessons, in order. */
  lessonIds?: string[];
  withdrawn?: true;
}

export interface PoseCue {
  poseId: string;
  startSec: number;
}

export interface ContentItem extends ContentCard {
  description: Localized;
  heroUrl: string;
  props: string[];
  /** Body areas and subjects, as vocabulary ids. */
  topics: string[];
  timelines: ByLanguage<PoseCue[]>;
  captionLanguages: Language[];
  /** The bodies that this account may read; null when there is none. */
  bodyHtml: ByLanguage<string> | null;
  lessons: ContentCard[];
  ceuHours: number;
  ceuCategory: CeuCategory;
  certificateEnabled: boolean;
}

export interface Teacher {
  id: string;
  name: string;
  bio: Localized;
  photoUrl: string | null;
  classCount: number;
}

export interface List<T> {
  items: T[];
}
