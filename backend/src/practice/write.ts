import {
  RECORD_KEYS,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
} from '@remanso/core/model/practice';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues, memoize, omit, snakeCase } from 'lodash-es';
import type { Database } from '../db/connect';
import {
  playbackProgress,
  practiceRevisions,
  practiceSessions,
  savedItems,
  weeklyGoals,
} from './tables';

type Merge = (stored: PgColumn, sent: SQL) => SQL;

const lastWritten: Merge = (stored, sent) =>
  sql`case when excluded.updated_at >= ${stored.table}.updated_at then ${sent} else ${stored} end`;
const greatest: Merge = (stored, sent) => sql`greatest(${stored}, ${sent})`;
const least: Merge = (stored, sent) => sql`least(${stored}, ${sent})`;

/** `mergeRecords`, in SQL, so that a write needs no read before it. */
const STORES: Record<RecordKind, [PgTable, Record<string, Merge>]> = {
  progress: [
    playbackProgress,
    { positionSec: lastWritten, percent: lastWritten, completedAt: least },
  ],
  sessions: [
    practiceSessions,
    { secondsPlayed: greatest, minutes: greatest, deleted: greatest },
  ],
  saves: [savedItems, { saved: lastWritten }],
  goals: [
    weeklyGoals,
    { metric: lastWritten, target: lastWritten, weekStartsOn: lastWritten },
  ],
};

const upsert = (db: Database, kind: RecordKind) => {
  const [table, merges] = STORES[kind];
  const columns = getTableColumns(table);
  // Each table starts with the two columns that `turn` supplies.
  const sent = Object.entries(omit(columns, 'userId', 'revision')).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return db
    .insert(table)
    .select(
      sql`select * from turn, json_to_recordset(${sql.placeholder(kind)}) as sent(${sql.raw(sent.join())})`,
    )
    .onConflictDoUpdate({
      target: [columns.userId!, columns[RECORD_KEYS[kind]]!],
      set: mapValues(
        { ...merges, revision: greatest, updatedAt: greatest },
        (merge, key) =>
          merge(columns[key]!, sql`excluded.${sql.identifier(snakeCase(key))}`),
      ),
    });
};

const prepareWrite = (db: Database, kinds: RecordKind[]) => {
  const turn = db.$with('turn').as(
    db
      .insert(practiceRevisions)
      .values({ userId: sql.placeholder('userId'), revision: 1 })
      .onConflictDoUpdate({
        target: practiceRevisions.userId,
        set: { revision: sql`${practiceRevisions.revision} + 1` },
      })
      .returning(),
  );
  return db
    .with(turn, ...kinds.map(kind => db.$with(kind).as(upsert(db, kind))))
    .select({ revision: turn.revision })
    .from(turn)
    .prepare(['write_practice', ...kinds].join('_'));
};

/** Stores records of any kinds in one statement, and gives the account's new revision. */
export type WriteRecords = (
  userId: string,
  records: RecordLists,
) => Promise<number>;

export const recordWriter = (db: Database): WriteRecords => {
  const statementFor = memoize(
    (kinds: RecordKind[]) => prepareWrite(db, kinds),
    String,
  );
  return async (userId, records) => {
    const kinds = RECORD_KINDS.filter(kind => records[kind].length > 0);
    const [turn] = await statementFor(kinds).execute({
      userId,
      ...mapValues(records, list => JSON.stringify(list)),
    });
    return turn!.revision;
  };
};
