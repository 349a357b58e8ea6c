import { compact } from 'lodash-es';
import { plainName } from '../../src/publishing/lookup';

const YES = ['yes', 'y', 'true', '1', 'x', 'si', 'verdadero'];
const NO = ['no', 'n', 'false', '0', 'falso'];

/** What a spreadsheet would run as a formula, unless an apostrophe precedes it. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export const cleanCell = (cell: string): string => {
  const text = cell.replace(/[\u200b\ufeff]/g, '').trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
};

export const readList = (cell: string): string[] =>
  compact(cell.split(/[,|;\n]/).map(entry => entry.trim()));

export const readYesNo = (cell: string): boolean => {
  const word = plainName(cell);
  if (!YES.includes(word) && !NO.includes(word)) {
    throw new Error(`“${cell}” is neither yes nor no`);
  }
  return YES.includes(word);
};

export const readDecimal = (cell: string): number => {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell)) {
    throw new Error(
      `“${cell}” may have decimals or thousands: write it like 1.5 or 1500`,
    );
  }
  if (!/^(\d+|\d*[.,]\d+)(e[+-]?\d{1,2})?$/i.test(cell)) {
    throw new Error(`“${cell}” is not a number such as 1.5`);
  }
  return Number(cell.replace(',', '.'));
};

/** Reads every entry, so that a cell with several faults reports them all. */
export const readEach = <T>(
  entries: string[],
  read: (entry: string) => T,
): T[] => {
  const faults: string[] = [];
  const values = entries.flatMap(entry => {
    try {
      return [read(entry)];
    } catch (error) {
      faults.push((error as Error).message);
      return [];
    }
  });
  if (faults.length) {
    throw new Error(faults.join('. '));
  }
  return values;
};
