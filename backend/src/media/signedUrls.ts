import { randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyFor } from '../auth/keys';
import type { Context } from '../context';

export interface SignedUrls {
  sign(mediaKey: string, expiresAt: Date): string;
  /** Whether the token is in date, and was made for that folder or file. */
  opens(token: string, asset: string): boolean;
}

/** A recording's folder or a caption's file: what one token opens. */
const assetOf = (mediaKey: string): string => mediaKey.split('/', 2).join('/');

export const createSignedUrls = ({ settings, now }: Context): SignedUrls => {
  const key = keyFor(settings.SECRET_KEY, 'media');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });

  return {
    // The token is in the path, so that HLS segments inherit it.
    sign(mediaKey, expiresAt) {
      const token = sign({
        sub: assetOf(mediaKey),
        exp: Math.ceil(expiresAt.getTime() / 1000),
        // No two are alike, so no cache answers a retry with what just failed.
        jti: randomBytes(6).toString('base64url'),
      });
      return `${settings.PUBLIC_URL}/media/${token}/${encodeURI(mediaKey)}`;
    },
    opens(token, asset) {
      try {
        const { sub, exp } = verify(token);
        return sub === asset && now().getTime() < exp * 1000;
      } catch {
        return false;
      }
    },
  };
};
