import type { Benefit, ContentType } from '@remanso/core/model/catalog';
import type { ItemChange } from '@remanso/core/validation/publishing';
import type { Poster } from '../art/scene';
import type { Random } from '../random';
import type { Recording } from '../recordings/recording';
import type { Words } from '../words';
import { TEACHERS } from './words/teachers';

/** An item as it is written, before it gets its place in the catalog. */
export interface Draft extends Pick<
  ItemChange,
  | 'level'
  | 'poses'
  | 'props'
  | 'topics'
  | 'lessons'
  | 'ceuHours'
  | 'ceuCategory'
> {
  type: ContentType;
  title: Words;
  description: Words;
  teacher: string;
  styles: string[];
  benefits: Benefit[];
  poster: Poster;
  recording?: Recording;
  /** What an audio's captions keep coming back to. */
  guidance?: Words;
  body?: Words;
}

export interface SampleItem extends Draft {
  id: string;
  /** With `captions`, the title is translated and the recording is not. */
  spanish: 'full' | 'captions' | 'none';
  isFree: boolean;
  ageDays: number;
}

export const teacherOf = (style: string, random: Random): string =>
  random.pick(TEACHERS.filter(({ styles }) => styles.includes(style))).id;
