import type { Publication } from '@remanso/core/validation/publishing';
import { castArray } from 'lodash-es';
import { sendPublication } from '../editorApi';
import { describeDifference, describeRecord, print } from '../report';
import { readDate } from '../sheet/dates';

/** Commander would pass an option's previous value as the day order. */
export const dateArgument = (text: string): string => readDate(text);

/** Prints each record under its first field. */
export const printRecords = (records: object[]): void =>
  print(
    records.length
      ? records.map(record => {
          const [title, ...fields] = Object.entries(record).map(
            ([field, value]): [string, string] => [
              field,
              castArray(value).join(', '),
            ],
          );
          return describeRecord(title![1], fields);
        })
      : ['There are none.'],
  );

export const publishAndReport = async (
  publication: Publication,
): Promise<void> => {
  const differences = await sendPublication(publication);
  print(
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
  print([message]);
};
