import { sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { catalogRevision } from './tables';

/**
 * Every transaction that changes the catalog starts here. The row lock puts
 * editors' changes in order, and instances reload when they see the number rise.
 */
export const nextRevision = async (tx: Database): Promise<number> => {
  const [row] = await tx
    .insert(catalogRevision)
    .values({ revision: 1 })
    .onConflictDoUpdate({
      target: catalogRevision.id,
      set: { revision: sql`${catalogRevision.revision} + 1` },
    })
    .returning();
  return row!.revision;
};
