import type { SignedIn } from '@remanso/core/model/account';
import type { CodeSignIn } from '@remanso/core/validation/signIn';
import { findOrCreateUser } from '../../account/queries';
import type { Context } from '../../context';
import { signInAs } from '../signIns';
import { readTicket, saveLink } from '../social/links';
import { redeemCode } from './codes';

export const signInWithCode = async (
  context: Context,
  { email, code, language, ticket }: CodeSignIn,
  ip?: string,
): Promise<SignedIn> => {
  await redeemCode(context, { purpose: 'sign-in', address: email, ip }, code);
  const link = readTicket(context, ticket);
  const { id } = await findOrCreateUser(context.db, email, {
    language,
    displayName: link?.displayName,
  });
  if (link) {
    await saveLink(context.db, id, link);
  }
  return signInAs(context, id);
};
