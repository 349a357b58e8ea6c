import { setImmediate } from 'node:timers/promises';
import type {
  Difference,
  Fault,
  Section,
} from '@remanso/core/model/publishing';
import { isEqual } from 'lodash-es';

const TURN_MS = 10;

export type Complain = (field: string, message: string) => void;

/** What a publication would do, and what stands in its way. */
export interface Plan {
  faults: Fault[];
  differences: Difference[];
}

/** Goes through a long list, letting other requests be served meanwhile. */
export const inTurns = async <T>(
  list: T[],
  visit: (entry: T, index: number) => void,
): Promise<void> => {
  let turnStart = performance.now();
  for (const [index, entry] of list.entries()) {
    visit(entry, index);
    if (performance.now() - turnStart > TURN_MS) {
      await setImmediate();
      turnStart = performance.now();
    }
  }
};

interface SectionChanges<Change, Entry> {
  section: Section;
  changes: Change[];
  /** The stored records by id, which the changed ones replace. */
  records: Map<string, Entry>;
  /** The record as the change leaves it, or nothing if it makes none. */
  apply(
    change: Change,
    stored: Entry | undefined,
    complain: Complain,
  ): Entry | undefined;
}

/** Adds one section's changes to the plan, and returns the records to write. */
export const planSection = async <
  Change extends { id: string },
  Entry extends Record<string, unknown>,
>(
  plan: Plan,
  { section, changes, records, apply }: SectionChanges<Change, Entry>,
): Promise<Entry[]> => {
  const seen = new Set<string>();
  const changed: Entry[] = [];
  await inTurns(changes, (change, index) => {
    const { id } = change;
    const complain: Complain = (field, message) =>
      plan.faults.push({ section, index, field, message });
    if (seen.has(id)) {
      return complain('id', `“${id}” is given more than once`);
    }
    seen.add(id);
    const stored = records.get(id);
    const record = apply(change, stored, complain);
    const fields = Object.keys(stored ?? {}).filter(
      field => !isEqual(stored?.[field], record?.[field]),
    );
    if (record && (!stored || fields.length)) {
      const action = stored ? 'update' : 'create';
      plan.differences.push({ section, id, action, fields });
      records.set(id, record);
      changed.push(record);
    }
  });
  return changed;
};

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

export const byId = <T extends { id: string }>(list: T[]): Map<string, T> =>
  new Map(list.map(entry => [entry.id, entry]));
