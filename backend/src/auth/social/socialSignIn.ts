import type { SignedIn } from '@remanso/core/model/account';
import type { PendingLink } from '@remanso/core/model/signIn';
import { MAX_DISPLAY_NAME_LENGTH } from '@remanso/core/validation/profile';
import type { SocialSignIn } from '@remanso/core/validation/signIn';
import { truncate } from 'lodash-es';
import { findOrCreateUser } from '../../account/queries';
import type { Context } from '../../context';
import { Refusal } from '../../http/Refusal';
import { seal } from '../keys';
import { signInAs } from '../signIns';
import { findLinkedUserId, issueTicket, saveLink } from './links';
import { spendNonce } from './nonces';

/** Signing in goes ahead without it, and the next sign-in tries again. */
const fetchAppleToken = async (
  { providers, settings, log }: Context,
  { provider, authorizationCode }: SocialSignIn,
): Promise<string | undefined> => {
  if (provider !== 'apple' || !authorizationCode) {
    return undefined;
  }
  return providers.apple
    ?.exchange(authorizationCode)
    .then(token => seal(settings.SECRET_KEY, token))
    .catch(err => {
      log.warn({ err }, 'no refresh token from Apple');
      return undefined;
    });
};

export const signInWithProvider = async (
  context: Context,
  request: SocialSignIn,
): Promise<SignedIn> => {
  const { db, now, providers } = context;
  const { provider, idToken, nonce, language } = request;
  const displayName = truncate(request.displayName, {
    length: MAX_DISPLAY_NAME_LENGTH,
    omission: '',
  });
  const identity = await providers[provider]?.identify(idToken, now());
  if (identity?.nonce !== nonce || !(await spendNonce(context, nonce))) {
    throw new Refusal('identity_refused');
  }

  const { subject, email, vouched } = identity;
  const sealedToken = await fetchAppleToken(context, request);
  const link = { provider, subject, sealedToken, displayName };
  let userId = await findLinkedUserId(db, link);
  if (!userId && email && vouched) {
    userId = (await findOrCreateUser(db, email, { displayName, language })).id;
  }
  if (!userId) {
    throw new Refusal('email_proof_needed', undefined, {
      email,
      ticket: issueTicket(context, link),
    } satisfies PendingLink);
  }
  await saveLink(db, userId, link);
  return signInAs(context, userId);
};
