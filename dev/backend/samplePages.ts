import { html } from '../../backend/src/http/html';
import { sendPublicPage } from '../../backend/src/http/publicPage';
import { route, type Route } from '../../backend/src/http/route';

const SAMPLE_PAGES = [
  {
    path: '/dev/terms',
    title: 'Terms of use',
    paragraphs: [
      'This is a sample page. In production, set TERMS_URL.',
      'A membership renews each month or year until it is cancelled in the store. A free trial becomes a paid membership when it ends.',
      'Classes are not medical advice. Practice within your own limits.',
    ],
  },
  {
    path: '/dev/privacy',
    title: 'Privacy policy',
    paragraphs: [
      'This is a sample page. In production, set PRIVACY_URL.',
      'Remanso keeps your name, your e-mail address, your membership and your practice. It never sees your card.',
      'In Settings you can download your data, or delete it with your account.',
    ],
  },
  {
    path: '/dev/subscriptions',
    title: 'Local store',
    paragraphs: [
      'In a release build, “Manage subscription” opens the store’s own page.',
      'In development, change the membership in the dev panel.',
    ],
  },
];

export const SAMPLE_PAGE_ROUTES: Route[] = SAMPLE_PAGES.map(
  ({ path, title, paragraphs }) =>
    route({
      method: 'get',
      path,
      access: 'public',
      handle: ({ res }) =>
        sendPublicPage(res, {
          language: 'en',
          title,
          body: html`${paragraphs.map(text => html`<p>${text}</p>`)}`,
        }),
    }),
);
