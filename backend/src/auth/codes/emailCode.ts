import type { CodeSent } from '@remanso/core/model/signIn';
import type { CodeRequest } from '@remanso/core/validation/signIn';
import { findUser } from '../../account/queries';
import type { Context } from '../../context';
import { limitOf, withinLimits } from '../limits';
import { sendCode } from './codes';
import { codeMail, codeText, type MailPurpose } from './messages';

/** Answers alike whether or not the address has an account or a phone. */
export const emailCode = async (
  context: Context,
  purpose: MailPurpose,
  { email, channel, language: asked = 'en' }: CodeRequest,
  ip?: string,
): Promise<CodeSent> => {
  const { db, log, mailer, texter } = context;
  const user = await findUser(db, email);
  const language = user?.onboarded ? user.language : asked;

  return sendCode(context, { purpose, address: email, ip }, async code => {
    await mailer.send(codeMail(purpose, email, language, code));
    if (channel === 'sms' && texter && user?.phone) {
      const message = { to: user.phone, text: codeText(language, code) };
      // Not awaited: its delay or its failure would give the phone away.
      withinLimits([limitOf(context, 'textsByAccount', user.id)], () =>
        texter.send(message),
      ).catch(err => log.warn({ err }, 'code not texted'));
    }
  });
};
