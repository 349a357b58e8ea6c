import { readFileSync } from 'node:fs';
import { ERRORS } from '@remanso/core/errors/codes';
import { afterAll, expect, test } from 'vitest';
import { isSchema } from 'yup';
import { productRoutes } from '../../backend/src/routes';
import { settingsSchema } from '../../backend/src/settings';
import { startTestBackend } from '../support/backend';

const backend = await startTestBackend();
afterAll(backend.close);

const readDocsPage = name =>
  readFileSync(new URL(`../../docs/${name}`, import.meta.url), 'utf8');

/** Returns the cells of every table row in `markdown`, without backticks. */
const parseTableRows = markdown =>
  markdown
    .replaceAll('`', '')
    .split('\n')
    .filter(line => line.startsWith('|'))
    .map(line =>
      line
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim()),
    );

/** Returns the parser's field names, with `?` appended to the optional ones. */
const listInputFields = parser => {
  if (!parser) {
    return [];
  }
  // The parser of GET /content is not a yup schema, and all its fields are optional.
  if (!isSchema(parser)) {
    return Object.keys(parser.validateSync({})).map(name => `${name}?`);
  }
  return Object.entries(parser.describe().fields).map(([name, field]) =>
    field.optional || field.default !== undefined ? `${name}?` : name,
  );
};

const formatRoute = (signature, access, fields) =>
  `${signature} (${access}): ${fields.toSorted().join(', ')}`;

const apiRows = parseTableRows(readDocsPage('api.md'));

test('docs/api.md lists exactly the routes, with their access and input fields', () => {
  const documented = apiRows
    .filter(([signature]) => /^[A-Z]+ \//.test(signature))
    .map(([signature, access, input]) =>
      formatRoute(signature, access, input.split(', ')),
    );
  const expected = productRoutes(backend.context).map(
    ({ method, path, access, query, body }) =>
      formatRoute(`${method.toUpperCase()} ${path}`, access, [
        ...listInputFields(query),
        ...listInputFields(body),
      ]),
  );
  expect(documented.toSorted()).toEqual(expected.toSorted());
});

test('docs/api.md lists exactly the error codes, with their statuses', () => {
  const documented = apiRows
    .filter(([status]) => /^\d{3}$/.test(status))
    .flatMap(([status, codes]) =>
      codes.split(', ').map(code => `${status} ${code}`),
    );
  const expected = Object.entries(ERRORS).map(
    ([code, [status]]) => `${status} ${code}`,
  );
  expect(documented.toSorted()).toEqual(expected.toSorted());
});

test('docs/settings.md lists every backend setting', () => {
  const page = readDocsPage('settings.md');
  const undocumented = Object.keys(settingsSchema.fields).filter(
    name => !page.includes(`\`${name}\``),
  );
  expect(undocumented).toEqual([]);
});
