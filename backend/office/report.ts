import type { Difference, Fault } from '@remanso/core/model/publishing';
import { sumBy, truncate } from 'lodash-es';
import type { InspectedMedia } from '../src/publishing/media/inspect';
import { COLUMNS, headingOf, writeCell } from './sheet/columns';
import type { Sheet } from './sheet/readSheet';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** One line, without the control characters that a terminal would obey. */
const brief = (text: string): string =>
  truncate(text.replace(/\p{Cc}+/gu, ' '), { length: 300 });

/** A record's filled fields, one to a line under a title. */
export const describeRecord = (
  title: string,
  fields: [field: string, text: string][],
): string =>
  [
    brief(title),
    ...fields
      .filter(([, text]) => text)
      .map(
        ([field, text]) => `  ${headingOf(field).padEnd(16)} ${brief(text)}`,
      ),
    '',
  ].join('\n');

export const describeRows = ({ items, rowNumbers }: Sheet): string[] =>
  items.map((item, index) =>
    describeRecord(
      `Row ${rowNumbers[index]}`,
      COLUMNS.map(column => [column, writeCell(item[column])]),
    ),
  );

export const describeFaults = (
  { rowNumbers }: Sheet,
  faults: Fault[],
): string =>
  [
    ...faults.map(
      ({ index, field, message }) =>
        `Row ${rowNumbers[index]}, column ${headingOf(field)}: ${message}.`,
    ),
    `${counted(faults.length, 'fault')}. Nothing was published.`,
  ].join('\n');

export const describeDifference = ({
  action,
  section,
  id,
  fields,
}: Difference): string =>
  `${action} ${section.slice(0, -1)} ${id}${fields.length ? `: ${fields.map(headingOf).join(', ')}` : ''}`;

export const summarise = (
  { items }: Sheet,
  differences: Difference[],
  uploads: InspectedMedia[],
): string => {
  const count = (section: string, action: string): number =>
    sumBy(differences, one =>
      Number(one.section === section && one.action === action),
    );
  const [created, updated] = [
    count('items', 'create'),
    count('items', 'update'),
  ];
  return [
    counted(created, 'new item'),
    `${updated} changed`,
    `${items.length - created - updated} unchanged`,
    counted(count('teachers', 'create'), 'new teacher'),
    `${counted(uploads.length, 'upload')} (${(sumBy(uploads, 'bytes') / 1e6).toFixed(1)} MB)`,
  ].join(', ');
};

export const printLines = (lines: string[]): void =>
  console.log(lines.join('\n'));
