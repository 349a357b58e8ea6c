import type { Language } from '@remanso/core/model/language';
import type { TeacherRequest } from '@remanso/core/model/teaching';
import { compact } from 'lodash-es';
import { brandedMail } from '../mail/brandedMail';
import type { Mail } from '../mail/mailer';

const WORDS = {
  en: {
    greeting: (name: string) => `Hello ${name},`,
    verified: {
      subject: 'You are now a verified teacher on Remanso',
      result:
        'We have verified your teacher status. The Teacher Hub is now in the app, with teacher prices on trainings and your CEU record, which includes the courses that you have already finished.',
    },
    declined: {
      subject: 'We could not verify your teacher status',
      result: 'We could not verify your teacher status, for this reason:',
    },
    revoked: {
      subject: 'Your teacher status on Remanso has ended',
      result: 'Your teacher status has ended, for this reason:',
    },
    askAgain: 'You can send a new request from Settings in the app.',
  },
  es: {
    greeting: (name: string) => `Hola, ${name}:`,
    verified: {
      subject: 'Verificamos tu perfil docente en Remanso',
      result:
        'Verificamos tu perfil docente. Ya tienes la sección Docentes en la app, con precios para docentes en las formaciones y tu registro de CEU, que incluye los cursos que ya terminaste.',
    },
    declined: {
      subject: 'No pudimos verificar tu perfil docente',
      result: 'No pudimos verificar tu perfil docente por este motivo:',
    },
    revoked: {
      subject: 'Tu perfil docente en Remanso ya no está activo',
      result: 'Tu perfil docente ya no está activo por este motivo:',
    },
    askAgain: 'Puedes enviar otra solicitud desde los Ajustes de la app.',
  },
};

/** A request that is pending again has no result to tell. */
export const decisionMail = (
  { email, displayName, status, reason }: TeacherRequest,
  language: Language,
): Mail | undefined => {
  if (status === 'pending') {
    return undefined;
  }
  const words = WORDS[language];
  return brandedMail({
    to: email,
    language,
    subject: words[status].subject,
    paragraphs: compact([
      displayName && words.greeting(displayName),
      words[status].result,
      reason,
      status !== 'verified' && words.askAgain,
    ]),
  });
};
