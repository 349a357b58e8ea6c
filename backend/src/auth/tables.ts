import { PROVIDERS } from '@remanso/core/model/signIn';
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { moment } from '../db/columns';

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Of the random part that this sign-in's refresh tokens share. */
    seedHash: text().notNull().unique(),
    /** How many times its refresh token has rotated. */
    generation: integer().notNull().default(0),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  table => [index().on(table.userId)],
);

export const codes = pgTable('codes', {
  challengeHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

/** rate-limiter-flexible relies on these columns, in this order. */
export const limits = pgTable('limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const nonces = pgTable('nonces', {
  nonce: text().primaryKey(),
  expiresAt: moment().notNull(),
});

export const identityProvider = pgEnum('identity_provider', PROVIDERS);

export const identities = pgTable(
  'identities',
  {
    provider: identityProvider().notNull(),
    subject: text().notNull(),
    userId: owner(),
    /** Apple's refresh token, kept only so that a deletion can revoke it. */
    sealedToken: text(),
  },
  table => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ],
);
