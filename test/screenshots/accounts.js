import {
  EXPIRED_EMAIL,
  MEMBER_EMAIL,
  TEACHER_EMAIL,
} from '../../dev/sample/logins';

// Options for signUp. The sample accounts are shared, so scenarios must not change their data.

export const SAMPLE_MEMBER = {
  email: MEMBER_EMAIL,
  displayName: 'Elena Marsh',
  plan: 'annual',
};

export const SAMPLE_EXPIRED_MEMBER = {
  email: EXPIRED_EMAIL,
  displayName: 'Daniel Ortega',
  status: 'expired',
};

export const SAMPLE_TEACHER = {
  email: TEACHER_EMAIL,
  displayName: 'Camila Duarte',
  plan: 'annual',
};

export const NEW_MEMBER = {};

export const NON_MEMBER = { status: 'none' };
