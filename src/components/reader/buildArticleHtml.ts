import type { Language } from '@remanso/core/model/language';
import { FONTS, RADII, type Colors } from '../../theme';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "font-src 'self' file:",
  'img-src https: http:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

interface Options {
  language: Language;
  colors: Colors;
  fontScale: number;
}

/** Wraps `bodyHtml` in a themed document whose Content Security Policy blocks scripts. */
export const buildArticleHtml = (
  bodyHtml: string,
  { language, colors, fontScale }: Options,
): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<base target="_blank">
<style>
  html { overflow: hidden; background: ${colors.page}; font-size: ${16 * fontScale}px; -webkit-text-size-adjust: 100% }
  body { display: flow-root; margin: 0; color: ${colors.ink}; font: 1rem/1.625 ${FONTS.regular}, sans-serif; overflow-wrap: break-word }
  body > :first-child { margin-top: 0 }
  h1, h2, h3, h4, h5, h6 { margin: 1.75rem 0 .5rem; font: 1.125rem/1.35 ${FONTS.bold}, sans-serif }
  h1, h2 { font-size: 1.25rem }
  strong, b, th { font-family: ${FONTS.semiBold}, sans-serif; font-weight: normal }
  p, ul, ol, figure, table, pre { margin: 0 0 1rem }
  ul, ol { padding-left: 1.5rem }
  li { margin-bottom: .375rem }
  a, ::marker { color: ${colors.brand} }
  img { width: 100%; aspect-ratio: auto 3 / 2; border-radius: ${RADII.card}px }
  figcaption { color: ${colors.muted}; font-size: .8125rem }
  blockquote { margin: 1.5rem 0; padding: 1rem 1.25rem; border-radius: ${RADII.card}px; background: ${colors.tint} }
  blockquote > :last-child { margin-bottom: 0 }
  mark { background: ${colors.tint}; color: inherit }
  hr { margin: 1.5rem 0; border: 0; border-top: 1px solid ${colors.hairline} }
  table, pre { display: block; overflow-x: auto; border-collapse: collapse }
  th, td { padding: .5rem .75rem .5rem 0; border-bottom: 1px solid ${colors.hairline}; text-align: left }
</style>
<body>${bodyHtml}`;
