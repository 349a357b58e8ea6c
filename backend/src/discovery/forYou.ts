import type { Benefit } from '@remanso/core/model/catalog';
import type {
  Reason,
  Recommendation,
  TimeOfDay,
} from '@remanso/core/model/discovery';
import { compact, groupBy, maxBy, uniqBy, zip } from 'lodash-es';
import type { Tag } from '../search/concepts';
import { pageOf, ranksOf } from '../search/order';
import type { Taste } from './taste';

/** Why the items that carry a tag may please. */
type Lead = [tag: Tag, reason: Reason];

const ROW_LENGTH = 10;

const TIMES: { untilHour: number; time: TimeOfDay; benefit: Benefit }[] = [
  { untilHour: 5, time: 'night', benefit: 'sleep' },
  { untilHour: 12, time: 'morning', benefit: 'waking-energised' },
  { untilHour: 18, time: 'afternoon', benefit: 'focus' },
  { untilHour: 21, time: 'evening', benefit: 'calm' },
  { untilHour: 24, time: 'night', benefit: 'sleep' },
];

/** The value that comes up most, if any comes up twice. */
const favourite = (values: (string | null)[]): string | undefined =>
  maxBy(Object.values(groupBy(compact(values))), 'length')?.[1];

const leadsOf = ({ user, history }: Taste, hour: number): Lead[] => {
  const { time, benefit: timely } = TIMES.find(
    ({ untilHour }) => hour < untilHour,
  )!;
  const leads: Lead[] = [[`benefit:${timely}`, { kind: 'time', time }]];
  const teacher = favourite(history.map(({ teacherId }) => teacherId));
  const teacherName = history.find(
    ({ teacherId }) => teacherId === teacher,
  )?.teacherName;
  if (teacherName) {
    leads.push([`teacher:${teacher}`, { kind: 'teacher', teacherName }]);
  }
  const style = favourite(history.flatMap(({ styles }) => styles));
  if (style) {
    leads.push([`style:${style}`, { kind: 'style', style }]);
  }
  for (const benefit of user.interests) {
    leads.push([`benefit:${benefit}`, { kind: 'interest', benefit }]);
  }
  return [
    ...leads,
    [`level:${user.level}`, { kind: 'level', level: user.level }],
  ];
};

/** Classes that were not practised lately, taken from each lead in turn. */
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
  const offers = leadsOf(taste, hour).map(([tag, reason]) => {
    const items = tagged.anyOf([tag]).intersection(classes);
    return pageOf(
      ranksOf(index, items, preferred, 'relevance'),
      0,
      ROW_LENGTH,
    ).map(position => ({ card: listings[position]!.card, reason }));
  });
  return uniqBy(compact(zip(...offers).flat()), 'card').slice(0, ROW_LENGTH);
};
