import type { ContentType } from '@remanso/core/model/catalog';
import type {
  ItemChange,
  ItemRecord,
  TeacherRecord,
  TermRecord,
} from '@remanso/core/validation/publishing';
import { memoize, round, sortBy } from 'lodash-es';
import { overlay } from '../records';
import { sanitise } from './articleHtml';
import { EDITIONS } from './editions';
import { checkItem } from './itemRules';
import { lessonFaults } from './lessonRules';
import type { MediaByKey } from './mediaFields';
import { planSection, type Complain, type Plan } from './plan';
import {
  FIELD_OF_KIND,
  fileTags,
  TAG_FIELDS,
  termLookup,
  type Tag,
  type TagField,
} from './tags';
import { teacherFinder } from './teacherNames';

/** What is stored of all that a publication touches, by id. */
export interface Known {
  terms: Map<string, TermRecord>;
  teachers: Map<string, TeacherRecord>;
  items: Map<string, ItemRecord>;
  media: MediaByKey;
}

const newItem = (id: string, type: ContentType, now: string): ItemRecord => ({
  id,
  type,
  titleEn: '',
  titleEs: null,
  descriptionEn: '',
  descriptionEs: null,
  teacher: null,
  styles: [],
  benefits: [],
  poses: [],
  level: 'all',
  poster: null,
  mediaEn: null,
  mediaEs: null,
  captionsEn: null,
  captionsEs: null,
  bodyEn: null,
  bodyEs: null,
  lessons: [],
  ceuHours: 0,
  certificate: type === 'course' || type === 'challenge',
  isFree: false,
  publishedAt: now,
  timelineEn: [],
  timelineEs: [],
  props: [],
  topics: [],
  ceuCategory: 'techniques',
  withdrawn: false,
});

/** Makes a function that turns the names in an item's tags and timelines into ids. */
const termResolver = (
  terms: TermRecord[],
): ((item: ItemRecord, complain: Complain) => void) => {
  const anyTerm = termLookup('term', terms);
  const lookupOf = memoize((field: TagField) =>
    termLookup(
      field.slice(0, -1),
      terms.filter(({ kind }) => FIELD_OF_KIND[kind] === field),
    ),
  );

  return (item, complain) => {
    const tags: Tag[] = [];
    for (const field of TAG_FIELDS) {
      for (const name of item[field]) {
        const tag = lookupOf(field).find(name) ?? anyTerm.find(name);
        if (tag) {
          tags.push(tag);
        } else {
          complain(field, lookupOf(field).unknown(name));
        }
      }
    }
    for (const { timeline } of EDITIONS) {
      item[timeline] = sortBy(item[timeline], 'startSec').flatMap(cue => {
        const pose = lookupOf('poses').find(cue.pose);
        if (!pose) {
          complain(timeline, lookupOf('poses').unknown(cue.pose));
          return [];
        }
        // Tagged too, so that search and a member's avoided poses see it.
        tags.push(pose);
        return { pose: pose.id, startSec: cue.startSec };
      });
    }
    Object.assign(item, fileTags(tags));
  };
};

export const planItems = async (
  plan: Plan,
  changes: ItemChange[],
  known: Known,
  now: string,
): Promise<ItemRecord[]> => {
  const resolveTerms = termResolver([...known.terms.values()]);
  const findTeacher = memoize(teacherFinder([...known.teachers.values()]));

  const changed = await planSection(plan, {
    section: 'items',
    changes,
    records: known.items,
    apply(change, stored, complain) {
      const type = change.type ?? stored?.type;
      if (!type) {
        complain('type', 'no item has this id yet, and a new one needs a type');
        return undefined;
      }
      const item = overlay(stored ?? newItem(change.id, type, now), change);
      item.teacher &&= findTeacher(item.teacher)!;
      item.ceuHours = round(item.ceuHours, 2);
      item.titleEs ||= null;
      item.descriptionEs ||= null;
      for (const { body } of EDITIONS) {
        if (item[body] !== null && item[body] !== stored?.[body]) {
          item[body] = sanitise(item[body]) || null;
        }
      }
      resolveTerms(item, complain);
      checkItem(item, known.media, complain);
      return item;
    },
  });
  plan.faults = plan.faults.concat(lessonFaults(changes, known.items, now));
  return changed;
};
