import { createPrivateKey } from 'node:crypto';
import axios, { type AxiosResponse } from 'axios';
import { SignJWT } from 'jose';
import { openIdProvider, type IdentityProvider } from './idTokens';

export const APPLE_ISSUER = 'https://appleid.apple.com';

interface AppleClient {
  clientId: string;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

export interface AppleProvider extends IdentityProvider {
  /** Trades a sign-in's authorization code for a refresh token. */
  exchange(code: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

export const appleProvider = (
  { clientId, teamId, keyId, privateKey }: AppleClient,
  baseUrl: string,
): AppleProvider => {
  const key = createPrivateKey(privateKey);

  const post = async (
    path: string,
    fields: Record<string, string>,
  ): Promise<AxiosResponse> => {
    const secret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: APPLE_ISSUER,
    })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    return axios.post(
      `${baseUrl}${path}`,
      new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: secret,
      }),
      { timeout: 5000 },
    );
  };

  return {
    ...openIdProvider(
      {
        names: [APPLE_ISSUER],
        keysUrl: `${baseUrl}/keys`,
        answersFor: () => true,
      },
      { clientId },
    ),
    async exchange(code) {
      const { data } = await post('/token', {
        grant_type: 'authorization_code',
        code,
      });
      return data.refresh_token;
    },
    async revoke(token) {
      await post('/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
};
