import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { object, string, type StringSchema } from 'yup';

const APPLE_ROOT_CA_G3_SHA256 =
  '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const APP_STORE_SETTING = /^APP_STORE_/;
const ANY_STORE_SETTING = /^(APP_STORE|GOOGLE_PLAY)_/;

/** Builds a setting that is required if any setting matching `namePattern` is set. */
const requireWith = (namePattern: RegExp): StringSchema =>
  string()
    .trim()
    .transform((value: string) => value || undefined)
    .test('required-with', '${path} is not set', (value, { parent }) => {
      const isRequired = Object.keys(parent).some(
        name => namePattern.test(name) && parent[name],
      );
      return !isRequired || value !== undefined;
    });

/** Extends `schema` to read the file at the setting's path and validate its content. */
const validateFile = (
  schema: StringSchema,
  description: string,
  isValid: (content: Buffer) => boolean,
): StringSchema =>
  schema.test(
    'file',
    `\${path} must be the path of a readable file containing ${description}`,
    filePath => {
      try {
        return !filePath || isValid(readFileSync(filePath));
      } catch {
        return false;
      }
    },
  );

const isEcPrivateKey = (content: Buffer): boolean =>
  createPrivateKey(content).asymmetricKeyType === 'ec';

const isAppleRootCertificate = (content: Buffer): boolean =>
  new X509Certificate(content).fingerprint256.replaceAll(':', '') ===
  APPLE_ROOT_CA_G3_SHA256;

const isServiceAccountKey = (content: Buffer): boolean => {
  const key = JSON.parse(content.toString());
  return Boolean(key.client_email && key.private_key);
};

const appStoreSetting = requireWith(APP_STORE_SETTING);
const legalUrlSetting = requireWith(ANY_STORE_SETTING).matches(
  /^https?:\/\/\S+$/,
  '${path} must be an http or https URL',
);

export const membershipSettings = object({
  APP_STORE_APP_ID: appStoreSetting.matches(
    /^\d+$/,
    '${path} must be the numeric Apple ID of the app',
  ),
  APP_STORE_ISSUER_ID: appStoreSetting,
  APP_STORE_KEY_ID: appStoreSetting,
  APP_STORE_KEY_FILE: validateFile(
    appStoreSetting,
    'a .p8 private key',
    isEcPrivateKey,
  ),
  APP_STORE_ROOT_FILE: validateFile(
    appStoreSetting,
    'the certificate Apple Root CA - G3',
    isAppleRootCertificate,
  ),
  GOOGLE_PLAY_KEY_FILE: validateFile(
    string().trim(),
    'the JSON key of a service account',
    isServiceAccountKey,
  ),
  TERMS_URL: legalUrlSetting,
  PRIVACY_URL: legalUrlSetting,
});
