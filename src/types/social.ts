import type { Provider, ProviderClient } from '@remanso/core/model/signIn';
import type { SocialSignIn } from '@remanso/core/validation/signIn';

type Credential = Pick<
  SocialSignIn,
  'idToken' | 'authorizationCode' | 'displayName'
>;

export interface ProviderPrompt {
  worksWith(client: ProviderClient): boolean;
  /** Null means that the person backed out. */
  show(client: ProviderClient, nonce: string): Promise<Credential | null>;
}

export type SocialPrompts = Record<Provider, ProviderPrompt>;
