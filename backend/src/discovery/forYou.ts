import type { Benefit } from '@remanso/core/model/catalog';
import type {
  Reason,
  Recommendation,
  TimeOfDay,
} from '@remanso/core/model/discovery';
import { getTimeOfDay } from '@remanso/core/rules/timeOfDay';
import { compact, groupBy, maxBy, uniqBy, zip } from 'lodash-es';
import type { Tag } from '../search/concepts';
import { pageOf, ranksOf } from '../search/order';
import type { Taste } from './taste';

/** A tag to recommend items by, and the reason shown on their cards. */
type Criterion = [tag: Tag, reason: Reason];

const ROW_LENGTH = 10;

const BENEFIT_BY_TIME: Record<TimeOfDay, Benefit> = {
  morning: 'waking-energised',
  afternoon: 'focus',
  evening: 'calm',
  night: 'sleep',
};

/** The value that comes up most, if any comes up twice. */
const favourite = (values: (string | null)[]): string | undefined =>
  maxBy(Object.values(groupBy(compact(values))), 'length')?.[1];

const getCriteria = ({ user, history }: Taste, hour: number): Criterion[] => {
  const time = getTimeOfDay(hour);
  const criteria: Criterion[] = [
    [`benefit:${BENEFIT_BY_TIME[time]}`, { kind: 'time', time }],
  ];
  const teacher = favourite(history.map(({ teacherId }) => teacherId));
  const teacherName = history.find(
    ({ teacherId }) => teacherId === teacher,
  )?.teacherName;
  if (teacherName) {
    criteria.push([`teacher:${teacher}`, { kind: 'teacher', teacherName }]);
  }
  const style = favourite(history.flatMap(({ styles }) => styles));
  if (style) {
    criteria.push([`style:${style}`, { kind: 'style', style }]);
  }
  for (const benefit of user.interests) {
    criteria.push([`benefit:${benefit}`, { kind: 'interest', benefit }]);
  }
  return [
    ...criteria,
    [`level:${user.level}`, { kind: 'level', level: user.level }],
  ];
};

/** Classes that were not practised lately, taken from each criterion in turn. */
export const recommend = (taste: Taste, hour: number): Recommendation[] => {
  const { index, user, language, suitable, practised } = taste;
  const { tagged, listings } = index;
  const classes = suitable
    .new_difference(practised)
    .difference(tagged.anyOf(['type:docuseries', 'type:lifestyle']));
  const preferred = [
    tagged.anyOf([`language:${language}`]),
    tagged.anyOf([`level:${user.level}`]),
  ];
  const offers = getCriteria(taste, hour).map(([tag, reason]) => {
    const items = tagged.anyOf([tag]).intersection(classes);
    return pageOf(
      ranksOf(index, items, preferred, 'relevance'),
      0,
      ROW_LENGTH,
    ).map(position => ({ card: listings[position]!.card, reason }));
  });
  return uniqBy(compact(zip(...offers).flat()), 'card').slice(0, ROW_LENGTH);
};
