import { randomInt } from 'node:crypto';
import type { User } from '@remanso/core/model/account';
import {
  CODE_LENGTH,
  CODE_LIFE_MIN,
  RESEND_WAIT_SEC,
  type CodeSent,
} from '@remanso/core/model/signIn';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../http/Refusal';
import { isAddressRefused } from '../../mail/mailer';
import { getClientNetwork } from '../clientNetwork';
import { fingerprint } from '../keys';
import { limitOf, withinLimits, type Limit } from '../limits';
import { codes } from '../tables';

const MAX_TRIES = 5;

/** A request to prove an e-mail address or a phone number. */
export interface Challenge {
  /** A code works only for the purpose that it was sent for. */
  purpose: 'sign-in' | 'deletion' | `phone-of-${string}`;
  address: string;
  ip?: string;
}

const hashOf = (
  { settings }: Context,
  { purpose, address }: Challenge,
  code = '',
): string => fingerprint(settings.SECRET_KEY, purpose, address, code);

const sendLimits = (
  context: Context,
  challenge: Challenge,
): [wait: Limit, byAddress: Limit, byIp: Limit] => [
  limitOf(context, 'resend', hashOf(context, challenge)),
  limitOf(context, 'unusedCodesByAddress', challenge.address),
  limitOf(context, 'unusedCodesByIp', getClientNetwork(challenge.ip)),
];

/** The earlier code stays good until the new one is on its way. */
export const sendCode = (
  context: Context,
  challenge: Challenge,
  deliver: (code: string) => Promise<void>,
): Promise<CodeSent> =>
  withinLimits(sendLimits(context, challenge), async () => {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    await deliver(code).catch((err: Error) => {
      context.log.warn({ err }, 'code not delivered');
      throw new Refusal(
        isAddressRefused(err) ? 'address_refused' : 'code_not_sent',
      );
    });
    const fresh = {
      codeHash: hashOf(context, challenge, code),
      tries: 0,
      expiresAt: addMinutes(context.now(), CODE_LIFE_MIN),
    };
    await context.db
      .insert(codes)
      .values({ challengeHash: hashOf(context, challenge), ...fresh })
      .onConflictDoUpdate({ target: codes.challengeHash, set: fresh });
    return { retryAfterSec: RESEND_WAIT_SEC };
  });

/** Each try is counted before it is compared, so guesses sent together gain nothing. */
export const redeemCode = async (
  context: Context,
  challenge: Challenge,
  code: string,
): Promise<void> => {
  const { db, now } = context;
  const ofChallenge = eq(codes.challengeHash, hashOf(context, challenge));
  const tried = await db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(
      and(ofChallenge, lt(codes.tries, MAX_TRIES), gt(codes.expiresAt, now())),
    );
  if (!tried.rowCount) {
    throw new Refusal('code_expired');
  }

  const failures = limitOf(context, 'wrongCodesByAddress', challenge.address);
  await failures.take();
  const used = await db
    .delete(codes)
    .where(
      and(ofChallenge, eq(codes.codeHash, hashOf(context, challenge, code))),
    );
  if (!used.rowCount) {
    throw new Refusal('code_wrong');
  }

  const [wait, byAddress, byIp] = sendLimits(context, challenge);
  await Promise.all([
    failures.giveBack(),
    wait.reset(),
    byAddress.reset(),
    byIp.giveBack(),
  ]);
};

/** Deletes the user's codes and rate-limit counters, which are keyed by hash and have no foreign key. */
export const deleteChallenges = async (
  context: Context,
  { id, email, phone }: User,
): Promise<void> => {
  const challenges: Challenge[] = [
    { purpose: 'sign-in', address: email },
    { purpose: 'deletion', address: email },
  ];
  if (phone) {
    challenges.push({ purpose: `phone-of-${id}`, address: phone });
  }
  for (const challenge of challenges) {
    const [resendLimit, addressLimit] = sendLimits(context, challenge);
    await Promise.all([
      context.db
        .delete(codes)
        .where(eq(codes.challengeHash, hashOf(context, challenge))),
      resendLimit.reset(),
      addressLimit.reset(),
      limitOf(context, 'wrongCodesByAddress', challenge.address).reset(),
    ]);
  }
  await limitOf(context, 'textsByAccount', id).reset();
};
