import { MEMBERSHIP_STATUSES, PLANS } from '@remanso/core/model/membership';
import { choice, text } from '@remanso/core/validation/fields';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { object } from 'yup';
import { findOrCreateUser } from '../../backend/src/account/queries';
import type { Context } from '../../backend/src/context';
import { route, type Route } from '../../backend/src/http/route';
import type { MembershipAdapters } from '../../backend/src/membership/adapters';
import { entitlementOf } from '../../backend/src/membership/entitlements';
import { subscriptions } from '../../backend/src/membership/tables';

export const localStoreAdapters = (
  _real: MembershipAdapters,
): Partial<MembershipAdapters> => ({});

export const localStoreRoutes = (context: Context): Route[] => [
  route({
    method: 'put',
    path: '/dev/membership',
    access: 'public',
    body: object({
      email: text(254).lowercase().required(),
      status: choice(MEMBERSHIP_STATUSES).required(),
      plan: choice(PLANS).nullable(),
    }),
    async handle({ body: { email, status, plan } }) {
      const { id } = await findOrCreateUser(context.db, email);
      await context.db
        .delete(subscriptions)
        .where(eq(subscriptions.userId, id));
      if (status !== 'none') {
        await context.db.insert(subscriptions).values({
          store: 'local',
          purchaseId: id,
          userId: id,
          status,
          plan: plan ?? 'monthly',
          expiresAt: addDays(context.now(), status === 'expired' ? -1 : 7),
        });
      }
      return entitlementOf(context, id);
    },
  }),
];
