import type { UpdateNotice } from '@remanso/core/model/updates';
import { inArray, lte } from 'drizzle-orm';
import { teachers } from '../catalog/tables';
import type { Context } from '../context';
import { imageUrl } from '../media/images';
import { readNotices } from './queries';
import { notices } from './tables';

const A_YEAR_OF_FORTNIGHTS = 26;

export const readFeed = async ({
  db,
  catalog,
  settings,
  now,
}: Context): Promise<UpdateNotice[]> => {
  const records = await readNotices(
    db,
    A_YEAR_OF_FORTNIGHTS,
    lte(notices.publishedAt, now()),
  );
  const introduced = await db
    .select()
    .from(teachers)
    .where(
      inArray(
        teachers.id,
        records.flatMap(({ teacherIds }) => teacherIds),
      ),
    );

  return records.map(notice => {
    const cards = notice.contentIds
      .flatMap(id => catalog.card(id) ?? [])
      .filter(({ withdrawn }) => !withdrawn);
    return {
      id: notice.id,
      title: { en: notice.titleEn, es: notice.titleEs },
      body: { en: notice.bodyEn, es: notice.bodyEs },
      publishedAt: notice.publishedAt,
      contentIds: cards.map(({ id }) => id),
      cards,
      teachers: notice.teacherIds
        .flatMap(id => introduced.filter(teacher => teacher.id === id))
        .map(({ id, name, photoKey }) => ({
          id,
          name,
          photoUrl: photoKey && imageUrl(settings.PUBLIC_URL, photoKey, 'card'),
        })),
    };
  });
};
