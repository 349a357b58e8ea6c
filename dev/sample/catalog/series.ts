import { groupBy, map, sortBy, sumBy, uniq } from 'lodash-es';
import type { Random } from '../random';
import { nameOf } from '../terms';
import { fill, same, type Words } from '../words';
import type { Draft, SampleItem } from './item';
import { BENEFIT_WORDS } from './words/benefits';
import { PRACTICE_STYLES, type PracticeStyleId } from './words/practiceWords';

interface Format {
  type: 'course' | 'challenge';
  lengths: [shortest: number, ...number[]];
  longestMinutes: number;
  titles: Words[];
  description: Words;
}

export const COURSE: Format = {
  type: 'course',
  lengths: [4, 5, 6, 8, 10],
  longestMinutes: 90,
  titles: [
    ['{style} Foundations', '{style}: fundamentos'],
    ['{style} in Depth', '{style} en profundidad'],
    ['{style}, Step by Step', '{style} paso a paso'],
    ['{style} in {count} Lessons', '{style} en {count} lecciones'],
    ['{image} {style}: The Course', '{style} {image}: el curso'],
  ],
  description: [
    '{count} lessons with one teacher, from the shortest to the longest, to help you {aim}. Take them in order and at your own pace.',
    '{count} lecciones, de la más breve a la más larga, para {aim}. Síguelas en orden y a tu ritmo.',
  ],
};

export const CHALLENGE: Format = {
  type: 'challenge',
  lengths: [5, 7, 10, 14, 21],
  longestMinutes: 25,
  titles: [
    ['The {image} Challenge', 'Reto {image}'],
    ['{style}: The {count}-Day Challenge', '{style}: reto de {count} días'],
    ['{outcome} in {count} Days', '{outcome} en {count} días'],
  ],
  description: [
    'One short class a day for {count} days, to {aim}. If you miss a day, simply carry on with the next.',
    'Una clase breve al día durante {count} días para {aim}. Si te saltas un día, continúa con el siguiente.',
  ],
};

const minutesOf = ({ recording }: SampleItem): number =>
  recording?.minutes ?? Infinity;

/** The tags that a series takes from its lessons. */
export const seriesOf = (
  lessons: SampleItem[],
): Omit<Draft, 'type' | 'title' | 'description'> => {
  const { teacher, poster, benefits } = lessons.at(-1)!;
  const levels = uniq(map(lessons, 'level'));
  return {
    teacher,
    poster,
    benefits: benefits.slice(0, 1),
    styles: uniq(lessons.flatMap(({ styles }) => styles)),
    level: levels.length === 1 ? levels[0] : 'all',
    lessons: map(lessons, 'id'),
  };
};

/** Makes a function that drafts a series of classes which share a teacher, a style and a benefit. */
export const seriesDrafter = (
  { type, lengths, longestMinutes, titles, description }: Format,
  items: SampleItem[],
): ((random: Random) => Draft) => {
  const classes = items.filter(
    item =>
      item.type !== 'mantra' &&
      item.type !== 'docuseries' &&
      item.spanish === 'full' &&
      minutesOf(item) <= longestMinutes,
  );
  const pools = Object.values(
    groupBy(classes, ({ teacher, styles, benefits }) =>
      [teacher, styles[0], benefits[0]].join(),
    ),
  ).filter(pool => pool.length >= lengths[0]);

  return random => {
    const pool = random.pick(pools);
    const count = random.pick(lengths.filter(length => length <= pool.length));
    const lessons = sortBy(random.some(pool, count), minutesOf);
    const series = seriesOf(lessons);
    const style = series.styles[0]!;
    const { images, outcomes, aims } = BENEFIT_WORDS[series.benefits[0]!];
    const slots = {
      style: PRACTICE_STYLES[style as PracticeStyleId]?.title ?? nameOf(style),
      count: same(count),
      image: random.pick(images),
      outcome: random.pick(outcomes),
      aim: random.pick(aims),
    };
    return {
      ...series,
      type,
      title: fill(random.pick(titles), slots),
      description: fill(description, slots),
      ceuHours:
        type === 'course' ? Math.ceil(sumBy(lessons, minutesOf) / 30) / 2 : 0,
      ceuCategory:
        lessons[0]!.type === 'meditation' ? 'humanities' : 'techniques',
    };
  };
};
