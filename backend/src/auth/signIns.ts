import { randomUUID } from 'node:crypto';
import type { Tokens } from '@remanso/core/model/account';
import type { Context } from '../context';
import { signIns } from './tables';

export const startSignIn = async (
  { db, now, accessTokens }: Context,
  userId: string,
): Promise<Tokens> => {
  const signInId = randomUUID();
  await db.insert(signIns).values({ id: signInId, userId, createdAt: now() });
  return {
    accessToken: accessTokens.issue({ userId, signInId }),
    refreshToken: signInId,
  };
};
