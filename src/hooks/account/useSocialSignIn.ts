import {
  PROVIDERS,
  type PendingLink,
  type Provider,
  type ProviderClient,
} from '@remanso/core/model/signIn';
import { useRef, useState } from 'react';
import {
  useNonceMutation,
  useSignInMethodsQuery,
  useSignInMutation,
} from '../../services/account/SignInService';
import { detailsOf } from '../../services/http/RequestError';
import { useDevice } from '../useDevice';
import { useToast } from '../useToast';
import { useWords } from '../useWords';

interface SocialOption {
  provider: Provider;
  start(): Promise<void>;
}

interface SocialSigning {
  /** The providers that the backend has set up and this phone can show. */
  options: SocialOption[];
  busy?: Provider;
}

export const useSocialSignIn = (
  onProofNeeded: (link: PendingLink) => void,
): SocialSigning => {
  const { social } = useDevice();
  const { t, language } = useWords();
  const toast = useToast();
  const { data: methods } = useSignInMethodsQuery();
  const [fetchNonce] = useNonceMutation();
  const [signIn] = useSignInMutation();
  const [busy, setBusy] = useState<Provider>();
  // Apple returns the name only on the first authorization, so a retry reuses it.
  const displayNames = useRef<Partial<Record<Provider, string>>>({});

  const start = async (
    provider: Provider,
    client: ProviderClient,
  ): Promise<void> => {
    setBusy(provider);
    try {
      const { nonce } = await fetchNonce().unwrap();
      const credential = await social[provider]
        .show(client, nonce)
        .catch(() => toast.warn(t('errors.identity_refused')));
      if (credential) {
        const displayName =
          credential.displayName || displayNames.current[provider];
        displayNames.current[provider] = displayName;
        await signIn({
          ...credential,
          displayName,
          provider,
          nonce,
          language,
        }).unwrap();
      }
    } catch (error) {
      const link = detailsOf<PendingLink>(error, 'email_proof_needed');
      if (link) {
        onProofNeeded(link);
      } else {
        toast.fail(error);
      }
    }
    setBusy(undefined);
  };

  return {
    busy,
    options: PROVIDERS.flatMap(provider => {
      const client = methods?.providers[provider];
      return client && social[provider].worksWith(client)
        ? { provider, start: () => start(provider, client) }
        : [];
    }),
  };
};
