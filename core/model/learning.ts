import type { ContentCard } from './catalog';
import type { Localized } from './language';

export interface Enrollment {
  id: string;
  userId: string;
  courseId: string;
  course: ContentCard;
  /** In the order in which they were finished. */
  completedLessonIds: string[];
  status: 'enrolled' | 'completed';
  startedAt: string;
  /** When a lesson was last taken, or else `startedAt`. */
  activeAt: string;
  completedAt: string | null;
}

export interface Certificate {
  id: string;
  userId: string;
  courseId: string;
  serial: string;
  name: string;
  courseTitle: Localized;
  teacherName: string | null;
  ceuHours: number;
  /** When the last lesson was finished, however late that was synced. */
  issuedAt: string;
  /** The member's own date at that moment, as `2027-01-07`. */
  completedOn: string;
  /** The public page that confirms it. */
  verifyUrl: string;
}
