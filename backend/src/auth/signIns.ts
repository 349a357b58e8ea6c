import { hash, randomBytes } from 'node:crypto';
import type { SignedIn, Tokens } from '@remanso/core/model/account';
import { addYears } from 'date-fns';
import { and, between, eq, gt, type SQL } from 'drizzle-orm';
import { readAccount } from '../account/queries';
import { users } from '../account/tables';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { signedClaims, type SignedClaims } from './signedClaims';
import { signIns } from './tables';

interface RefreshClaims {
  sub: string;
  seed: string;
  generation: number;
}

const refreshTokens = ({ settings }: Context): SignedClaims<RefreshClaims> =>
  signedClaims(settings.SECRET_KEY, 'refresh-token');

const claimsOf = (context: Context, refreshToken: string): RefreshClaims => {
  const claims = refreshTokens(context).read(refreshToken, context.now());
  if (!claims) {
    throw new Refusal('unauthorized');
  }
  return claims;
};

const hashOf = (seed: string): string => hash('sha256', seed);

const hasSeed = (seed: string): SQL => eq(signIns.seedHash, hashOf(seed));

const tokensOf = (
  context: Context,
  { id, userId, generation }: typeof signIns.$inferSelect,
  seed: string,
): Tokens => ({
  accessToken: context.accessTokens.issue({ userId, signInId: id }),
  refreshToken: refreshTokens(context).sign({ sub: userId, seed, generation }),
});

export const startSignIn = async (
  context: Context,
  userId: string,
): Promise<Tokens> => {
  const seed = randomBytes(32).toString('base64url');
  const createdAt = context.now();
  const [signIn] = await context.db
    .insert(signIns)
    .values({
      userId,
      seedHash: hashOf(seed),
      createdAt,
      expiresAt: addYears(createdAt, 1),
    })
    .returning();
  return tokensOf(context, signIn!, seed);
};

export const signInAs = async (
  context: Context,
  userId: string,
): Promise<SignedIn> => ({
  ...(await startSignIn(context, userId)),
  ...(await readAccount(context, userId)),
});

export const endSignIn = async (
  context: Context,
  refreshToken: string,
): Promise<void> => {
  const { seed } = claimsOf(context, refreshToken);
  await context.db.delete(signIns).where(hasSeed(seed));
};

/**
 * The current token gets its successor. So does its parent, whose reply may
 * have been lost. An older one was copied, and ends the sign-in.
 */
export const renewSignIn = async (
  context: Context,
  refreshToken: string,
): Promise<Tokens> => {
  const { db, now } = context;
  const { sub, seed, generation } = claimsOf(context, refreshToken);
  const [signIn] = await db
    .update(signIns)
    .set({ generation: generation + 1 })
    .where(
      and(
        hasSeed(seed),
        between(signIns.generation, generation, generation + 1),
        gt(signIns.expiresAt, now()),
      ),
    )
    .returning();
  if (signIn) {
    return tokensOf(context, signIn, seed);
  }
  await endSignIn(context, refreshToken);
  const exists = await db.$count(users, eq(users.id, sub));
  throw new Refusal(exists ? 'unauthorized' : 'account_deleted');
};
