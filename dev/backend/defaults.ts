import { fileURLToPath } from 'node:url';
import { DEV_DATABASE_URL } from './database';

export const DEV_DEFAULTS = {
  DATABASE_URL: DEV_DATABASE_URL,
  PORT: '4000',
  SECRET_KEY: 'remanso-dev-secret-key-never-for-production',
  EDITOR_KEY: 'remanso-dev-editor-key-never-for-production',
  MAIL_FROM: 'Remanso <hello@remanso.test>',
  MEDIA_DIR: fileURLToPath(new URL('../../.data/media', import.meta.url)),
};
