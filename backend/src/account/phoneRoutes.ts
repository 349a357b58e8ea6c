import {
  phoneProofSchema,
  phoneNumberSchema,
} from '@remanso/core/validation/signIn';
import { redeemCode, sendCode, type Challenge } from '../auth/codes/codes';
import { codeText } from '../auth/codes/messages';
import { limitOf, withinLimits } from '../auth/limits';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { readAccount, readUser, setPhone } from './queries';

const challengeOf = (
  userId: string,
  phone: string,
  ip?: string,
): Challenge => ({
  purpose: `phone-of-${userId}`,
  address: phone,
  ip,
});

export const phoneRoutes = (context: Context): Route[] => [
  route({
    method: 'post',
    path: '/me/phone-code',
    access: 'account',
    body: phoneNumberSchema,
    async handle({ userId, body: { phone }, req }) {
      const { db, texter } = context;
      if (!texter) {
        throw new Refusal('not_found', 'No SMS gateway is set.');
      }
      const { language } = await readUser(db, userId);
      return withinLimits([limitOf(context, 'textsByAccount', userId)], () =>
        sendCode(context, challengeOf(userId, phone, req.ip), code =>
          texter.send({ to: phone, text: codeText(language, code) }),
        ),
      );
    },
  }),
  route({
    method: 'put',
    path: '/me/phone',
    access: 'account',
    body: phoneProofSchema,
    async handle({ userId, body: { phone, code }, req }) {
      await redeemCode(context, challengeOf(userId, phone, req.ip), code);
      await setPhone(context.db, userId, phone);
      return readAccount(context, userId);
    },
  }),
  route({
    method: 'delete',
    path: '/me/phone',
    access: 'account',
    async handle({ userId }) {
      await setPhone(context.db, userId, null);
      return readAccount(context, userId);
    },
  }),
];
