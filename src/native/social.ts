import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { ProviderPrompt, SocialPrompts } from '../types/social';

const apple: ProviderPrompt = {
  worksWith: () => Platform.OS === 'ios',
  async show(_client, nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        nonce,
        requestedScopes: [
          AppleAuthenticationScope.FULL_NAME,
          AppleAuthenticationScope.EMAIL,
        ],
      });
      // The library rejects a credential that lacks the token or the code.
      return {
        idToken: identityToken!,
        authorizationCode: authorizationCode!,
        displayName: fullName ? formatFullName(fullName) : undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};

const google: ProviderPrompt = {
  worksWith: ({ iosClientId }) => Platform.OS === 'android' || !!iosClientId,
  async show({ clientId, iosClientId }, nonce) {
    // The nonce is part of the configuration, so each attempt configures anew.
    GoogleOneTapSignIn.configure({ webClientId: clientId, iosClientId, nonce });
    await GoogleOneTapSignIn.checkPlayServices();
    const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (!data) {
      return null;
    }
    // Clears Google's session. On Android this can reject, but the ID token stays valid.
    await GoogleOneTapSignIn.signOut().catch(noop);
    return { idToken: data.idToken, displayName: data.user.name ?? undefined };
  },
};

export const social: SocialPrompts = { apple, google };
