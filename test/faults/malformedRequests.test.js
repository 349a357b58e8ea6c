import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import {
  cloneDeep,
  get,
  isPlainObject,
  pick,
  set,
  truncate,
  unset,
} from 'lodash-es';
import { afterAll, describe, expect, test } from 'vitest';
import {
  MALFORMED_JSON_VALUES,
  MALFORMED_URL_VALUES,
  mutateText,
  sampleValues,
} from './support/malformedValues';
import { encodeRequest, getRouteName, sendRequest } from './support/rawHttp';
import { startRouteFixture } from './support/routeFixture';

const PLACEHOLDER = 'MALFORMED_VALUE';
const SPLICE_TOKENS = ['0', '9', '-', '.', ',', '@', '/', 'é'];
const SPLICES_PER_FIELD = 4;

/** Routes that are too slow for every combination of field and value. */
const SAMPLE_SIZES = { 'POST /editor/catalog': 200 };

const MALFORMED_HEADERS = [
  { authorization: 'Bearer' },
  { authorization: 'Bearer \xff.\xfe.\xfd' },
  { authorization: 'Bearer bnVsbA.bnVsbA.' },
  { 'accept-language': ';q=x,*;q=-1,\xff' },
  { 'x-forwarded-for': ',,\xff' },
  { 'content-type': ';;;' },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/json; charset=utf-99' },
  { 'content-type': 'application/x-www-form-urlencoded; charset=koi8-r' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { range: 'bytes=' },
  { range: 'bytes=5-1' },
  { range: 'bytes=-0' },
  { range: 'bytes=a-b' },
  { range: 'lines=0-1' },
  { range: `bytes=${'9'.repeat(400)}-` },
  { range: `bytes=${'0-0,2-2,'.repeat(1000)}` },
  { range: 'bytes=0-1', 'if-range': '"' },
  { 'if-match': '"other"' },
  { 'if-modified-since': 'never', 'if-none-match': ',,' },
];

const MALFORMED_BODIES = [
  ...MALFORMED_JSON_VALUES.map(payload => ({ payload })),
  { payload: '' },
  { payload: '{"unterminated":' },
  { payload: Buffer.from('{"\xff\xfe":"\xc0\x80"}', 'latin1') },
  { payload: 'a=1&'.repeat(5000) },
  { payload: `{"padding":"${'a'.repeat(2_000_000)}"}` },
  {
    payload: gzipSync(Buffer.alloc(5_000_000, ' ')),
    headers: { 'content-encoding': 'gzip' },
  },
];

const { backend, routes, buildValidInput, callRoute, close } =
  await startRouteFixture();
afterAll(close);

/** Lists the path of every descendant of `value`, objects and arrays included. */
const listFieldPaths = (value, parentPath) =>
  Array.isArray(value) || isPlainObject(value)
    ? Object.entries(value).flatMap(([key, child]) => {
        const path = [...parentPath, key];
        return [path, ...listFieldPaths(child, path)];
      })
    : [];

const listInputPaths = input =>
  Object.entries(pick(input, 'params', 'query', 'body')).flatMap(
    ([source, value]) => listFieldPaths(value, [source]),
  );

const isJsonField = (route, [source]) =>
  source === 'body' && route.bodyFormat !== 'form';

/** Returns the serialized values that replace `validValue`, the field at `path`. */
const listReplacements = (route, path, validValue) => {
  const splices =
    typeof validValue === 'string'
      ? sampleValues(mutateText(validValue, SPLICE_TOKENS), SPLICES_PER_FIELD)
      : [];
  if (!isJsonField(route, path)) {
    const repeatedParameter = `a&${path.at(-1)}=b`;
    const encodedSplices = splices.map(text =>
      encodeURIComponent(text.toWellFormed()),
    );
    return [...MALFORMED_URL_VALUES, ...encodedSplices, repeatedParameter];
  }
  // Just below the body limit, where a quadratic regular expression takes minutes.
  const longText = 'T'.repeat(route.bodyLimit ? 1_000_000 : 90_000);
  const duplicates = [validValue, validValue].flat();
  return [
    ...MALFORMED_JSON_VALUES,
    ...[...splices, longText, duplicates].map(value => JSON.stringify(value)),
  ];
};

const listMutations = (route, input) => {
  const mutations = listInputPaths(input).flatMap(path =>
    listReplacements(route, path, get(input, path)).map(value => ({
      path,
      value,
    })),
  );
  const sampleSize = SAMPLE_SIZES[getRouteName(route)];
  return sampleSize
    ? sampleValues(fc.noBias(fc.constantFrom(...mutations)), sampleSize)
    : mutations;
};

const replaceField = (route, input, path, replacement) => {
  const request = encodeRequest(
    route,
    set(cloneDeep(input), path, PLACEHOLDER),
  );
  const part = path[0] === 'body' ? 'payload' : 'path';
  const placeholder = isJsonField(route, path)
    ? `"${PLACEHOLDER}"`
    : PLACEHOLDER;
  return {
    ...request,
    [part]: request[part].replace(placeholder, () => replacement),
  };
};

/** Fails the current test on a 5xx status, a timeout or a dropped connection, and returns the response. */
const expectNoServerError = async (request, description) => {
  const response = await sendRequest(backend.url, request).catch(error => ({
    status: error.code,
  }));
  expect
    .soft(String(response.status), truncate(description, { length: 120 }))
    .toMatch(/^[234]\d\d$/);
  return response;
};

describe.each(routes.map(route => [getRouteName(route), route]))(
  '%s',
  (_routeName, route) => {
    test('accepts the valid request that the other tests mutate', async () => {
      const { status, text } = await callRoute(
        route,
        await buildValidInput(route),
      );
      expect(status, text).toBeLessThan(300);
    });

    test('handles malformed headers', async () => {
      const request = encodeRequest(route, await buildValidInput(route));
      for (const headers of MALFORMED_HEADERS) {
        await expectNoServerError(
          { ...request, headers: { ...request.headers, ...headers } },
          JSON.stringify(headers),
        );
      }
    });

    if (route.params || route.query || route.body) {
      test('handles a malformed value in each field', async () => {
        let input = await buildValidInput(route);
        for (const { path, value } of listMutations(route, input)) {
          const { text } = await expectNoServerError(
            replaceField(route, input, path, value),
            `${path.join('.')} = ${value}`,
          );
          // A request that passed validation may have consumed its code or row.
          if (!text?.includes('invalid_input')) {
            input = await buildValidInput(route);
          }
        }
      });
    }

    if (route.query || route.body) {
      test('handles the absence of each field', async () => {
        for (const path of listInputPaths(await buildValidInput(route))) {
          const input = cloneDeep(await buildValidInput(route));
          unset(input, path);
          await expectNoServerError(
            encodeRequest(route, input),
            path.join('.'),
          );
        }
      });
    }

    if (route.body) {
      test('handles malformed and oversize bodies', async () => {
        const request = encodeRequest(route, await buildValidInput(route));
        for (const { payload, headers } of MALFORMED_BODIES) {
          await expectNoServerError(
            {
              ...request,
              payload,
              headers: { ...request.headers, ...headers },
            },
            String(payload.slice(0, 100)),
          );
        }
      });
    }
  },
);

test('every GET route can serve the data that the malformed requests stored', async () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    const request = encodeRequest(route, await buildValidInput(route));
    await expectNoServerError(request, getRouteName(route));
  }
});
