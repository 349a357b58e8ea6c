import { object, type InferType } from 'yup';
import { instant, setOf, slug, text } from './fields';

export const noticeChangeSchema = object({
  id: slug(),
  titleEn: text(200).min(1),
  titleEs: text(200).min(1).nullable(),
  bodyEn: text(5000),
  bodyEs: text(5000).min(1).nullable(),
  publishedAt: instant(),
  contentIds: setOf(slug(), 50),
  teacherIds: setOf(slug(), 10),
});
export type NoticeChange = InferType<typeof noticeChangeSchema>;
export type NoticeRecord = Required<NoticeChange>;
