import type { Publication } from '@remanso/core/validation/publishing';
import { compact, isObject } from 'lodash-es';
import { sendPublication } from '../editorApi';
import { describeDifference, describeRecord, printLines } from '../report';
import { readDate } from '../sheet/dates';

/** Commander would pass an option's previous value as the day order. */
export const dateArgument = (text: string): string => readDate(text);

/** Joins an array's or object's non-empty values. `null` becomes an empty string. */
const formatValue = (value: unknown): string =>
  isObject(value)
    ? compact(Object.values(value)).join(' | ')
    : String(value ?? '');

const formatRecord = ({ id, ...fields }: { id: string }): string =>
  describeRecord(
    id,
    Object.entries(fields).map(([field, value]) => [field, formatValue(value)]),
  );

export const printRecords = (records: { id: string }[]): void =>
  printLines(records.length ? records.map(formatRecord) : ['There are none.']);

export const publishAndReport = async (
  publication: Publication,
): Promise<void> => {
  const differences = await sendPublication(publication);
  printLines(
    differences.length
      ? differences.map(describeDifference)
      : ['Nothing changed.'],
  );
};

export const confirm = async (
  work: Promise<unknown>,
  message: string,
): Promise<void> => {
  await work;
  printLines([message]);
};
