import { lowerFirst, uniq } from 'lodash-es';
import { seeded, type Random } from '../random';
import { fill, inBoth, joined, type Words } from '../words';
import { ARTICLE_SUBJECTS } from './articleSubjects';
import { teacherOf, type Draft } from './item';
import { posterFor } from './posters';
import { ANGLES, CLOSINGS, type Angle } from './words/angles';
import { THEMES } from './words/themes';

export const element = (tag: string, ...content: Words[]): Words =>
  inBoth(side => `<${tag}>${joined(content, '')[side]}</${tag}>`);

export const sectionOf = ({ heading, passage, steps }: Angle): Words =>
  joined(
    [
      element('h2', heading),
      element('p', passage),
      element('ul', ...steps.map(step => element('li', step))),
    ],
    '',
  );

const pieces = ARTICLE_SUBJECTS.flatMap(subject =>
  ANGLES.flatMap(angle =>
    angle.titles.map(title => ({ subject, angle, title })),
  ),
);
const PIECES = seeded('articles').some(pieces, pieces.length);

/** Every subject is written up once under every title. */
export const ARTICLE_COUNT = PIECES.length;

const EVERYDAY_TOPICS = ['desk', 'daily-routine'];

/** An article or, where a theme meets everyday life, a lifestyle tip. */
export const draftArticle = (random: Random, index: number): Draft => {
  const { subject, angle, title } = PIECES[index % PIECES.length]!;
  const {
    name,
    style,
    benefit,
    pictures,
    about,
    tryThis,
    poses,
    topics = [],
  } = subject;
  const isTip =
    THEMES.includes(subject) &&
    angle.topics.some(topic => EVERYDAY_TOPICS.includes(topic));
  return {
    type: isTip ? 'lifestyle' : 'article',
    title: fill(title, { subject: name }),
    description: inBoth(
      side => `${name[side]}: ${lowerFirst(angle.summary[side])}`,
    ),
    teacher: teacherOf(style, random),
    styles: [style],
    benefits: [benefit],
    poses,
    topics: uniq([...topics, ...angle.topics]),
    poster: posterFor(pictures, benefit, random),
    body: joined(
      [
        element('p', about),
        sectionOf(angle),
        element('h2', ['Try it today', 'Pruébalo hoy']),
        element('blockquote', tryThis),
        element('p', random.pick(CLOSINGS)),
      ],
      '',
    ),
  };
};
