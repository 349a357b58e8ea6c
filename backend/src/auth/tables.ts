import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { moment } from '../db/columns';

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    createdAt: moment().notNull(),
  },
  table => [index().on(table.userId)],
);
