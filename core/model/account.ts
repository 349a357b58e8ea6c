import type { Benefit, Level } from './catalog';
import type { Language } from './language';
import type { Entitlement } from './membership';

export const TEACHER_STATUSES = ['none', 'pending', 'verified'] as const;
export type TeacherStatus = (typeof TEACHER_STATUSES)[number];

export interface User {
  id: string;
  authId: string;
  displayName: string;
  email: string;
  phone: string | null;
  language: Language;
  interests: Benefit[];
  level: Level;
  /** Poses and families that the member prefers to leave out. */
  avoided: string[];
  hideAvoided: boolean;
  onboarded: boolean;
  isTeacher: boolean;
  teacherStatus: TeacherStatus;
  createdAt: string;
}

export interface Account {
  user: User;
  entitlement: Entitlement;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type SignedIn = Tokens & Account;
