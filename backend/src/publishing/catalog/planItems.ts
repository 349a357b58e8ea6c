import type { ContentType } from '@remanso/core/model/catalog';
import type {
  ItemChange,
  ItemRecord,
  TeacherRecord,
  TermRecord,
} from '@remanso/core/validation/publishing';
import { memoize, round } from 'lodash-es';
import { overlay } from '../records';
import { sanitise } from './articleHtml';
import { EDITIONS } from './editions';
import { checkItem } from './itemRules';
import { lessonFaults } from './lessonRules';
import type { MediaByKey } from './mediaFields';
import { planSection, type Complain, type Plan } from './plan';
import { teacherFinder } from './teacherNames';
import { createTermResolver } from './termResolver';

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

const sanitiseChangedBodies = (
  item: ItemRecord,
  stored: ItemRecord | undefined,
  reportFault: Complain,
): void => {
  for (const { body } of EDITIONS) {
    if (item[body] !== null && item[body] !== stored?.[body]) {
      try {
        item[body] = sanitise(item[body]) || null;
      } catch (error) {
        // The sanitiser is recursive, so deep nesting overflows the call stack.
        if (!(error instanceof RangeError)) {
          throw error;
        }
        reportFault(body, 'the HTML is nested too deeply');
      }
    }
  }
};

export const planItems = async (
  plan: Plan,
  changes: ItemChange[],
  known: Known,
  now: string,
): Promise<ItemRecord[]> => {
  const resolveTerms = createTermResolver([...known.terms.values()]);
  const findTeacher = memoize(teacherFinder([...known.teachers.values()]));

  const changed = await planSection(plan, {
    section: 'items',
    changes,
    records: known.items,
    apply(change, stored, reportFault) {
      const type = change.type ?? stored?.type;
      // An item without a type is still resolved, so that its unknown terms are reported in the same run.
      const item = overlay(
        stored ?? newItem(change.id, type ?? 'article', now),
        change,
      );
      resolveTerms(item, reportFault);
      if (!type) {
        reportFault(
          'type',
          'no item has this id yet, and a new one needs a type',
        );
        return undefined;
      }
      item.teacher &&= findTeacher(item.teacher)!;
      item.ceuHours = round(item.ceuHours, 2);
      item.titleEs ||= null;
      item.descriptionEs ||= null;
      sanitiseChangedBodies(item, stored, reportFault);
      checkItem(item, known.media, reportFault);
      return item;
    },
  });
  plan.faults = plan.faults.concat(lessonFaults(changes, known.items, now));
  return changed;
};
