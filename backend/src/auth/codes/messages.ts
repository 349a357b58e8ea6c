import type { Language } from '@remanso/core/model/language';
import { CODE_LIFE_MIN } from '@remanso/core/model/signIn';
import { brandedMail } from '../../mail/brandedMail';
import type { Mail } from '../../mail/mailer';

const en = {
  'sign-in': {
    subject: 'is your Remanso code',
    opening: 'Enter this code in the app to sign in.',
  },
  deletion: {
    subject: 'is your code to delete your Remanso account',
    opening:
      'Enter this code on the page where you asked for it. It deletes your account and all its data for good.',
  },
  life: `It works once, for ${CODE_LIFE_MIN} minutes. Don’t share it with anyone.`,
  notYou: 'If you didn’t ask for it, you can ignore this message.',
};

const es: typeof en = {
  'sign-in': {
    subject: 'es tu código de Remanso',
    opening: 'Escribe este código en la app para iniciar sesión.',
  },
  deletion: {
    subject: 'es tu código para eliminar tu cuenta de Remanso',
    opening:
      'Escribe este código en la página donde lo pediste. Elimina tu cuenta y todos sus datos para siempre.',
  },
  life: `Sirve una sola vez, durante ${CODE_LIFE_MIN} minutos. No lo compartas con nadie.`,
  notYou: 'Si no lo pediste, puedes ignorar este mensaje.',
};

const WORDS = { en, es };

export type MailPurpose = 'sign-in' | 'deletion';

export const codeMail = (
  purpose: MailPurpose,
  to: string,
  language: Language,
  code: string,
): Mail => {
  const words = WORDS[language];
  return brandedMail({
    to,
    language,
    subject: `${code} ${words[purpose].subject}`,
    paragraphs: [
      words[purpose].opening,
      { figure: code },
      words.life,
      words.notYou,
    ],
  });
};

export const codeText = (language: Language, code: string): string =>
  `${code} ${WORDS[language]['sign-in'].subject}`;
