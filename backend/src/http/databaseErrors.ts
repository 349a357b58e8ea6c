import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { isOutage } from '../db/outage';
import { Refusal } from './Refusal';

/** Whether a write failed because the account that owns the row was deleted. */
const isOwnerViolation = ({ cause }: Error): boolean =>
  cause instanceof pg.DatabaseError &&
  Boolean(cause.constraint?.endsWith('_users_id_fk'));

export const translateDatabaseErrors =
  (log: Logger): ErrorRequestHandler =>
  (err, _req, _res, next) => {
    if (isOutage(err)) {
      log.warn({ err }, 'database unavailable');
      next(new Refusal('unavailable'));
    } else if (isOwnerViolation(err)) {
      next(new Refusal('unauthorized'));
    } else {
      next(err);
    }
  };
