import type { ErrorBody, ErrorCode } from '@remanso/core/errors/codes';
import { isAxiosError } from 'axios';

/** Why a request failed, as plain data that the store can hold. */
export interface RequestError {
  /** `offline` stands for no answer at all, a timeout included. */
  code: ErrorCode | 'offline';
  details?: Record<string, unknown>;
}

export const toRequestError = (error: unknown): RequestError => {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) {
    return { code: 'offline' };
  }
  return error.response.data?.error ?? { code: 'unavailable' };
};

export const errorCode = (error: unknown): RequestError['code'] | undefined =>
  (error as Partial<RequestError> | undefined)?.code;

/** The error's details, if it has that code. */
export const detailsOf = <Details>(
  error: unknown,
  code: ErrorCode,
): Details | undefined =>
  errorCode(error) === code
    ? (error as { details: Details }).details
    : undefined;
