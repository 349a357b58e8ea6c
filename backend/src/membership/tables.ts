import { MEMBERSHIP_STATUSES, PLANS } from '@remanso/core/model/membership';
import { index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { moment } from '../db/columns';

export const plan = pgEnum('plan', PLANS);
export const membershipStatus = pgEnum(
  'membership_status',
  MEMBERSHIP_STATUSES,
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().notNull(),
    purchaseId: text().notNull(),
    userId: owner(),
    status: membershipStatus().notNull(),
    plan: plan().notNull(),
    trialEndsAt: moment(),
    expiresAt: moment().notNull(),
  },
  table => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
  ],
);
