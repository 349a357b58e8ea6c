import { hash, timingSafeEqual } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Caller } from '../auth/accessTokens';
import { signIns } from '../auth/tables';
import type { Context } from '../context';
import { Refusal } from './Refusal';
import type { Access } from './route';

export type Guard = (req: Request) => Caller | undefined | Promise<Caller>;

const bearerOf = (req: Request): string =>
  /^Bearer (.+)/i.exec(req.headers.authorization ?? '')?.[1] ?? '';

const digest = (secret: string): Buffer => hash('sha256', secret, 'buffer');

export const createGuards = ({
  db,
  settings,
  accessTokens,
}: Context): Record<Access, Guard> => {
  const editorKey = digest(settings.EDITOR_KEY);
  const findSignIn = db
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('id')))
    .prepare('find_sign_in');
  const token = (req: Request): Caller => accessTokens.read(bearerOf(req));

  return {
    public: () => undefined,
    token,
    async account(req) {
      const caller = token(req);
      const [signIn] = await findSignIn.execute({ id: caller.signInId });
      if (!signIn) {
        throw new Refusal('unauthorized');
      }
      return caller;
    },
    editor(req) {
      if (!timingSafeEqual(digest(bearerOf(req)), editorKey)) {
        throw new Refusal(
          'unauthorized',
          'The editor key is missing or wrong.',
        );
      }
      return undefined;
    },
  };
};
