import { number, object, string, type InferType } from 'yup';
import { signInSettings } from './auth/settings';
import { membershipSettings } from './membership/settings';

const required = () => string().trim().required('${path} is not set');

const settingsSchema = object({
  DATABASE_URL: required(),
  HOST: string(),
  PORT: number().integer().min(0).max(65535).default(4000),
  PUBLIC_URL: required().transform((url: string) => url.replace(/\/+$/, '')),
  SECRET_KEY: required(),
  EDITOR_KEY: required(),
  SMTP_URL: required(),
  MAIL_FROM: required(),
  MEDIA_DIR: required(),
})
  .concat(signInSettings)
  .concat(membershipSettings);

export type Settings = InferType<typeof settingsSchema>;

/** Throws a ValidationError that lists every setting at fault. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings =>
  settingsSchema.validateSync(
    { ...env },
    { abortEarly: false, stripUnknown: true },
  );
