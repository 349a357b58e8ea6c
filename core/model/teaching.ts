import type { CeuCategory } from './catalog';
import type { Localized } from './language';

export const REQUEST_STATUSES = [
  'pending',
  'verified',
  'declined',
  'revoked',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export interface TeacherRequest {
  id: string;
  userId: string;
  displayName: string;
  email: string;
  school: string;
  registryNumber: string;
  status: RequestStatus;
  /** Why it was declined or revoked. */
  reason: string | null;
  requestedAt: string;
}

export const CEU_CATEGORY_NAMES: Record<CeuCategory, Localized> = {
  techniques: {
    en: 'Techniques, training and practice',
    es: 'Técnicas, formación y práctica',
  },
  anatomy: { en: 'Anatomy and physiology', es: 'Anatomía y fisiología' },
  humanities: { en: 'Yoga humanities', es: 'Humanidades del yoga' },
  professional: {
    en: 'Professional essentials',
    es: 'Fundamentos profesionales',
  },
};

export const CEU_SOURCES = ['course', 'training'] as const;

export interface CeuEntry {
  id: string;
  userId: string;
  source: (typeof CEU_SOURCES)[number];
  refId: string;
  title: Localized;
  category: CeuCategory;
  hours: number;
  earnedAt: string;
  /** The teacher's own date, as `2027-01-07`. */
  earnedOn: string;
  /** The time really played in a course's lessons. */
  secondsPlayed: number | null;
  certificate: { id: string; serial: string } | null;
}

export interface CeuTotals {
  totalHours: number;
  /** The latest year first. */
  byYear: { year: number; hours: number }[];
  byCategory: { category: CeuCategory; hours: number }[];
}

export interface CeuLedger extends CeuTotals {
  items: CeuEntry[];
}

export const PLATFORMS = ['ios', 'android'] as const;

/** What any account may know of a training. */
export interface TrainingOutline {
  id: string;
  title: Localized;
  description: Localized;
  place: string;
  startsOn: string | null;
  ceuHours: number;
  ceuCategory: CeuCategory;
  priceFull: number;
  currency: string;
}

/** A training as a verified teacher sees it. */
export interface Training extends TrainingOutline {
  priceTeacher: number;
  checkoutUrl: string;
  /** Platforms whose store does not allow this checkout link. */
  buyHiddenOn: string[];
}
