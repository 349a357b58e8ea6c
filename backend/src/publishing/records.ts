import { isEqual } from 'lodash-es';

/** A change laid over a record. What the change leaves undefined stays. */
export const overlay = <T extends object>(base: T, change: Partial<T>): T => {
  const result = { ...base };
  for (const field in base) {
    if (change[field] !== undefined) {
      result[field] = change[field];
    }
  }
  return result;
};

export const changedFields = <T extends Record<string, unknown>>(
  stored: T | undefined,
  record: T,
): string[] =>
  stored
    ? Object.keys(stored).filter(
        field => !isEqual(stored[field], record[field]),
      )
    : [];

export const byId = <T extends { id: string }>(list: T[]): Map<string, T> =>
  new Map(list.map(entry => [entry.id, entry]));
