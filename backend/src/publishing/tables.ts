import { MEDIA_KINDS } from '@remanso/core/model/publishing';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../db/columns';

export const mediaKind = pgEnum('media_kind', MEDIA_KINDS);

/** What MEDIA_DIR holds. A row is added once its files are in place. */
export const storedMedia = pgTable('stored_media', {
  key: text().primaryKey(),
  kind: mediaKind().notNull(),
  durationSec: integer().notNull(),
});

export const editorChanges = pgTable(
  'editor_changes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    at: moment().notNull(),
    action: text().notNull(),
    subject: text().notNull(),
    fields: text().array().notNull().default([]),
    /** The only place that names a member, so the entry goes with the account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.userId)],
);
