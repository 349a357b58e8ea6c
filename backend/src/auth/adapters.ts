import { createHttpTexter, type Texter } from '../mail/texter';
import type { Settings } from '../settings';
import { appleProvider, type AppleProvider } from './social/apple';
import { googleProvider } from './social/google';
import type { IdentityProvider } from './social/idTokens';

/** Each is there only where the operator has set it up. */
export interface SignInAdapters {
  texter?: Texter;
  providers: { apple?: AppleProvider; google?: IdentityProvider };
}

const realApple = (settings: Settings): AppleProvider | undefined =>
  settings.APPLE_SIGN_IN_CLIENT_ID
    ? appleProvider(
        {
          clientId: settings.APPLE_SIGN_IN_CLIENT_ID,
          teamId: settings.APPLE_SIGN_IN_TEAM_ID,
          keyId: settings.APPLE_SIGN_IN_KEY_ID,
          privateKey: settings.APPLE_SIGN_IN_KEY,
        },
        'https://appleid.apple.com/auth',
      )
    : undefined;

const realGoogle = (settings: Settings): IdentityProvider | undefined =>
  settings.GOOGLE_WEB_CLIENT_ID
    ? googleProvider(
        {
          clientId: settings.GOOGLE_WEB_CLIENT_ID,
          iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
        },
        'https://www.googleapis.com/oauth2/v3/certs',
      )
    : undefined;

export const signInAdapters = (settings: Settings): SignInAdapters => ({
  texter: settings.SMS_URL
    ? createHttpTexter(settings.SMS_URL, settings.SMS_KEY)
    : undefined,
  providers: { apple: realApple(settings), google: realGoogle(settings) },
});
