/** PostgreSQL's classes for connections, resources and shutdowns, and the network's errors. */
const OUTAGE_CODE =
  /^(08|53|57P|E(CONNRE|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_))/;

/** The errors that pg raises itself carry no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Whether an error means that the database is away, so that a later try may work. */
export const isOutage = (error: unknown): boolean =>
  error instanceof Error &&
  (OUTAGE_CODE.test(String((error as NodeJS.ErrnoException).code)) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isOutage(error.cause));
