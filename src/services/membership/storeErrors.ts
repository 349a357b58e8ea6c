import { isAxiosError } from 'axios';
import type { BillingOutcome } from '../../types/billing';

const STORE_TIMEOUT_MS = 15_000;

type StoreError = Error & { code?: string };

/** Rejects with the code `unreachable` if `query` does not settle in `STORE_TIMEOUT_MS`. */
export const withStoreTimeout = <Result>(
  query: Promise<Result>,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `Store query timed out after ${STORE_TIMEOUT_MS} ms`;
      reject(Object.assign(new Error(message), { code: 'unreachable' }));
    }, STORE_TIMEOUT_MS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Converts a store module's rejection to an outcome, and rethrows backend errors. */
export const handleStoreError = (error: StoreError): BillingOutcome => {
  if (isAxiosError(error)) {
    throw error;
  }
  switch (error.code) {
    case 'cancelled':
    case 'pending':
      return { kind: error.code };
    case 'owned':
    case 'unreachable':
    case 'declined':
      return { kind: 'refused', reason: error.code };
    case 'refused':
      return { kind: 'refused', reason: 'declined', message: error.message };
    default:
      return { kind: 'refused', reason: 'failed' };
  }
};
