import { sql, type SQL } from 'drizzle-orm';
import { omitBy } from 'lodash-es';
import type { Database } from '../db/connect';

type Row = Record<string, unknown>;

type ForeignKey = {
  child: string;
  childColumns: string;
  parent: string;
  parentColumns: string;
};

// On Google Play, a purchase's id is also the token that claims it.
const SECRET_COLUMN = /(token|hash|secret|purchase_id)$/;

const columnsOf = (table: SQL, numbers: SQL): SQL => sql`(
  select string_agg(quote_ident(attname), ',' order by array_position(${numbers}, attnum))
  from pg_attribute where attrelid = ${table} and attnum = any(${numbers}))`;

const FOREIGN_KEYS = sql`
  select conrelid::regclass as child, confrelid::regclass as parent,
    ${columnsOf(sql`conrelid`, sql`conkey`)} as "childColumns",
    ${columnsOf(sql`confrelid`, sql`confkey`)} as "parentColumns"
  from pg_constraint where contype = 'f' order by conname`;

/** Follows foreign keys out from `users`, so a new table needs no change here. */
const ownedRows = (keys: ForeignKey[], userId: string): Map<string, SQL> => {
  const owned = new Map([['users', sql`from users r where id = ${userId}`]]);
  for (const [table, parents] of owned) {
    for (const { child, childColumns, parent, parentColumns } of keys) {
      if (parent === table && !owned.has(child)) {
        owned.set(
          child,
          sql`from ${sql.raw(child)} r
            where (${sql.raw(childColumns)}) in (select ${sql.raw(parentColumns)} ${parents})`,
        );
      }
    }
  }
  return owned;
};

/** All that is stored of an account, by table, as of one moment. */
export const exportData = (
  db: Database,
  userId: string,
): Promise<Record<string, Row[]>> =>
  db.transaction(
    async tx => {
      const keys = await tx.execute<ForeignKey>(FOREIGN_KEYS);
      const data: Record<string, Row[]> = {};
      for (const [table, owned] of ownedRows(keys.rows, userId)) {
        const { rows } = await tx.execute<{ row: Row }>(
          sql`select to_json(r) as row ${owned}`,
        );
        data[table] = rows.map(({ row }) =>
          omitBy(row, (_value, column) => SECRET_COLUMN.test(column)),
        );
      }
      return data;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
