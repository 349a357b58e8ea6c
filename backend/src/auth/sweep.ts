import { lt } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { codes, limits, nonces, signIns } from './tables';

export const sweepExpired = async (db: Database, now: Date): Promise<void> => {
  for (const table of [codes, nonces, signIns]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(limits).where(lt(limits.expire, now.getTime()));
};
