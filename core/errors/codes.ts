import { ACCOUNT_ERRORS } from './account';
import { COMMON_ERRORS } from './common';
import { LEARNING_ERRORS } from './learning';
import { LIBRARY_ERRORS } from './library';
import { MEMBERSHIP_ERRORS } from './membership';
import { PRACTICE_ERRORS } from './practice';
import { PUBLISHING_ERRORS } from './publishing';

/** Each code's HTTP status and message. The app translates by code. */
export const ERRORS = {
  ...COMMON_ERRORS,
  ...ACCOUNT_ERRORS,
  ...MEMBERSHIP_ERRORS,
  ...PRACTICE_ERRORS,
  ...LIBRARY_ERRORS,
  ...LEARNING_ERRORS,
  ...PUBLISHING_ERRORS,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    details?: Record<string, unknown>;
  };
}
