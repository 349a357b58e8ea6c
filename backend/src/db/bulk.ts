import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues, omit, snakeCase } from 'lodash-es';
import type { Database } from './connect';

/** Like `inArray`, but as one parameter, so that the list may be of any length. */
export const isAnyOf = (column: PgColumn, values: string[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

/** Whole rows travel as one JSON parameter, many times faster than `values()`. */
const selectRows = (table: PgTable, rows: object[]): SQL => {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(columns.join())})`;
};

export const insertRows = async <T extends PgTable>(
  db: Database,
  table: T,
  rows: T['$inferSelect'][],
): Promise<void> => {
  await db.insert(table).select(selectRows(table, rows));
};

export const replaceRows = async <T extends PgTable>(
  db: Database,
  table: T,
  outgoing: SQL,
  rows: T['$inferSelect'][],
): Promise<void> => {
  await db.delete(table).where(outgoing);
  await insertRows(db, table, rows);
};

export const upsertRows = async <T extends PgTable & { id: PgColumn }>(
  db: Database,
  table: T,
  rows: T['$inferSelect'][],
): Promise<void> => {
  await db
    .insert<PgTable>(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({
      target: table.id,
      // Setting `id` would take a lock that blocks inserts referencing the row.
      set: mapValues(
        omit(getTableColumns<PgTable>(table), 'id'),
        (_column, key) => sql`excluded.${sql.identifier(snakeCase(key))}`,
      ),
    });
};
