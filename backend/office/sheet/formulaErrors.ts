import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';

/** A failed formula as Excel writes it to CSV, in English or Spanish. */
const FORMULA_ERROR_TEXT =
  /^#(N\/[AD]|[¡¿]?(DIV\/0|NAME|NOMBRE|NULL|NULO|NUM|REF|SPILL|VALUE|VALOR)[!?])$/;
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
/** Captures the reference `r` of a `<c>` element whose type `t` is error. */
const ERROR_CELL_ELEMENT = /<c\b(?=[^>]* t="e")[^>]* r="([A-Z]+\d+)"/g;

export const isFormulaError = (cell: string): boolean =>
  FORMULA_ERROR_TEXT.test(cell);

/**
 * Returns the references, such as `P5`, of the error cells in an xlsx file.
 * read-excel-file returns them as empty, which would clear the stored field.
 */
export const findErrorCells = async (path: string): Promise<string[]> => {
  const worksheets = unzipSync(await readFile(path), {
    filter: ({ name }) => WORKSHEET_PATH.test(name),
  });
  return Object.values(worksheets).flatMap(xml =>
    Array.from(strFromU8(xml).matchAll(ERROR_CELL_ELEMENT), match => match[1]!),
  );
};
