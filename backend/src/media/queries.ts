import type { PoseCue } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import { and, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import { captions, poseCues, recordings } from '../catalog/tables';
import type { Database } from '../db/connect';

interface StoredRecording {
  recording?: typeof recordings.$inferSelect;
  /** In every language, not only the recording's. */
  tracks: (typeof captions.$inferSelect)[];
  timeline: PoseCue[];
}

export const findRecording = async (
  db: Database,
  contentId: string,
  language: Language,
): Promise<StoredRecording> => {
  const of = (table: typeof recordings | typeof poseCues) =>
    and(eq(table.contentId, contentId), eq(table.language, language));
  const [[recording], tracks, timeline] = await Promise.all([
    db.select().from(recordings).where(of(recordings)),
    db
      .select()
      .from(captions)
      .where(eq(captions.contentId, contentId))
      .orderBy(captions.language),
    db
      .select({ poseId: poseCues.poseId, startSec: poseCues.startSec })
      .from(poseCues)
      .where(of(poseCues))
      .orderBy(poseCues.startSec),
  ]);
  return { recording, tracks, timeline };
};

export const chosenLanguage = async (
  db: Database,
  userId: string,
): Promise<Language> => {
  const [user] = await db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.id, userId));
  return user?.language ?? 'en';
};
