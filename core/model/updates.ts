import type { ContentCard, Teacher } from './catalog';
import type { Localized } from './language';

export interface UpdateNotice {
  id: string;
  title: Localized;
  /** Plain text, with an empty line between paragraphs. */
  body: Localized;
  publishedAt: string;
  /** The linked items that can be opened now. */
  contentIds: string[];
  cards: ContentCard[];
  /** The teachers whom it introduces. */
  teachers: Pick<Teacher, 'id' | 'name' | 'photoUrl'>[];
}
