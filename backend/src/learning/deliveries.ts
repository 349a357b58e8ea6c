import type { Database } from '../db/connect';
import { deliveries } from './tables';

/** A lesson counts only for an account that was given its recording or body. */
export const noteDelivery = async (
  db: Database,
  userId: string,
  contentId: string,
): Promise<void> => {
  await db
    .insert(deliveries)
    .values({ userId, contentId })
    .onConflictDoNothing();
};
