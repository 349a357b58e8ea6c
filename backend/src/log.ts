import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Query and mail errors quote their parameters, so only their code is kept. */
const describeError = (thrown: Error): object => {
  const error: NodeJS.ErrnoException =
    thrown instanceof DrizzleQueryError && thrown.cause ? thrown.cause : thrown;
  const quotesData =
    error instanceof pg.DatabaseError || 'responseCode' in error;
  return {
    type: error.name,
    code: error.code,
    message: quotesData ? undefined : error.message,
    frames: thrown.stack?.slice(String(thrown).length).trim(),
  };
};

export const createLog = (
  level: string,
  destination?: DestinationStream,
): Logger =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
