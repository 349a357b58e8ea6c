import { resolve } from 'node:path';
import { pickBy } from 'lodash-es';
import {
  number,
  object,
  string,
  type InferType,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { signInSettings } from './auth/settings';
import { membershipSettings } from './membership/settings';

const required = (): StringSchema<string> =>
  string().trim().required('${path} is not set');

const address = (scheme: RegExp, example: string): StringSchema<string> =>
  required().test(
    'address',
    `\${path} must be an address such as ${example}`,
    url => !url || (URL.canParse(url) && scheme.test(url)),
  );

const secret = (): StringSchema<string> =>
  required().test(
    'strong',
    '${path} is too weak: it needs 32 or more random characters, as from `openssl rand -hex 32`',
    key => !key || (key.length >= 32 && new Set(key).size >= 8),
  );

const wholeNumber = (max: number): NumberSchema =>
  number().typeError('${path} must be a number').integer().min(0).max(max);

export const settingsSchema = object({
  DATABASE_URL: required(),
  HOST: string(),
  PORT: wholeNumber(65535).default(4000),
  PUBLIC_URL: address(/^https?:/, 'https://api.example.com').transform(
    (url: string) => url.replace(/\/+$/, ''),
  ),
  // The backend speaks plain HTTP, so an https address means a proxy in front.
  PROXY_HOPS: wholeNumber(10)
    .default(0)
    .when('PUBLIC_URL', ([url], hops) =>
      url?.startsWith('https:') ? hops.default(1) : hops,
    ),
  SECRET_KEY: secret(),
  EDITOR_KEY: secret().test(
    'distinct',
    '${path} must differ from SECRET_KEY',
    (key, { parent }) => !key || key !== parent.SECRET_KEY,
  ),
  SMTP_URL: address(/^smtps?:/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: required(),
  MEDIA_DIR: required().transform((path: string) => resolve(path)),
})
  .concat(signInSettings)
  .concat(membershipSettings);

export type Settings = InferType<typeof settingsSchema>;

/** Throws a ValidationError that lists every setting at fault. An empty one counts as not set. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings =>
  settingsSchema.validateSync(
    pickBy(env, value => value?.trim()),
    { abortEarly: false, stripUnknown: true },
  );
