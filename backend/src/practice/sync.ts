import type {
  PracticeRecords,
  RecordKind,
  RecordLists,
  RecordResult,
  SyncReply,
} from '@remanso/core/model/practice';
import { byKind, keyOf, mergeRecords } from '@remanso/core/rules/records';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { settleLessons } from '../learning/completion';
import { ADMIT, type Arrival } from './admit';
import { recordWriter } from './write';

interface Sorted<Kind extends RecordKind> {
  results: RecordResult[];
  /** One for each key, since a statement can write a row only once. */
  records: PracticeRecords[Kind][];
}

const sortOut = <Kind extends RecordKind>(
  kind: Kind,
  inputs: unknown[],
  arrival: Arrival,
): Sorted<Kind> => {
  const records = new Map<string, PracticeRecords[Kind]>();
  const results = inputs.map((input): RecordResult => {
    try {
      const record = ADMIT[kind](input, arrival);
      const key = keyOf(kind, record);
      records.set(key, mergeRecords(kind, records.get(key), record));
      return { status: 'accepted' };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const { code, message } = error;
      return { status: 'refused', error: { code, message } };
    }
  });
  return { results, records: [...records.values()] };
};

export type SyncPractice = (
  userId: string,
  batch: Partial<Record<RecordKind, unknown[]>>,
) => Promise<SyncReply>;

export const createPracticeSync = (context: Context): SyncPractice => {
  const { db, catalog } = context;
  const write = recordWriter(db);

  const store = (userId: string, records: RecordLists): Promise<number> => {
    const completed = records.progress
      .filter(progress => progress.completedAt)
      .map(progress => progress.contentId);
    if (completed.length === 0) {
      return write(userId, records);
    }
    return db.transaction(async tx => {
      const revision = await recordWriter(tx)(userId, records);
      await settleLessons(tx, userId, completed);
      return revision;
    });
  };

  return async (userId, batch) => {
    const now = context.now().toISOString();
    const sorted = byKind(kind =>
      sortOut(kind, batch[kind] ?? [], { catalog, now }),
    );
    const revision = await store(
      userId,
      byKind(kind => sorted[kind].records) as RecordLists,
    );
    return { ...byKind(kind => sorted[kind].results), revision, now };
  };
};
