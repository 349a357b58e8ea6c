import { getUnixTime } from 'date-fns';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyFor } from './keys';

export interface SignedClaims<Claims> {
  sign(claims: Claims, expiresAt?: Date): string;
  /** Undefined for a token that is forged or out of date. */
  read(token: string, now: Date): Claims | undefined;
}

/** JSON Web Tokens for one purpose, dated by the backend's own clock. */
export const signedClaims = <Claims extends object>(
  secret: string,
  purpose: string,
): SignedClaims<Claims> => {
  const key = keyFor(secret, purpose);
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });

  return {
    sign: (claims, expiresAt) =>
      sign(expiresAt ? { ...claims, exp: getUnixTime(expiresAt) } : claims),
    read(token, now) {
      try {
        const claims = verify(token);
        return claims.exp <= getUnixTime(now) ? undefined : claims;
      } catch {
        return undefined;
      }
    },
  };
};
