import { generateKeyPairSync } from 'node:crypto';
import { PROVIDERS } from '@remanso/core/model/signIn';
import { choice } from '@remanso/core/validation/fields';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { once } from 'lodash-es';
import { mixed, object, string } from 'yup';
import type { SignInAdapters } from '../../backend/src/auth/adapters';
import {
  APPLE_ISSUER,
  appleProvider,
} from '../../backend/src/auth/social/apple';
import {
  GOOGLE_ISSUER,
  googleProvider,
} from '../../backend/src/auth/social/google';
import { Refusal } from '../../backend/src/http/Refusal';
import { route, type Route } from '../../backend/src/http/route';

const PATH = '/dev/identity';
const CLIENT = { clientId: 'remanso.local', teamId: 'LOCAL', keyId: 'LOCAL' };
const ISSUERS = { apple: APPLE_ISSUER, google: GOOGLE_ISSUER };
const KEY_HEADER = { alg: 'RS256', kid: 'local' };

interface LocalProviders {
  providers: SignInAdapters['providers'];
  routes: Route[];
}

/** Stands in for Apple and Google, with keys that last as long as the process. */
export const createLocalProviders = (url: string): LocalProviders => {
  const signingKeys = once(() => generateKeyPair(KEY_HEADER.alg));
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKey = String(
    clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );

  const appleRoute = (path: string, answer: (code?: string) => object): Route =>
    route({
      method: 'post',
      path: `${PATH}${path}`,
      access: 'public',
      bodyFormat: 'form',
      body: object({ client_secret: string().required(), code: string() }),
      async handle({ body }) {
        await jwtVerify(body.client_secret, clientKeys.publicKey, {
          issuer: CLIENT.teamId,
          subject: CLIENT.clientId,
          audience: APPLE_ISSUER,
        }).catch(() => {
          throw new Refusal('invalid_input', 'invalid_client');
        });
        return answer(body.code);
      },
    });

  return {
    providers: {
      apple: appleProvider({ ...CLIENT, privateKey }, `${url}${PATH}`),
      google: googleProvider(
        { clientId: CLIENT.clientId },
        `${url}${PATH}/keys`,
      ),
    },
    routes: [
      route({
        method: 'get',
        path: `${PATH}/keys`,
        access: 'public',
        async handle() {
          const { publicKey } = await signingKeys();
          return { keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] };
        },
      }),
      route({
        method: 'post',
        path: `${PATH}/id-token`,
        access: 'public',
        body: object({
          provider: choice(PROVIDERS).required(),
          claims: mixed<object>(),
        }),
        async handle({ body: { provider, claims } }) {
          const iat = Math.floor(Date.now() / 1000);
          const idToken = await new SignJWT({
            iss: ISSUERS[provider],
            aud: CLIENT.clientId,
            iat,
            exp: iat + 600,
            ...claims,
          })
            .setProtectedHeader(KEY_HEADER)
            .sign((await signingKeys()).privateKey);
          return { idToken };
        },
      }),
      appleRoute('/token', code => ({ refresh_token: `refresh-${code}` })),
      appleRoute('/revoke', () => ({})),
    ],
  };
};
