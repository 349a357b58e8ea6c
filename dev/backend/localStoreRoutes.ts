import { PLANS } from '@remanso/core/model/membership';
import { choice, text, uuidParams } from '@remanso/core/validation/fields';
import { object } from 'yup';
import { readAccount } from '../../backend/src/account/queries';
import type { Context } from '../../backend/src/context';
import { route, type Route } from '../../backend/src/http/route';
import { findSubscription } from '../../backend/src/membership/queries';
import { getSubscriptionAccess } from '../../backend/src/membership/subscriptionAccess';
import type { Subscription } from '../../backend/src/membership/tables';
import {
  createReceipt,
  getPurchaseId,
  membershipSchema,
  setLocalMembership,
} from './localStore';
import {
  LOCAL_STORE,
  PURCHASE_OUTCOMES,
  type PurchaseOutcome,
  type PurchaseResponse,
  type StoreAccount,
} from './localStoreModel';
import { SAMPLE_PAGE_ROUTES } from './samplePages';

const getActiveReceipt = (
  subscription: Subscription,
  now: Date,
): string | null => {
  const { purchaseId, plan, startedAt } = subscription;
  const { status } = getSubscriptionAccess(subscription, now);
  return status === 'expired'
    ? null
    : createReceipt({ purchaseId, status, plan, purchasedAt: startedAt });
};

export const createLocalStoreRoutes = (context: Context): Route[] => {
  const { db, now } = context;
  const nextOutcomes = new Map<string, PurchaseOutcome>();

  const getStoreAccount = async (userId: string): Promise<StoreAccount> => {
    const { user, entitlement } = await readAccount(context, userId);
    const purchaseId = getPurchaseId(user.email);
    const subscription = await findSubscription(db, LOCAL_STORE, purchaseId);
    return {
      email: user.email,
      entitlement,
      isTrialEligible: !subscription,
      receipt: subscription ? getActiveReceipt(subscription, now()) : null,
      nextOutcome: nextOutcomes.get(userId) ?? { kind: 'purchased' },
    };
  };

  return [
    route({
      method: 'put',
      path: '/dev/membership',
      access: 'public',
      body: membershipSchema,
      handle: ({ body }) => setLocalMembership(context, body),
    }),
    route({
      method: 'get',
      path: '/dev/store',
      access: 'account',
      handle: ({ userId }) => getStoreAccount(userId),
    }),
    route({
      method: 'post',
      path: '/dev/store/purchases',
      access: 'account',
      body: object({ plan: choice(PLANS).required() }),
      async handle({ userId, body: { plan } }): Promise<PurchaseResponse> {
        const account = await getStoreAccount(userId);
        nextOutcomes.delete(userId);
        if (account.nextOutcome.kind !== 'purchased') {
          return account.nextOutcome;
        }
        const receipt = createReceipt({
          purchaseId: getPurchaseId(account.email),
          status: account.isTrialEligible ? 'trial' : 'active',
          plan,
          purchasedAt: now(),
        });
        return { receipt };
      },
    }),
    route({
      method: 'get',
      path: '/dev/store/accounts/:id',
      access: 'public',
      params: uuidParams,
      handle: ({ params }) => getStoreAccount(params.id),
    }),
    route({
      method: 'put',
      path: '/dev/store/accounts/:id/next-outcome',
      access: 'public',
      params: uuidParams,
      body: object({
        kind: choice(PURCHASE_OUTCOMES).required(),
        message: text(300),
      }),
      handle({ params, body }) {
        nextOutcomes.set(params.id, body);
      },
    }),
    ...SAMPLE_PAGE_ROUTES,
  ];
};
