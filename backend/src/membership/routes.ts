import type { LegalLinks } from '@remanso/core/model/membership';
import {
  notificationSchema,
  receiptSchema,
} from '@remanso/core/validation/membership';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { getEntitlement } from './entitlements';
import { claimReceipt } from './receipts';
import { saveSnapshot } from './snapshots';

export const createMembershipRoutes = (context: Context): Route[] => [
  route({
    method: 'post',
    path: '/entitlements/verify',
    access: 'account',
    body: receiptSchema,
    async handle({ userId, body }) {
      await claimReceipt(context, userId, body);
      return getEntitlement(context, userId);
    },
  }),
  route({
    method: 'post',
    path: '/entitlements/apple-notifications',
    access: 'public',
    body: notificationSchema,
    async handle({ body }) {
      const appStore = context.stores.get('apple');
      if (!appStore?.decodeNotification) {
        throw new Refusal('not_found');
      }
      const snapshot = await appStore.decodeNotification(body.signedPayload);
      if (snapshot) {
        await saveSnapshot(context, 'apple', snapshot);
      }
    },
  }),
  route({
    method: 'get',
    path: '/legal',
    access: 'public',
    handle: (): LegalLinks => ({
      termsUrl: context.settings.TERMS_URL ?? null,
      privacyUrl: context.settings.PRIVACY_URL ?? null,
    }),
  }),
];
