import type { PhrasePart } from '@remanso/core/model/search';
import type { Word } from '../vocabulary/spelling';
import type { Tag } from './concepts';

/** One thing that a phrase asks for. An item has it by a tag or by its title's words. */
export interface Clause {
  role: 'required' | 'optional' | 'excluded';
  words: Word[];
  tags: Tag[];
  /** For each word, the keys that stand for it in a title. */
  keys: string[][];
  /** In a title, the words count only side by side. */
  adjacent: boolean;
  namesPose?: boolean;
  /** The filters that it was understood as. */
  chips: Pick<PhrasePart, 'filter' | 'value'>[];
}

export const asTyped = (words: Word[]): string[][] =>
  words.map(({ key }) => [key]);
