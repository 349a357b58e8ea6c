import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { compact, uniq } from 'lodash-es';

export type DayOrder = 'd M' | 'M d';

const ISO = /^\d{4}-\d\d-\d\d([T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)?)?$|^\d{8}$/;
const NUMERIC = /^(\d{1,2})[/.-](\d{1,2})[/.-]\d{2}/;
const SPREADSHEET_DAYS = /^\d{5}([.,]\d+)?$/;
const TIME = /(?:T|,? (?:at |a las )?)(\d{1,2}:\d\d.*)$/;

const SPELLED_FORMATS = [
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yy',
  'MMMM d yyyy',
  'yyyy M d',
  'yyyy MMMM d',
];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa'].flatMap(time =>
  ['', 'XXX', 'X'].map(zone => time + zone),
);

/** The order that a date shows by itself, as 25/03/2027 does. */
const ownOrder = (cell: string): DayOrder | undefined => {
  const [, first, second] = NUMERIC.exec(cell) ?? [];
  if (Number(first) > 12) {
    return 'd M';
  }
  return Number(second) > 12 ? 'M d' : undefined;
};

/** The order of day and month in a column, if its dates settle it. */
export const dayOrderOf = (cells: string[]): DayOrder | undefined => {
  const [order, another] = uniq(compact(cells.map(ownOrder)));
  return another ? undefined : order;
};

const dayFormats = (cell: string, columnOrder?: DayOrder): string[] => {
  const [, first, second] = NUMERIC.exec(cell) ?? [];
  if (!first) {
    return SPELLED_FORMATS.flatMap(format => [format, `EEEE ${format}`]);
  }
  const order =
    Number(first) === Number(second) ? 'd M' : (ownOrder(cell) ?? columnOrder);
  if (!order) {
    throw new Error(
      `“${cell}” is ambiguous, since the day or the month may come first: write it as year-month-day`,
    );
  }
  return [`${order} yy`, `${order} yyyy`];
};

const isPlausible = (date: Date): boolean =>
  isValid(date) && date.getFullYear() >= 1970 && date.getFullYear() < 3000;

function* readings(cell: string, order?: DayOrder): Generator<Date> {
  if (ISO.test(cell)) {
    yield parseISO(cell);
  }
  if (SPREADSHEET_DAYS.test(cell)) {
    const days = Number(cell.replace(',', '.'));
    yield addDays(
      new Date(1899, 11, 30, 0, Math.round((days % 1) * 1440)),
      Math.floor(days),
    );
  }
  const day = cell
    .replace(TIME, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(del?|of)\b|(?<=\bsep)t\b/gi, '')
    .replace(/[\s/.,-]+/g, ' ');
  const time = (TIME.exec(cell)?.[1] ?? '0:00')
    .replace(/[\s.]/g, '')
    .replace(/(UTC|GMT)$/, 'Z');
  const today = new Date();
  const timeFormat = TIME_FORMATS.find(format =>
    isValid(parse(time, format, today)),
  );
  for (const format of timeFormat ? dayFormats(cell, order) : []) {
    for (const locale of [enUS, es]) {
      yield parse(`${day} ${time}`, `${format} ${timeFormat}`, today, {
        locale,
      });
    }
  }
}

/** A date as people write it. One without a zone is in this computer's. */
export const readDate = (cell: string, order?: DayOrder): string => {
  for (const date of readings(cell.replace(/\s+/g, ' '), order)) {
    if (isPlausible(date)) {
      return date.toISOString();
    }
  }
  throw new Error(
    `“${cell}” is not a date such as 2027-03-25 or 2027-03-25 09:30`,
  );
};
