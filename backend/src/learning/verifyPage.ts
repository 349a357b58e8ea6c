import type { Language } from '@remanso/core/model/language';
import type { Certificate } from '@remanso/core/model/learning';
import { localize } from '@remanso/core/rules/language';
import { printedDay } from '@remanso/core/rules/printedDay';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import { html, type Html } from '../http/html';
import { pageLanguage, sendPublicPage } from '../http/publicPage';
import { findCertificate } from './certificates';

const WORDS = {
  en: {
    genuine: 'This certificate is genuine',
    check: 'Check a certificate',
    unknown: 'No certificate has this serial',
    hint: 'Type the serial that is printed at the foot of the certificate.',
    submit: 'Check',
    name: 'Awarded to',
    course: 'For completing',
    teacher: 'Taught by',
    date: 'Completed on',
    hours: 'CEU hours',
    provider: 'Provider',
    serial: 'Serial',
  },
  es: {
    genuine: 'Este certificado es auténtico',
    check: 'Verifica un certificado',
    unknown: 'Ningún certificado tiene este número de serie',
    hint: 'Escribe el número de serie impreso al pie del certificado.',
    submit: 'Verificar',
    name: 'Otorgado a',
    course: 'Por completar',
    teacher: 'Impartido por',
    date: 'Completado el',
    hours: 'Horas CEU',
    provider: 'Proveedor',
    serial: 'Número de serie',
  },
};

const details = (certificate: Certificate, language: Language): Html => {
  const words = WORDS[language];
  const { ceuHours } = certificate;
  const lines = Object.entries({
    [words.name]: certificate.name,
    [words.course]: localize(certificate.courseTitle, language),
    [words.teacher]: certificate.teacherName,
    [words.date]: printedDay(certificate.completedOn, language),
    [words.hours]: ceuHours && ceuHours.toLocaleString(language),
    [words.provider]: 'Remanso',
    [words.serial]: certificate.serial,
  }).flatMap(([label, value]) =>
    value
      ? html`<dt>${label}</dt>
          <dd>${value}</dd>`
      : [],
  );
  return html`<dl>${lines}</dl>`;
};

const form = (action: string, language: Language): Html => {
  const words = WORDS[language];
  return html`<p>${words.hint}</p>
    <form action="${action}">
      <label for="serial">${words.serial}</label>
      <input id="serial" name="serial" autocapitalize="characters" required />
      <button>${words.submit}</button>
    </form>`;
};

/** Confirms a certificate to anyone who has its serial, or else asks for one. */
export const sendVerifyPage = async (
  context: Context,
  { req, res }: { req: Request; res: Response },
  serial: string,
): Promise<void> => {
  const language = pageLanguage(req);
  const words = WORDS[language];
  const certificate = serial && (await findCertificate(context, serial));
  if (certificate) {
    const body = details(certificate, language);
    return sendPublicPage(res, { language, title: words.genuine, body });
  }
  sendPublicPage(res.status(serial ? 404 : 200), {
    language,
    title: serial ? words.unknown : words.check,
    body: form(`${context.settings.PUBLIC_URL}/verify`, language),
  });
};
