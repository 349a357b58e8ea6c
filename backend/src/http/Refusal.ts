import { ERRORS, type ErrorCode } from '@remanso/core/errors/codes';

/** Thrown anywhere under a route, it becomes that code's error reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}
