import type { Provider } from '@remanso/core/model/signIn';
import axios from 'axios';
import type { ProviderPrompt, SocialPrompts } from '../../src/types/social';

const DOMAIN = 'remanso.test';

/** Each button signs in one sample person, with an ID token from the dev backend's providers. */
export const createLocalSocial = (apiUrl: string): SocialPrompts => {
  const promptOf = (
    provider: Provider,
    displayName: string,
  ): ProviderPrompt => ({
    worksWith: () => true,
    async show(_client, nonce) {
      const { data } = await axios.post(`${apiUrl}/dev/identity/id-token`, {
        provider,
        claims: {
          nonce,
          sub: 'sample',
          email: `${provider}@${DOMAIN}`,
          email_verified: true,
          hd: DOMAIN,
        },
      });
      return { idToken: data.idToken, authorizationCode: nonce, displayName };
    },
  });
  return {
    apple: promptOf('apple', 'Alba Serrano'),
    google: promptOf('google', 'Gabriel Okafor'),
  };
};
