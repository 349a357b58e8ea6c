import { addMinutes } from 'date-fns';
import { Refusal } from '../http/Refusal';
import { signedClaims } from './signedClaims';

const LIFE_MIN = 15;

export interface Caller {
  userId: string;
  signInId: string;
}

export interface AccessTokens {
  issue(caller: Caller): string;
  /** Refuses a token that is forged or out of date. */
  read(token: string): Caller;
}

export const createAccessTokens = (
  secret: string,
  now: () => Date,
): AccessTokens => {
  const tokens = signedClaims<{ sub: string; sid: string }>(
    secret,
    'access-token',
  );
  return {
    issue: ({ userId, signInId }) =>
      tokens.sign({ sub: userId, sid: signInId }, addMinutes(now(), LIFE_MIN)),
    read(token) {
      const claims = tokens.read(token, now());
      if (!claims) {
        throw new Refusal('unauthorized');
      }
      return { userId: claims.sub, signInId: claims.sid };
    },
  };
};
