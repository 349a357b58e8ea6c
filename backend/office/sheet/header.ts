import { distance } from 'fastest-levenshtein';
import { difference } from 'lodash-es';
import { plainName } from '../../src/publishing/lookup';
import { COLUMNS, headingOf, REQUIRED_COLUMNS, type Column } from './columns';

/** How far down a sheet the header may be, under titles and notes. */
export const HEADER_DEPTH = 50;

export interface Header {
  /** Its place among the rows, from 0. */
  at: number;
  width: number;
  places: Map<Column, number>;
  ignored: string[];
}

const keyOf = (heading: string): string => plainName(heading).replace(/s$/, '');
const COLUMN_BY_KEY = new Map(COLUMNS.map(column => [keyOf(column), column]));

const headerPlace = (rows: string[][]): number =>
  rows
    .slice(0, HEADER_DEPTH)
    .findIndex(
      row => row.filter(cell => COLUMN_BY_KEY.has(keyOf(cell))).length > 1,
    );

export const hasHeader = (rows: string[][]): boolean => headerPlace(rows) >= 0;

export const readHeader = (rows: string[][]): Header => {
  const at = headerPlace(rows);
  const headings = rows[at];
  if (!headings) {
    throw new Error(
      'The sheet has no header row with the columns id, type and title_en.',
    );
  }
  const places = new Map<Column, number>();
  const ignored: string[] = [];
  const faults: string[] = [];
  for (const [place, heading] of headings.entries()) {
    const column = COLUMN_BY_KEY.get(keyOf(heading));
    if (column && places.has(column)) {
      faults.push(`the column ${headingOf(column)} is there twice`);
    } else if (column) {
      places.set(column, place);
    } else if (heading) {
      ignored.push(heading);
    }
  }
  for (const column of difference(COLUMNS, [...places.keys()])) {
    const slip = ignored.find(
      heading => distance(plainName(heading), plainName(column)) === 1,
    );
    if (slip) {
      faults.push(
        `“${slip}” is not a column: correct it to ${headingOf(column)}, or rename it`,
      );
    } else if (REQUIRED_COLUMNS.includes(column)) {
      faults.push(`the column ${headingOf(column)} is missing`);
    }
  }
  if (faults.length) {
    throw new Error(faults.map(fault => `Row ${at + 1}: ${fault}.`).join('\n'));
  }
  return { at, width: headings.length, places, ignored };
};
