import type { Benefit } from '@remanso/core/model/catalog';
import { uniq } from 'lodash-es';
import type { Random } from '../random';
import { nameOf } from '../terms';
import { fill, joined, listed, midSentence, type Words } from '../words';
import { teacherOf, type Draft } from './item';
import { posterFor } from './posters';
import { BENEFIT_WORDS } from './words/benefits';
import {
  AREAS,
  FIRM_QUALITIES,
  PRACTICE_STYLES,
  qualified,
  SOFT_QUALITIES,
  withArticle,
  type PracticeStyleId,
} from './words/practiceWords';
import { SEQUENCES, type Sequence } from './words/sequences';

const TITLES: Words[] = [
  ['{image} {style}', '{style} {image}'],
  ['{image} {style}', '{style} {image}'],
  ['{image} Practice', 'Práctica {image}'],
  ['{style} {moment}', '{style} {moment}'],
  ['{style} for the {areaName}', '{style} para {theArea}'],
  ['{style}: {area}', '{style}: {area}'],
  ['{area} {moment}', '{area} {moment}'],
  ['{area}, {outcome}', '{area}, {outcome}'],
  ['{pose} {moment}', '{pose} {moment}'],
];

const OPENINGS: Words[] = [
  [
    'A class to {aim}, with special attention to {theArea}.',
    'Una clase para {aim}, con la atención puesta en {theArea}.',
  ],
  [
    'Spend some time with {theArea}, and {aim}.',
    'Trabaja {theArea} y aprovecha para {aim}.',
  ],
  [
    'Roll out your mat to {aim}. Today the focus is on {theArea}.',
    'Extiende la esterilla para {aim}. Hoy nos centramos en {theArea}.',
  ],
];

const POSE_LISTS: Words[] = [
  ['Along the way: {poses}.', 'En el recorrido: {poses}.'],
  ['The sequence includes {poses}.', 'La secuencia incluye {poses}.'],
];

const SOFT_BENEFITS: Benefit[] = ['calm', 'sleep', 'flexibility', 'mobility'];

export const practiceFrom = (
  { video, areas, level, props, benefits }: Sequence,
  style: PracticeStyleId,
  benefit: Benefit,
  random: Random,
): Draft => {
  const { images, moments, outcomes, aims } = BENEFIT_WORDS[benefit];
  const topics = random.some(areas, 2);
  const area = AREAS[topics[0]!];
  // The first and last poses only open and close a class.
  const mainPoses = uniq(video.poses.slice(1, -1));
  const poster = posterFor(mainPoses, benefit, random);
  const named = [poster.subject, ...random.some(mainPoses, 3)];
  const slots = {
    style: PRACTICE_STYLES[style].title,
    image: random.pick(images),
    moment: random.pick(moments),
    outcome: random.pick(outcomes),
    aim: random.pick(aims),
    area: qualified(
      area,
      random.pick(
        SOFT_BENEFITS.includes(benefit) ? SOFT_QUALITIES : FIRM_QUALITIES,
      ),
    ),
    areaName: area.noun,
    theArea: withArticle(area),
    pose: nameOf(poster.subject),
    poses: listed(
      mainPoses
        .filter(pose => named.includes(pose))
        .map(pose => midSentence(nameOf(pose))),
    ),
  };
  return {
    type: 'practice',
    title: fill(random.pick(TITLES), slots),
    description: fill(
      joined([
        random.pick(OPENINGS),
        PRACTICE_STYLES[style].about,
        random.pick(POSE_LISTS),
      ]),
      slots,
    ),
    teacher: teacherOf(style, random),
    styles: [style],
    benefits: uniq([benefit, random.pick(benefits)]),
    level,
    props,
    topics,
    poster,
    recording: video,
  };
};

export const draftPractice = (random: Random): Draft => {
  const sequence = random.pick(SEQUENCES);
  return practiceFrom(
    sequence,
    random.pick(sequence.styles),
    random.pick(sequence.benefits),
    random,
  );
};
