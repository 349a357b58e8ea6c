import { and, eq, exists, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { playbackProgress } from '../practice/tables';
import { settleLessons } from './completion';
import { deliveries } from './tables';

/** A lesson counts only for an account that was given its recording or body. */
export const noteDelivery = async (
  db: Database,
  userId: string,
  contentId: string,
): Promise<void> => {
  const completion = db
    .select()
    .from(playbackProgress)
    .where(
      and(
        eq(playbackProgress.userId, userId),
        eq(playbackProgress.contentId, contentId),
        isNotNull(playbackProgress.completedAt),
      ),
    );
  const [first] = await db
    .insert(deliveries)
    .values({ userId, contentId })
    .onConflictDoNothing()
    .returning({ completed: exists(completion) });
  // A completion that came before its delivery starts to count only now.
  if (first?.completed) {
    await db.transaction(tx => settleLessons(tx, userId, [contentId]));
  }
};
