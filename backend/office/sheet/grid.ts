import { stat } from 'node:fs/promises';
import { MAX_PUBLICATION_MB } from '@remanso/core/validation/publishingRequests';
import { truncate } from 'lodash-es';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { readUtf8 } from '../../src/publishing/utf8';
import { cleanCell } from './cells';
import { findErrorCells } from './formulaErrors';
import { hasHeader, HEADER_DEPTH } from './header';

const DELIMITERS = [',', ';', '\t'];

const readCsv = async (path: string): Promise<string[][]> => {
  const text = await readUtf8(path);
  if (text === null) {
    throw new Error(
      'The sheet is not UTF-8 text. Save it as “CSV UTF-8”, or as xlsx.',
    );
  }
  const delimiter = DELIMITERS.find(one =>
    hasHeader(
      Papa.parse<string[]>(text, { delimiter: one, preview: HEADER_DEPTH })
        .data,
    ),
  );
  if (!delimiter) {
    return [];
  }
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter });
  if (error) {
    throw new Error(
      `Row ${(error.row ?? 0) + 1}: a quoted cell is not closed, or a quotation mark inside it is not doubled.`,
    );
  }
  return data;
};

/** A workbook's dates have no zone, and arrive as if they were UTC. */
const cellText = (cell: unknown): string =>
  cell instanceof Date
    ? new Date(Math.round(cell.getTime() / 1000) * 1000)
        .toISOString()
        .slice(0, 19)
    : String(cell ?? '').replace(/\r\n?/g, '\n');

const readXlsx = async (path: string): Promise<string[][]> => {
  const workbook = await readWorkbook(path).catch(() => {
    throw new Error(
      'The workbook cannot be opened. Save it again as xlsx, without a password.',
    );
  });
  const errorCells = await findErrorCells(path);
  if (errorCells.length) {
    throw new Error(
      `The workbook has formula errors, such as #REF!, in ${truncate(errorCells.join(', '), { length: 200 })}. Correct or clear those cells, on whichever tab they are.`,
    );
  }
  const [tab, another] = workbook
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(cellText)),
    }))
    .filter(({ rows }) => hasHeader(rows));
  if (tab && another) {
    throw new Error(
      `The tabs “${tab.name}” and “${another.name}” both list items. Keep one to a workbook.`,
    );
  }
  return tab?.rows ?? [];
};

/** A CSV file's or a workbook's cells, as trimmed text. */
export const readGrid = async (path: string): Promise<string[][]> => {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  if (file.size > MAX_PUBLICATION_MB * 1e6) {
    throw new Error(
      `A sheet holds at most ${MAX_PUBLICATION_MB} MB. Split it.`,
    );
  }
  const rows = await (/\.xlsx$/i.test(path) ? readXlsx : readCsv)(path);
  return rows.map(row => row.map(cleanCell));
};
