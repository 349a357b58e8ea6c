import type { Language } from '@remanso/core/model/language';
import { html, type Html } from '../http/html';
import type { Mail } from './mailer';

/** A figure, such as a code, is set large on a line of its own. */
type Paragraph = string | { figure: string };

interface Message {
  to: string;
  language: Language;
  subject: string;
  paragraphs: Paragraph[];
}

const SIGNATURE: Record<Language, string> = {
  en: 'Remanso · Yoga, meditation and breathwork',
  es: 'Remanso · Yoga, meditación y respiración',
};

// Mail programs drop style sheets, so each element carries its own style.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#f7f8fa;color:#1a202c;font:16px/24px Inter,Helvetica,Arial,sans-serif',
  brand:
    'margin:0 0 24px;color:#28795d;font-size:28px;font-weight:800;text-align:center',
  card: 'max-width:440px;margin:0 auto;padding:12px 28px;border-radius:24px;background:#ffffff',
  figure:
    'padding:20px 0;border-radius:16px;background:#e8f5e8;color:#28795d;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center',
  signature: 'margin:24px 0 0;color:#616f84;font-size:13px;text-align:center',
};

const asText = (paragraph: Paragraph): string =>
  typeof paragraph === 'string' ? paragraph : paragraph.figure;

const asHtml = (paragraph: Paragraph): Html =>
  typeof paragraph === 'string'
    ? html`<p>${paragraph}</p>`
    : html`<p style="${STYLES.figure}">${paragraph.figure}</p>`;

export const brandedMail = ({
  to,
  language,
  subject,
  paragraphs,
}: Message): Mail => ({
  to,
  subject,
  text: [...paragraphs.map(asText), SIGNATURE[language]].join('\n\n'),
  html: html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <p style="${STYLES.brand}">Remanso</p>
        <div style="${STYLES.card}">${paragraphs.map(asHtml)}</div>
        <p style="${STYLES.signature}">${SIGNATURE[language]}</p>
      </body>
    </html>`.markup,
});
