import { hash } from 'node:crypto';
import {
  MEMBERSHIP_STATUSES,
  PLANS,
  TRIAL_DAYS,
  type Entitlement,
} from '@remanso/core/model/membership';
import { choice, text } from '@remanso/core/validation/fields';
import { addDays, addMonths, subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { date, object, type InferType } from 'yup';
import { findOrCreateUser } from '../../backend/src/account/queries';
import type { Context } from '../../backend/src/context';
import { parse } from '../../backend/src/http/parse';
import type { MembershipAdapters } from '../../backend/src/membership/adapters';
import { getEntitlement } from '../../backend/src/membership/entitlements';
import { saveSnapshot } from '../../backend/src/membership/snapshots';
import type { PurchaseSnapshot } from '../../backend/src/membership/storeAdapter';
import { subscriptions } from '../../backend/src/membership/tables';
import { LOCAL_STORE } from './localStoreModel';

const GRACE_DAYS = 16;

/** A local receipt is this object, serialised as unsigned JSON. */
const localPurchaseSchema = object({
  purchaseId: text(64).required(),
  status: choice(MEMBERSHIP_STATUSES).required(),
  plan: choice(PLANS).required(),
  purchasedAt: date().required(),
}).json();
type LocalPurchase = InferType<typeof localPurchaseSchema>;

export const membershipSchema = object({
  email: text(254).lowercase().required(),
  status: choice(MEMBERSHIP_STATUSES).required(),
  plan: choice(PLANS).nullable(),
});

export const createReceipt = (purchase: LocalPurchase): string =>
  JSON.stringify(purchase);

/** Each `email` acts as a store account, so its purchase survives account deletion. */
export const getPurchaseId = (email: string): string => hash('sha256', email);

const getPeriodEnd = ({ status, plan, purchasedAt }: LocalPurchase): Date => {
  if (status === 'trial') {
    return addDays(purchasedAt, TRIAL_DAYS);
  }
  if (status === 'active') {
    return addMonths(purchasedAt, plan === 'annual' ? 12 : 1);
  }
  return subDays(purchasedAt, 1);
};

const toLocalSnapshot = (purchase: LocalPurchase): PurchaseSnapshot => {
  const { purchaseId, status, plan, purchasedAt } = purchase;
  const endsAt = getPeriodEnd(purchase);
  return {
    purchaseId,
    period: {
      periodId: purchaseId,
      plan,
      state: status === 'trial' ? 'trial' : 'active',
      startedAt: purchasedAt,
      endsAt,
      periodAsOf: purchasedAt,
    },
    renewal: {
      willRenew: status !== 'expired',
      graceEndsAt: status === 'grace' ? addDays(endsAt, GRACE_DAYS) : null,
      renewalAsOf: purchasedAt,
    },
  };
};

export const addLocalStore = ({
  stores,
}: MembershipAdapters): MembershipAdapters => ({
  stores: new Map(stores).set(LOCAL_STORE, {
    verifyReceipt: async receipt =>
      toLocalSnapshot(parse(localPurchaseSchema, receipt)),
  }),
});

/** Creates the account for `email` if it does not exist. */
export const setLocalMembership = async (
  context: Context,
  { email, status, plan }: InferType<typeof membershipSchema>,
): Promise<Entitlement> => {
  const { db, now } = context;
  const user = await findOrCreateUser(db, email);
  const purchaseId = getPurchaseId(email);
  await db.delete(subscriptions).where(eq(subscriptions.periodId, purchaseId));
  if (status !== 'none') {
    const snapshot = toLocalSnapshot({
      purchaseId,
      status,
      plan: plan ?? 'monthly',
      purchasedAt: now(),
    });
    await saveSnapshot(context, LOCAL_STORE, snapshot, user.id);
  }
  return getEntitlement(context, user.id);
};
