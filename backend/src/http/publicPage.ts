import type { Language } from '@remanso/core/model/language';
import type { Request, Response } from 'express';
import { Html, html } from './html';

const STYLE = new Html(`<style>
  :root { color-scheme: light dark; --brand: #28795d; --on-brand: #fff; --page: #f7f8fa; --card: #fff; --ink: #1a202c; --muted: #616f84; --error: #c62828 }
  @media (prefers-color-scheme: dark) {
    :root { --brand: #6fcfa6; --on-brand: #0b2419; --page: #101715; --card: #1b2522; --ink: #eef3f0; --muted: #a2b2ab; --error: #ff9c94 }
  }
  * { box-sizing: border-box }
  body { margin: 0 auto; max-width: 30rem; padding: 2rem 1.25rem; background: var(--page); color: var(--ink); font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  header { margin-bottom: 1.5rem; color: var(--brand); font-size: 2rem; font-weight: 800; text-align: center }
  main { padding: 1.5rem; border-radius: 24px; background: var(--card); box-shadow: 0 10px 20px #0000001a }
  h1 { margin: 0 0 .75rem; font-size: 1.5rem; line-height: 1.3 }
  dt, label { display: block; margin-top: 1rem; color: var(--muted); font-size: .875rem; font-weight: 600 }
  dd { margin: 0 }
  input, button { width: 100%; min-height: 3rem; margin-top: .5rem; padding: 0 1rem; border-radius: 12px; font: inherit }
  input { border: 1px solid #838fa1; background: var(--page); color: inherit }
  button { margin-top: 1.25rem; border: 0; background: var(--brand); color: var(--on-brand); font-weight: 600 }
  button.danger { background: var(--error) }
  small { color: var(--muted) }
  a { color: var(--brand) }
  [role=alert] { color: var(--error) }
</style>`);

interface PublicPage {
  language: Language;
  title: string;
  body: Html;
}

export const pageLanguage = (req: Request): Language =>
  req.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';

/** Sends one of the few pages that people open in a browser. */
export const sendPublicPage = (
  res: Response,
  { language, title, body }: PublicPage,
): void => {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="referrer" content="no-referrer" />
        <title>${title} · Remanso</title>
        ${STYLE}
      </head>
      <body>
        <header>Remanso</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  res
    .set(
      'Content-Security-Policy',
      "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    )
    .vary('Accept-Language')
    .type('html')
    .send(page.markup);
};
