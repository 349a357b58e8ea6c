import { hash } from 'node:crypto';
import {
  MEMBERSHIP_STATUSES,
  PLANS,
  TRIAL_DAYS,
  type Entitlement,
} from '@remanso/core/model/membership';
import { choice, text } from '@remanso/core/validation/fields';
import { addDays, addMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { date, object, type InferType } from 'yup';
import { findOrCreateUser } from '../../backend/src/account/queries';
import type { Context } from '../../backend/src/context';
import { parse } from '../../backend/src/http/parse';
import { route, type Route } from '../../backend/src/http/route';
import type { MembershipAdapters } from '../../backend/src/membership/adapters';
import { entitlementOf } from '../../backend/src/membership/entitlements';
import { recordNews } from '../../backend/src/membership/record';
import type { News } from '../../backend/src/membership/store';
import { subscriptions } from '../../backend/src/membership/tables';

export const LOCAL_STORE = 'local';

const GRACE_DAYS = 16;

/** A local receipt is a sale as plain JSON. */
const saleSchema = object({
  purchaseId: text(64).required(),
  status: choice(MEMBERSHIP_STATUSES).required(),
  plan: choice(PLANS).required(),
  at: date().required(),
}).json();
export type Sale = InferType<typeof saleSchema>;

export const membershipSchema = object({
  email: text(254).lowercase().required(),
  status: choice(MEMBERSHIP_STATUSES).required(),
  plan: choice(PLANS).nullable(),
});

/** Each address is a store account, which keeps its purchase when ours is deleted. */
export const purchaseIdOf = (email: string): string => hash('sha256', email);

const newsOf = ({ purchaseId, status, plan, at }: Sale): News => {
  const lapsed = status === 'grace' || status === 'expired';
  const paidUntil =
    status === 'trial'
      ? addDays(at, TRIAL_DAYS)
      : addMonths(at, plan === 'annual' ? 12 : 1);
  const endsAt = lapsed ? addDays(at, -1) : paidUntil;
  return {
    purchaseId,
    period: {
      periodId: purchaseId,
      plan,
      state: status === 'trial' ? 'trial' : 'active',
      startedAt: at,
      endsAt,
      periodAsOf: at,
    },
    renewal: {
      willRenew: status !== 'expired',
      graceEndsAt: status === 'grace' ? addDays(endsAt, GRACE_DAYS) : null,
      renewalAsOf: at,
    },
  };
};

export const localStoreAdapters = ({
  stores,
}: MembershipAdapters): MembershipAdapters => ({
  stores: new Map(stores).set(LOCAL_STORE, {
    verify: async receipt => newsOf(parse(saleSchema, receipt)),
  }),
});

/** Makes the account too, if the address has none. */
export const setLocalMembership = async (
  context: Context,
  { email, status, plan }: InferType<typeof membershipSchema>,
): Promise<Entitlement> => {
  const { db, now } = context;
  const { id } = await findOrCreateUser(db, email);
  const purchaseId = purchaseIdOf(email);
  await db.delete(subscriptions).where(eq(subscriptions.periodId, purchaseId));
  if (status !== 'none') {
    const sale = { purchaseId, status, plan: plan ?? 'monthly', at: now() };
    await recordNews(context, LOCAL_STORE, newsOf(sale), id);
  }
  return entitlementOf(context, id);
};

export const localStoreRoutes = (context: Context): Route[] => [
  route({
    method: 'put',
    path: '/dev/membership',
    access: 'public',
    body: membershipSchema,
    handle: ({ body }) => setLocalMembership(context, body),
  }),
];
