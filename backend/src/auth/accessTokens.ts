import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from '../http/Refusal';
import { keyFor } from './keys';

const LIFE_SEC = 15 * 60;

export interface Caller {
  userId: string;
  signInId: string;
}

export interface AccessTokens {
  issue(caller: Caller): string;
  /** Refuses a token that is forged or out of date. */
  read(token: string): Caller;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export const createAccessTokens = (
  secret: string,
  now: () => Date,
): AccessTokens => {
  const key = keyFor(secret, 'access-token');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  const nowSec = (): number => Math.floor(now().getTime() / 1000);
  const claimsOf = (token: string): Claims | undefined => {
    try {
      return verify(token);
    } catch {
      return undefined;
    }
  };

  return {
    issue: ({ userId, signInId }) =>
      sign({ sub: userId, sid: signInId, exp: nowSec() + LIFE_SEC }),
    read(token) {
      const claims = claimsOf(token);
      if (!claims || claims.exp <= nowSec()) {
        throw new Refusal('unauthorized');
      }
      return { userId: claims.sub, signInId: claims.sid };
    },
  };
};
