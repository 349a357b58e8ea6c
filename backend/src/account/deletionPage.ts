import type { ErrorCode } from '@remanso/core/errors/codes';
import type { Language } from '@remanso/core/model/language';
import { html, type Html } from '../http/html';

const en = {
  title: 'Delete your account',
  warning:
    'This deletes your Remanso account at once and for good, with your practice history, saved classes, playlists, goals, certificates and CEU credits.',
  store:
    'Deleting an account does not cancel its subscription. Cancel that in the store where you bought it.',
  retention:
    'We keep only the store’s record of a purchase, with no link to you.',
  email: 'Email address',
  send: 'Send me a code',
  sent: 'We sent a six-digit code to',
  code: 'Six-digit code',
  confirm: 'Delete my account',
  again: 'Ask for a new code',
  doneTitle: 'Account deleted',
  done: 'Remanso no longer holds an account or any data for that address.',
  errors: {
    invalid_input: 'That doesn’t look right. Check it and try again.',
    address_refused: 'We can’t deliver to that address. Check it.',
    code_already_sent: 'We sent you a code a moment ago. Use that one.',
    code_not_sent: 'We couldn’t send the code. Try again in a moment.',
    code_wrong: 'That isn’t the code we sent. Check it and try again.',
    code_expired: 'That code no longer works. Ask for a new one.',
    rate_limited: 'Too many tries. Try again in an hour.',
  } as Partial<Record<ErrorCode, string>>,
};

const es: typeof en = {
  title: 'Elimina tu cuenta',
  warning:
    'Esto elimina tu cuenta de Remanso al instante y para siempre, con tu historial de práctica, clases guardadas, listas, metas, certificados y créditos CEU.',
  store:
    'Eliminar una cuenta no cancela su suscripción. Cancélala en la tienda donde la compraste.',
  retention:
    'Solo conservamos el registro de compra de la tienda, sin ningún vínculo contigo.',
  email: 'Correo electrónico',
  send: 'Enviarme un código',
  sent: 'Enviamos un código de seis dígitos a',
  code: 'Código de seis dígitos',
  confirm: 'Eliminar mi cuenta',
  again: 'Pedir otro código',
  doneTitle: 'Cuenta eliminada',
  done: 'Remanso ya no guarda ninguna cuenta ni ningún dato de esa dirección.',
  errors: {
    invalid_input: 'Eso no parece correcto. Revísalo e inténtalo de nuevo.',
    address_refused: 'No podemos escribir a esa dirección. Revísala.',
    code_already_sent: 'Te enviamos un código hace un momento. Usa ese.',
    code_not_sent: 'No pudimos enviar el código. Inténtalo en un momento.',
    code_wrong: 'Ese no es el código que enviamos. Revísalo.',
    code_expired: 'Ese código ya no sirve. Pide uno nuevo.',
    rate_limited: 'Demasiados intentos. Inténtalo dentro de una hora.',
  },
};

export type DeletionStep =
  | { name: 'address' | 'code'; email: string; error?: ErrorCode }
  | { name: 'done' };

// Both forms post to the page's own address, wherever it is mounted.
const addressForm = (words: typeof en, email: string, alert: Html[]): Html =>
  html`<p>${words.warning}</p>
    <p>${words.store}</p>
    <form method="post">
      <label for="email">${words.email}</label>
      <input
        id="email"
        name="email"
        value="${email}"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        required
      />
      ${alert}
      <button>${words.send}</button>
    </form>
    <p><small>${words.retention}</small></p>`;

const codeForm = (words: typeof en, email: string, alert: Html[]): Html =>
  html`<p>${words.sent} <strong>${email}</strong></p>
    <form method="post">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">${words.code}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
      />
      ${alert}
      <button class="danger">${words.confirm}</button>
    </form>
    <p><a href="delete-account">${words.again}</a></p>`;

export const deletionPage = (
  language: Language,
  step: DeletionStep,
): { title: string; body: Html } => {
  const words = { en, es }[language];
  if (step.name === 'done') {
    return {
      title: words.doneTitle,
      body: html`<p>${words.done}</p>
        <p>${words.store}</p>`,
    };
  }
  const problem = step.error && words.errors[step.error];
  const alert = problem ? [html`<p role="alert">${problem}</p>`] : [];
  const form = step.name === 'address' ? addressForm : codeForm;
  return { title: words.title, body: form(words, step.email, alert) };
};
