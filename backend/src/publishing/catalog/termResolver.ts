import type {
  ItemRecord,
  TermRecord,
} from '@remanso/core/validation/publishing';
import { memoize, sortBy } from 'lodash-es';
import { EDITIONS } from './editions';
import type { Complain } from './plan';
import {
  FIELD_OF_KIND,
  fileTags,
  TAG_FIELDS,
  termLookup,
  type Tag,
  type TagField,
} from './tags';

/** Returns a function that replaces the term names in `item`'s tags and timelines with term ids, in place. */
export const createTermResolver = (
  terms: TermRecord[],
): ((item: ItemRecord, reportFault: Complain) => void) => {
  const allTermsLookup = termLookup('term', terms);
  const getFieldLookup = memoize((field: TagField) =>
    termLookup(
      field.slice(0, -1),
      terms.filter(({ kind }) => FIELD_OF_KIND[kind] === field),
    ),
  );

  return (item, reportFault) => {
    const tags: Tag[] = [];
    for (const field of TAG_FIELDS) {
      for (const name of item[field]) {
        const tag =
          getFieldLookup(field).find(name) ?? allTermsLookup.find(name);
        if (tag) {
          tags.push(tag);
        } else {
          reportFault(field, getFieldLookup(field).unknown(name));
        }
      }
    }
    for (const { timeline } of EDITIONS) {
      item[timeline] = sortBy(item[timeline], 'startSec').flatMap(cue => {
        const pose = getFieldLookup('poses').find(cue.pose);
        if (!pose) {
          reportFault(timeline, getFieldLookup('poses').unknown(cue.pose));
          return [];
        }
        // Search and the avoided-poses filter read tags, not timelines.
        tags.push(pose);
        return { pose: pose.id, startSec: cue.startSec };
      });
    }
    Object.assign(item, fileTags(tags));
  };
};
