import type { ErrorCode } from '@remanso/core/errors/codes';
import { RESEND_WAIT_SEC } from '@remanso/core/model/signIn';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { fingerprint } from './keys';

interface Rule {
  points: number;
  duration: number;
  refusal?: ErrorCode;
}

export const LIMITS = {
  resend: {
    points: 1,
    duration: RESEND_WAIT_SEC,
    refusal: 'code_already_sent',
  },
  unusedCodesByAddress: { points: 5, duration: secondsInHour },
  // A class of 50 may share one studio's Wi-Fi.
  unusedCodesByIp: { points: 200, duration: secondsInHour },
  noncesByIp: { points: 500, duration: secondsInHour },
  wrongCodesByAddress: { points: 10, duration: secondsInHour },
  textsByAccount: { points: 10, duration: secondsInDay },
} satisfies Record<string, Rule>;

export interface Limit {
  /** Refuses once the allowance is spent. */
  take(): Promise<void>;
  giveBack(): Promise<unknown>;
  reset(): Promise<unknown>;
}

/** One subject's allowance, counted in PostgreSQL so that instances share it. */
export const limitOf = (
  { pool, settings }: Context,
  name: keyof typeof LIMITS,
  subject = '',
): Limit => {
  const { refusal = 'rate_limited', ...allowance }: Rule = LIMITS[name];
  const key = fingerprint(settings.SECRET_KEY, subject);
  const limiter = new RateLimiterPostgres({
    ...allowance,
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  return {
    async take() {
      try {
        await limiter.consume(key);
      } catch (thrown) {
        if (!(thrown instanceof RateLimiterRes)) {
          throw thrown;
        }
        await limiter.reward(key);
        throw new Refusal(refusal, undefined, {
          retryAfterSec: Math.ceil(thrown.msBeforeNext / 1000),
        });
      }
    },
    giveBack: () => limiter.reward(key),
    reset: () => limiter.delete(key),
  };
};

/** Work that is refused or fails counts against none of its limits. */
export const withinLimits = async <Result>(
  [limit, ...rest]: Limit[],
  work: () => Promise<Result>,
): Promise<Result> => {
  if (!limit) {
    return work();
  }
  await limit.take();
  try {
    return await withinLimits(rest, work);
  } catch (error) {
    await limit.giveBack();
    throw error;
  }
};
