import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findOrCreateUser } from '../../backend/src/account/queries';
import { startSignIn } from '../../backend/src/auth/signIns';
import { createScratchDatabase } from '../../dev/backend/database';
import { startDevBackend } from '../../dev/backend/devBackend';
import { clientOf } from './client';

/** The dev backend on a database, media folder and port of its own. */
export const startTestBackend = async ({ env, adapters, prepare } = {}) => {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'remanso-media-'));
  let skewMs = 0;
  const backend = await startDevBackend({
    env: { DATABASE_URL: database.url, MEDIA_DIR: mediaDir, PORT: '0', ...env },
    adapters: { now: () => new Date(Date.now() + skewMs), ...adapters },
    prepare,
  });
  const { url, context } = backend;
  const nobody = clientOf(url);

  return {
    ...backend,
    nobody,
    editor: clientOf(url, context.settings.EDITOR_KEY),

    /** Moves the backend's clock, which runs on from there. No time resets it. */
    travelTo(time = Date.now()) {
      skewMs = new Date(time).getTime() - Date.now();
    },

    /** A signed-in account that is past Onboarding, and a client that calls as it. */
    async signUp({
      email = `${randomUUID()}@remanso.test`,
      status = 'active',
      plan = 'monthly',
      ...profile
    } = {}) {
      const { id } = await findOrCreateUser(context.db, email);
      const tokens = await startSignIn(context, id);
      const client = clientOf(url, tokens.accessToken);
      await nobody.put('/dev/membership', { email, status, plan });
      const { body } = await client.patch('/me', {
        displayName: 'Marisol Vega',
        ...profile,
      });
      return { ...client, ...tokens, ...body, id, email };
    },

    async close() {
      await backend.close();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
    },
  };
};
