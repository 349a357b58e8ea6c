/** SQLSTATEs for connection failures, idle-transaction timeouts, deadlocks, exhausted resources, statement timeouts and shutdowns. */
const TRANSIENT_SQL_STATE = /^(08|25P03|40P01|53|57)/;

const NETWORK_ERROR_CODE = /^E(CONNRE|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)/;

/** The errors that pg raises itself carry no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;
const QUERY_TIMEOUT_MESSAGE = 'Query read timeout';

/** Returns `error` and its chain of causes. */
const listCauses = (error: unknown): NodeJS.ErrnoException[] =>
  error instanceof Error ? [error, ...listCauses(error.cause)] : [];

/** Whether pg's `query_timeout` expired, which leaves the connection in an unknown state. */
export const isQueryTimeout = (error: unknown): boolean =>
  listCauses(error).some(({ message }) => message === QUERY_TIMEOUT_MESSAGE);

/** Whether `error` is a transient database failure, so that a retry may succeed. */
export const isOutage = (error: unknown): boolean =>
  isQueryTimeout(error) ||
  listCauses(error).some(
    ({ code = '', message }) =>
      TRANSIENT_SQL_STATE.test(code) ||
      NETWORK_ERROR_CODE.test(code) ||
      CONNECTION_ERROR_MESSAGE.test(message),
  );
