import type { Fault } from '@remanso/core/model/publishing';
import type { ItemChange } from '@remanso/core/validation/publishing';
import { MAX_ITEMS } from '@remanso/core/validation/publishingRequests';
import { READERS } from './columns';
import { dayOrderOf } from './dates';
import { isFormulaError } from './formulaErrors';
import { readGrid } from './grid';
import { readHeader } from './header';

export interface Sheet {
  /** One for each row, with files as the sheet names them. */
  items: ItemChange[];
  /** Each item's row, as a spreadsheet numbers it. */
  rowNumbers: number[];
  ignoredHeadings: string[];
  faults: Fault[];
}

export const readSheet = async (path: string): Promise<Sheet> => {
  const grid = await readGrid(path);
  const { at, width, places, ignored } = readHeader(grid);
  const repeatsHeader = (cells: string[]): boolean =>
    grid[at]!.every((heading, place) => heading === cells[place]);
  const rows = grid
    .map((cells, index) => ({ cells, number: index + 1 }))
    .slice(at + 1)
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  if (rows.length > MAX_ITEMS) {
    throw new Error(`A sheet holds at most ${MAX_ITEMS} items. Split it.`);
  }
  const dayOrder = dayOrderOf(
    rows.map(({ cells }) => cells[places.get('publishedAt') ?? -1] ?? ''),
  );

  const faults: Fault[] = [];
  const items = rows.map(({ cells }, index) => {
    const reportFault = (field: string, message: string): number =>
      faults.push({ section: 'items', index, field, message });
    if (cells.slice(width).some(Boolean)) {
      reportFault(
        String(cells.length),
        'the row has more cells than the header: put a cell that holds commas in quotation marks',
      );
    }
    const item: Record<string, unknown> = {};
    for (const [column, columnIndex] of places) {
      const cell = cells[columnIndex] ?? '';
      if (isFormulaError(cell)) {
        reportFault(
          column,
          `“${cell}” is a formula error: correct or clear the cell`,
        );
        continue;
      }
      try {
        item[column] = READERS[column](cell, dayOrder);
      } catch (error) {
        reportFault(column, (error as Error).message);
      }
    }
    return item as ItemChange;
  });
  return {
    items,
    rowNumbers: rows.map(({ number }) => number),
    ignoredHeadings: ignored,
    faults,
  };
};
