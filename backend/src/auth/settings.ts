import { object, string } from 'yup';

const forApple = () =>
  string()
    .trim()
    .default('')
    .when('APPLE_SIGN_IN_CLIENT_ID', ([clientId], schema) =>
      clientId ? schema.required('${path} is not set') : schema,
    );

export const signInSettings = object({
  SMS_URL: string().trim(),
  SMS_KEY: string().trim(),
  GOOGLE_WEB_CLIENT_ID: string().trim(),
  GOOGLE_IOS_CLIENT_ID: string().trim(),
  APPLE_SIGN_IN_CLIENT_ID: string().trim(),
  APPLE_SIGN_IN_TEAM_ID: forApple(),
  APPLE_SIGN_IN_KEY_ID: forApple(),
  APPLE_SIGN_IN_KEY: forApple().transform((pem: string) =>
    pem.replaceAll('\\n', '\n'),
  ),
});
