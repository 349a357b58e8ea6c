export const MEMBER_EMAIL = 'member@remanso.test';
export const EXPIRED_EMAIL = 'expired@remanso.test';
export const TEACHER_EMAIL = 'teacher@remanso.test';

/** Sample accounts. They sign in like anyone else, with a code from the local inbox. */
export const TEST_LOGINS: { email: string; label: string }[] = [
  { email: MEMBER_EMAIL, label: 'Annual member with months of practice' },
  { email: EXPIRED_EMAIL, label: 'Expired member with saved classes' },
  { email: TEACHER_EMAIL, label: 'Verified teacher with a CEU ledger' },
];
