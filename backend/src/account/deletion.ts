import { eq } from 'drizzle-orm';
import { identities } from '../auth/tables';
import type { Database } from '../db/connect';
import { enqueue } from '../jobs/enqueue';
import { users } from './tables';

/** Every record of the account goes with its row, by `owner()`'s cascade. */
export const deleteAccount = (db: Database, userId: string): Promise<void> =>
  db.transaction(async tx => {
    const links = await tx
      .delete(identities)
      .where(eq(identities.userId, userId))
      .returning({ sealedToken: identities.sealedToken });
    for (const link of links.filter(({ sealedToken }) => sealedToken)) {
      await enqueue(tx, 'revoke_apple_token', link);
    }
    await tx.delete(users).where(eq(users.id, userId));
  });
