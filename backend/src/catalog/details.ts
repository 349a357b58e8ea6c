import type { ContentItem, PoseCue } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import type { Term } from '@remanso/core/model/vocabulary';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { contentItems } from './tables';

export interface Body {
  language: Language;
  html: string;
}

interface Details extends Pick<
  ContentItem,
  | 'description'
  | 'captionLanguages'
  | 'ceuHours'
  | 'ceuCategory'
  | 'certificateEnabled'
> {
  posterKey: string;
  tags: Pick<Term, 'id' | 'kind'>[];
  cues: (PoseCue & { language: Language })[];
  bodies: Body[];
}

/** The parts of an item that are too large to keep in memory. */
export const readDetails = async (
  db: Database,
  id: string,
): Promise<Details> => {
  const [row] = await db
    .select({
      description: {
        en: contentItems.descriptionEn,
        es: contentItems.descriptionEs,
      },
      posterKey: contentItems.posterKey,
      ceuHours: contentItems.ceuHours,
      ceuCategory: contentItems.ceuCategory,
      certificateEnabled: contentItems.certificateEnabled,
      captionLanguages: sql<Language[]>`to_json(array(
        select language from captions where content_id = ${id} order by language))`,
      tags: sql<Details['tags']>`to_json(array(
        select json_build_object('id', term_id, 'kind', kind)
        from content_terms join terms on terms.id = term_id
        where content_id = ${id} order by position))`,
      cues: sql<Details['cues']>`to_json(array(
        select json_build_object('language', language, 'poseId', pose_id, 'startSec', start_sec)
        from pose_cues where content_id = ${id} order by start_sec))`,
      bodies: sql<Body[]>`to_json(array(
        select json_build_object('language', language, 'html', html)
        from bodies where content_id = ${id} order by language))`,
    })
    .from(contentItems)
    .where(eq(contentItems.id, id));
  return row!;
};
