import type { Benefit } from '@remanso/core/model/catalog';
import { without } from 'lodash-es';
import type { Subject } from '../art/scene';
import type { Random } from '../random';
import { AUDIOS } from '../recordings/audios';
import type { Audio } from '../recordings/recording';
import { nameOf } from '../terms';
import { fill, joined, type Words } from '../words';
import { teacherOf, type Draft } from './item';
import { posterFor } from './posters';
import { BENEFIT_WORDS } from './words/benefits';
import { MANTRAS } from './words/mantras';
import {
  BREATHS,
  MEDITATIONS,
  NIDRA,
  QUALITIES,
  SOUND_BATH,
  type Technique,
} from './words/techniques';

interface Format extends Pick<Draft, 'type' | 'props' | 'topics'> {
  titles: Words[];
  opening: Words;
  audios: Audio[];
  subjects: Subject[];
}

const MEDITATION: Format = {
  type: 'meditation',
  titles: [
    ['{image} Meditation', 'Meditación {image}'],
    ['{technique} {moment}', '{technique} {moment}'],
    ['{quality} {moment}', '{quality} {moment}'],
    ['{technique}: {quality}', '{technique}: {quality}'],
    ['{quality} and {otherQuality}', '{quality} y {otherQuality}'],
    ['A Moment of {quality}', 'Un momento de {quality}'],
    ['In Search of {quality}', 'En busca de {quality}'],
  ],
  opening: [
    'A guided meditation to {aim}.',
    'Una meditación guiada para {aim}.',
  ],
  audios: AUDIOS.meditation,
  subjects: [
    'meditator',
    'lotus',
    'cairn',
    'candles',
    'lantern',
    'mandala',
    'temple',
  ],
  props: ['cushion'],
};

const YOGA_NIDRA: Format = {
  type: 'meditation',
  titles: [
    ['{image} Nidra', 'Nidra {image}'],
    ['Yoga Nidra {moment}', 'Yoga nidra {moment}'],
    ['Yoga Nidra: {quality}', 'Yoga nidra: {quality}'],
  ],
  opening: ['A guided rest to {aim}.', 'Un descanso guiado para {aim}.'],
  audios: AUDIOS.nidra,
  subjects: ['savasana', 'candles', 'lantern', 'lotus'],
  props: ['blanket', 'eye-pillow'],
  topics: ['relaxation'],
};

const PRANAYAMA: Format = {
  type: 'pranayama',
  titles: [
    ['{image} Breath', 'Respiración {image}'],
    ['{technique} {moment}', '{technique} {moment}'],
  ],
  opening: [
    '{technique}, paced by soft tones, to {aim}.',
    '{technique}, al compás de tonos suaves, para {aim}.',
  ],
  audios: AUDIOS.breath,
  subjects: ['breath', 'meditator', 'sukhasana'],
  topics: ['pranayama'],
};

const BOWLS: Format = {
  type: 'sound-bath',
  titles: [
    ['{image} Sound Bath', 'Baño de sonido {image}'],
    ['Singing Bowls {moment}', 'Cuencos {moment}'],
  ],
  opening: [
    'Slow waves of sound to {aim}.',
    'Lentas olas de sonido para {aim}.',
  ],
  audios: AUDIOS.bowls,
  subjects: ['bowl', 'bowls', 'gong'],
  topics: ['singing-bowls'],
};

const listening = (
  { titles, opening, audios, subjects, ...tags }: Format,
  technique: Technique,
  style: string,
  random: Random,
): Draft => {
  const benefit = random.pick(technique.benefits);
  const { images, moments, aims } = BENEFIT_WORDS[benefit];
  const quality = random.pick(QUALITIES);
  const slots = {
    technique: nameOf(technique.id),
    quality,
    otherQuality: random.pick(without(QUALITIES, quality)),
    image: random.pick(images),
    moment: random.pick(moments),
    aim: random.pick(aims),
  };
  return {
    ...tags,
    title: fill(random.pick(titles), slots),
    description: joined([fill(opening, slots), technique.how]),
    teacher: teacherOf(style, random),
    styles: [style],
    benefits: [benefit],
    poster: posterFor(subjects, benefit, random),
    recording: random.pick(audios),
    guidance: technique.how,
  };
};

export const draftMeditation = (random: Random): Draft => {
  const technique = random.pick(MEDITATIONS);
  return listening(MEDITATION, technique, technique.id, random);
};

export const draftNidra = (random: Random): Draft =>
  listening(YOGA_NIDRA, NIDRA, NIDRA.id, random);

export const draftSoundBath = (random: Random): Draft =>
  listening(BOWLS, SOUND_BATH, SOUND_BATH.id, random);

export const draftPranayama = (random: Random): Draft => {
  const breath = random.pick(BREATHS);
  return {
    ...listening(
      PRANAYAMA,
      breath,
      random.pick(['hatha', 'kundalini']),
      random,
    ),
    poses: [breath.id],
  };
};

export const draftMantra = (random: Random, index: number): Draft => {
  const { phrase, meaning } = MANTRAS[index % MANTRAS.length]!;
  const benefit = random.pick<Benefit>(['calm', 'focus', 'waking-energised']);
  return {
    type: 'mantra',
    title: phrase,
    description: joined([
      meaning,
      [
        'Repeat the mantra with the melody, aloud or in silence.',
        'Repite el mantra con la melodía, en voz alta o en silencio.',
      ],
    ]),
    teacher: teacherOf('japa', random),
    styles: ['japa'],
    benefits: [benefit],
    poster: posterFor(
      ['mala', 'mandala', 'lotus', 'temple', 'candles'],
      benefit,
      random,
    ),
    recording: random.pick(AUDIOS.mantra),
    guidance: joined([phrase, meaning], '. '),
  };
};
