/** SQLSTATEs for connection failures, idle-transaction timeouts, deadlocks, exhausted resources, statement timeouts and shutdowns. */
const TRANSIENT_SQL_STATE = /^(08|25P03|40P01|53|57)/;

const NETWORK_ERROR_CODE = /^E(CONNRE|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)/;

/** The errors that pg raises itself carry no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Whether `error` is a transient database failure, so that a retry may succeed. */
export const isOutage = (error: unknown): boolean => {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', message, cause }: NodeJS.ErrnoException = error;
  return (
    TRANSIENT_SQL_STATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message) ||
    isOutage(cause)
  );
};
