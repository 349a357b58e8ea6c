import { createPrivateKey } from 'node:crypto';
import { attempt, isError } from 'lodash-es';
import { object, string } from 'yup';

const forApple = () =>
  string()
    .trim()
    .default('')
    .when('APPLE_SIGN_IN_CLIENT_ID', ([clientId], schema) =>
      clientId ? schema.required('${path} is not set') : schema,
    );

export const signInSettings = object({
  SMS_URL: string()
    .trim()
    .test(
      'http-url',
      '${path} must be a URL such as https://sms.example.com/send',
      url => !url || (URL.canParse(url) && /^https?:/.test(url)),
    ),
  SMS_KEY: string().trim(),
  GOOGLE_WEB_CLIENT_ID: string().trim(),
  GOOGLE_IOS_CLIENT_ID: string().trim(),
  APPLE_SIGN_IN_CLIENT_ID: string().trim(),
  APPLE_SIGN_IN_TEAM_ID: forApple(),
  APPLE_SIGN_IN_KEY_ID: forApple(),
  APPLE_SIGN_IN_KEY: forApple()
    .transform((pem: string) => pem.replaceAll('\\n', '\n').trim())
    .test(
      'private-key',
      '${path} must be the contents of the .p8 file, in PEM format',
      pem => !pem || !isError(attempt(createPrivateKey, pem)),
    ),
});
