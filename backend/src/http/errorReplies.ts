import { ERRORS, type ErrorBody } from '@remanso/core/errors/codes';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from './Refusal';

const asRefusal = (error: Error & { status?: number }): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  // Express and its body parsers mark the caller's faults with a 4xx status.
  if (error.status === 413) {
    return new Refusal('too_large');
  }
  if (error.status === 400 || error.status === 415) {
    return new Refusal('invalid_input', 'The request could not be read.');
  }
  return new Refusal('internal');
};

export const errorReplies =
  (log: Logger): ErrorRequestHandler =>
  (err, _req, res, _next) => {
    const { code, message, details } = asRefusal(err);
    const [status] = ERRORS[code];
    if (status >= 500) {
      log.error({ err }, 'request failed');
    }
    if (res.headersSent) {
      res.destroy();
      return;
    }
    res
      .status(status)
      .json({ error: { code, message, details } } satisfies ErrorBody);
  };
