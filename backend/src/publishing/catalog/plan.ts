import type {
  Difference,
  Fault,
  Section,
} from '@remanso/core/model/publishing';
import { inTurns } from '../inTurns';
import { changedFields } from '../records';

export type Complain = (field: string, message: string) => void;

/** What a publication would do, and what stands in its way. */
export interface Plan {
  faults: Fault[];
  differences: Difference[];
}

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
    if (!record) {
      return;
    }
    const fields = changedFields(stored, record);
    if (!stored || fields.length) {
      const action = stored ? 'update' : 'create';
      plan.differences.push({ section, id, action, fields });
      records.set(id, record);
      changed.push(record);
    }
  });
  return changed;
};
