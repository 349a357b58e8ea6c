import type { Fault } from '@remanso/core/model/publishing';
import { differenceBy, sortBy, uniqBy } from 'lodash-es';
import { Refusal } from '../../http/Refusal';

const placeOf = ({ section, index, field }: Fault): string =>
  `${section} ${index} ${field}`;

/** A field that could not be read goes on as absent, which is no second fault. */
export const mergeFaults = (unread: Fault[], later: Fault[]): Fault[] =>
  sortBy(
    uniqBy(
      [...unread, ...differenceBy(later, unread, placeOf)],
      fault => placeOf(fault) + fault.message,
    ),
    'section',
    'index',
  );

export const refusalOf = (faults: Fault[]): Refusal => {
  const { field, message } = faults[0]!;
  const more = faults.length > 1 ? ` (and ${faults.length - 1} more)` : '';
  return new Refusal('publication_faults', `${field}: ${message}${more}`, {
    faults,
  });
};
