import { PLANS } from '@remanso/core/model/membership';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../db/columns';

export const plan = pgEnum('plan', PLANS);
export const periodState = pgEnum('period_state', [
  'trial',
  'active',
  'ended',
  'refunded',
]);

/** A purchase: its latest billing period, and what the store will do after it. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    store: text().notNull(),
    purchaseId: text().notNull(),
    /** The row outlives its account, so that a refund is not forgotten. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The purchase whose place this one took, in a change of plan. */
    replaces: text(),

    periodId: text().notNull(),
    plan: plan().notNull(),
    state: periodState().notNull(),
    startedAt: moment().notNull(),
    endsAt: moment().notNull(),
    periodAsOf: moment().notNull(),
    /** A period on the store's list of refunds, whatever its state says. */
    voidedPeriodId: text(),

    willRenew: boolean().notNull().default(true),
    graceEndsAt: moment(),
    renewalAsOf: moment(),
  },
  table => [
    unique('subscriptions_purchase').on(table.store, table.purchaseId),
    index().on(table.userId),
    index().on(table.replaces),
    index().on(table.periodId),
  ],
);

export type Subscription = typeof subscriptions.$inferSelect;
