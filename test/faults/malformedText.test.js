import fc from 'fast-check';
import { rehype } from 'rehype';
import { afterAll, describe, expect, test } from 'vitest';
import { sanitise } from '../../backend/src/publishing/catalog/articleHtml';
import { search } from '../../backend/src/search/search';
import { suggest } from '../../backend/src/search/suggestions';
import { getErrorCode } from '../support/auth';
import { buildTransaction } from '../support/stores/appStoreServer';
import {
  checkProperty,
  MALFORMED_JSON_VALUES,
  mutateText,
} from './support/malformedValues';
import { startRouteFixture } from './support/routeFixture';

const { backend, owner, appStore, close } = await startRouteFixture();
afterAll(close);

describe('a malformed search phrase', () => {
  const TOKENS = [
    'without',
    'sin',
    'no',
    'or',
    'y',
    ',',
    'under',
    'between',
    'half',
    'hour',
    'min',
    '20',
    '1.5',
    '-',
    '"',
    '(',
    '*',
    '\u0301',
    'crow',
    'yin',
    'constructor',
    '9'.repeat(30),
  ];
  const phrases = fc.oneof(
    mutateText('calm yin flow under 20 min without plank or crow', TOKENS),
    fc.array(fc.constantFrom(...TOKENS)).map(tokens => tokens.join(' ')),
    fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
  );
  const index = backend.context.catalog.index();

  test('gives only filter spans that lie inside it', () =>
    checkProperty(phrases, 1000, q => {
      for (const { start, end } of search(index, { q }, Date.now())
        .understood) {
        expect(start).toBeLessThan(end);
        expect(end).toBeLessThanOrEqual(q.length);
      }
    }));

  test('gives at most eight suggestions', () =>
    checkProperty(phrases, 500, q => {
      const suggestions = suggest(index, { q, language: 'es' }, Date.now());
      expect(suggestions.length).toBeLessThanOrEqual(8);
    }));
});

describe('malformed article HTML is rejected, or stored without active content', () => {
  const HTML =
    '<h2>Rest</h2><p onclick="run()">Lie <a href="javascript:run()">down</a></p><img src="x" onerror="run()"><script>run()</script><table><tr><td>1</td></tr></table>';
  const TOKENS = [
    '<',
    '>',
    '"',
    '<!--',
    '<![CDATA[',
    '<svg>',
    '<math>',
    '<style>',
    '<noscript>',
    '<template>',
    '<select>',
    '</p>',
    '&#0;',
    '&#xd800;',
    '\t',
  ];

  const hasActiveContent = ({ tagName, properties = {}, children = [] }) =>
    ['script', 'style', 'svg', 'math'].includes(tagName) ||
    Object.keys(properties).some(name => name.startsWith('on')) ||
    (URL.canParse(properties.href) &&
      !/^(https?|mailto):/.test(properties.href)) ||
    children.some(hasActiveContent);

  const expectHtmlHandled = async bodyEn => {
    const { status } = await backend.editor.post('/editor/catalog', {
      items: [{ id: 'essay', type: 'article', titleEn: 'Essay', bodyEn }],
    });
    expect([200, 422]).toContain(status);
    if (status === 200) {
      const { body: item } = await owner.get('/content/essay');
      expect(hasActiveContent(rehype().parse(item.bodyHtml.en))).toBe(false);
    }
  };

  test('mutated markup', () =>
    checkProperty(mutateText(HTML, TOKENS), 500, html => {
      expect(hasActiveContent(rehype().parse(sanitise(html)))).toBe(false);
    }));

  test.each(['<div>', '<b>', '<a><p>', '<table><td>', '<', '&', '<p a="'])(
    '%s repeated up to the size limit',
    markup => expectHtmlHandled(''.padEnd(200_000, markup)),
  );
});

describe('a malformed receipt is rejected', async () => {
  const signedReceipt = await appStore.signReceipt(buildTransaction());
  const [header, payload, signature] = signedReceipt.split('.');
  const encodeSegment = json => Buffer.from(json).toString('base64url');

  const expectInvalidReceipt = async (store, receipt) => {
    const response = await owner.post('/entitlements/verify', {
      store,
      receipt,
    });
    expect(
      ['receipt_invalid', 'invalid_input', 'too_large'],
      receipt.slice(0, 100),
    ).toContain(getErrorCode(response));
  };

  test('an App Store receipt with a malformed header', async () => {
    for (const json of MALFORMED_JSON_VALUES) {
      await expectInvalidReceipt(
        'apple',
        `${encodeSegment(json)}.${payload}.${signature}`,
      );
    }
  });

  test('an App Store receipt with a malformed certificate chain', async () => {
    for (const json of MALFORMED_JSON_VALUES) {
      const chainHeader = encodeSegment(
        `{"alg":"ES256","x5c":[${json},${json},${json}]}`,
      );
      await expectInvalidReceipt(
        'apple',
        `${chainHeader}.${payload}.${signature}`,
      );
    }
  });

  test('an App Store receipt with a malformed payload', async () => {
    for (const json of MALFORMED_JSON_VALUES) {
      await expectInvalidReceipt(
        'apple',
        `${header}.${encodeSegment(json)}.${signature}`,
      );
    }
  });

  test('a mutated Google Play token', () =>
    checkProperty(
      mutateText('unknown.purchase-token', ['/', '?', '#', '%', '../']),
      100,
      token => expectInvalidReceipt('google', token),
    ));

  test('a Google Play token that is too long for a URL', () =>
    expectInvalidReceipt('google', 'a'.repeat(20_000)));
});
