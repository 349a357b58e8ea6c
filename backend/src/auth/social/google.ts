import type { ProviderClient } from '@remanso/core/model/signIn';
import { openIdProvider, type IdentityProvider } from './idTokens';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export const googleProvider = (
  client: ProviderClient,
  keysUrl: string,
): IdentityProvider =>
  openIdProvider(
    {
      names: [GOOGLE_ISSUER, 'accounts.google.com'],
      keysUrl,
      // Any other address may have changed hands since Google checked it.
      answersFor: (email, { hd }) => email.endsWith('@gmail.com') || !!hd,
    },
    client,
  );
