import type { ProviderClient } from '@remanso/core/model/signIn';
import { emailAddress } from '@remanso/core/validation/signIn';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { compact } from 'lodash-es';
import { Refusal } from '../../http/Refusal';

interface Claims extends JWTPayload {
  sub: string;
  nonce: string;
  email?: string;
  /** Apple sends it as a string at times. */
  email_verified?: boolean | string;
}

interface Identity {
  subject: string;
  nonce: string;
  email?: string;
  /** The provider answers for the address, so it needs no code from us. */
  vouched: boolean;
}

export interface IdentityProvider {
  client: ProviderClient;
  identify(idToken: string, now: Date): Promise<Identity>;
}

interface Issuer {
  names: string[];
  keysUrl: string;
  answersFor(email: string, claims: Claims): boolean;
}

/** A key set that cannot be fetched is our trouble, not a bad token. */
const keysAt = (url: string): JWTVerifyGetKey => {
  const findKey = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    findKey(header, token).catch(error => {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? error
        : new Refusal('unavailable');
    });
};

export const openIdProvider = (
  { names, keysUrl, answersFor }: Issuer,
  client: ProviderClient,
): IdentityProvider => {
  const keys = keysAt(keysUrl);
  return {
    client,
    async identify(idToken, currentDate) {
      const { payload } = await jwtVerify<Claims>(idToken, keys, {
        algorithms: ['RS256'],
        issuer: names,
        audience: compact([client.clientId, client.iosClientId]),
        requiredClaims: ['sub', 'nonce', 'exp'],
        maxTokenAge: '1 hour',
        clockTolerance: '30 seconds',
        currentDate,
      }).catch(error => {
        throw error instanceof Refusal
          ? error
          : new Refusal('identity_refused');
      });
      const email = await emailAddress()
        .validate(payload.email)
        .catch(() => undefined);
      // An address that tidying changed is not the one that the provider checked.
      const verified =
        String(payload.email_verified) === 'true' &&
        email === payload.email?.toLowerCase();
      return {
        subject: payload.sub,
        nonce: payload.nonce,
        email,
        vouched: !!email && verified && answersFor(email, payload),
      };
    },
  };
};
