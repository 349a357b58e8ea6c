import type {
  ItemChange,
  ItemRecord,
} from '@remanso/core/validation/publishing';
import { snakeCase, uniq } from 'lodash-es';
import { readDecimal, readEach, readList, readYesNo } from './cells';
import { readBenefit, readCeuCategory, readLevel, readType } from './choices';
import { readDate, type DayOrder } from './dates';
import { readTimeline, writeCue } from './timeline';

export type Column = Exclude<keyof ItemRecord, 'withdrawn'>;

const required =
  <T>(read: (cell: string) => T) =>
  (cell: string): T => {
    if (!cell) {
      throw new Error('this cell cannot be empty');
    }
    return read(cell);
  };

const words = (cell: string): string => cell.normalize();
const line = (cell: string): string => words(cell).replace(/\s+/g, ' ');
const file = (cell: string): string | null =>
  cell.replaceAll('\\', '/') || null;

/** How each column's cell is read, in the order that an export has them. */
export const READERS: {
  [C in Column]: (cell: string, dayOrder?: DayOrder) => ItemChange[C];
} = {
  id: required(line),
  type: required(readType),
  titleEn: required(line),
  titleEs: cell => line(cell) || null,
  descriptionEn: words,
  descriptionEs: cell => words(cell) || null,
  teacher: cell => line(cell) || null,
  styles: readList,
  benefits: cell => uniq(readEach(readList(cell), readBenefit)),
  poses: readList,
  level: cell => (cell ? readLevel(cell) : 'all'),
  poster: file,
  mediaEn: file,
  mediaEs: file,
  captionsEn: file,
  captionsEs: file,
  bodyEn: cell => words(cell) || null,
  bodyEs: cell => words(cell) || null,
  lessons: readList,
  ceuHours: cell => (cell ? readDecimal(cell) : 0),
  certificate: cell => (cell ? readYesNo(cell) : undefined),
  isFree: cell => (cell ? readYesNo(cell) : false),
  publishedAt: (cell, dayOrder) =>
    cell ? readDate(cell, dayOrder) : undefined,
  timelineEn: readTimeline,
  timelineEs: readTimeline,
  props: readList,
  topics: readList,
  ceuCategory: cell => (cell ? readCeuCategory(cell) : undefined),
};

export const COLUMNS = Object.keys(READERS) as Column[];
export const REQUIRED_COLUMNS: Column[] = ['id', 'type', 'titleEn'];

export const headingOf = (field: string): string => snakeCase(field);

export const writeCell = (value: ItemChange[Column]): string => {
  if (Array.isArray(value)) {
    return value
      .map(entry => (typeof entry === 'string' ? entry : writeCue(entry)))
      .join(' | ');
  }
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return String(value ?? '');
};
