import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { item } from '../catalog/tables';

/** The items whose recording or body an account was once given. */
export const deliveries = pgTable(
  'deliveries',
  { userId: owner(), contentId: item() },
  table => [primaryKey({ columns: [table.userId, table.contentId] })],
);
