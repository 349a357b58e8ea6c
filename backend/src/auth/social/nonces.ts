import { randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { getClientNetwork } from '../clientNetwork';
import { limitOf } from '../limits';
import { nonces } from '../tables';

const LIFE_MIN = 15;

export const issueNonce = async (
  context: Context,
  ip?: string,
): Promise<string> => {
  await limitOf(context, 'noncesByIp', getClientNetwork(ip)).take();
  const nonce = randomBytes(32).toString('hex');
  await context.db
    .insert(nonces)
    .values({ nonce, expiresAt: addMinutes(context.now(), LIFE_MIN) });
  return nonce;
};

/** True once only, so that an ID token cannot be replayed. */
export const spendNonce = async (
  { db, now }: Context,
  nonce: string,
): Promise<boolean> => {
  const { rowCount } = await db
    .delete(nonces)
    .where(and(eq(nonces.nonce, nonce), gt(nonces.expiresAt, now())));
  return rowCount === 1;
};
