import { eq } from 'drizzle-orm';
import { deleteChallenges } from '../auth/codes/codes';
import { identities } from '../auth/tables';
import type { Context } from '../context';
import { enqueue } from '../jobs/enqueue';
import { readUser } from './queries';
import { users } from './tables';

/** Deletes the `users` row; `owner()` columns cascade the deletion to all other tables. */
export const deleteAccount = async (
  context: Context,
  userId: string,
): Promise<void> => {
  await deleteChallenges(context, await readUser(context.db, userId));
  await context.db.transaction(async tx => {
    const links = await tx
      .delete(identities)
      .where(eq(identities.userId, userId))
      .returning({ sealedToken: identities.sealedToken });
    for (const link of links.filter(({ sealedToken }) => sealedToken)) {
      await enqueue(tx, 'revoke_apple_token', link);
    }
    await tx.delete(users).where(eq(users.id, userId));
  });
};
