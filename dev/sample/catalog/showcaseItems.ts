import type { PoseId } from '../art/poses';
import type { Random } from '../random';
import { AUDIOS } from '../recordings/audios';
import type { Video } from '../recordings/recording';
import { VIDEOS } from '../recordings/videos';
import { SHOWCASE } from '../showcase';
import { joined, type Words } from '../words';
import { element, sectionOf } from './articles';
import type { Draft, SampleItem } from './item';
import { draftNidra } from './listening';
import { practiceFrom } from './practices';
import { seriesOf } from './series';
import { ANGLES, CLOSINGS } from './words/angles';
import { SEQUENCES } from './words/sequences';

const known = (
  { id, title, titleEs }: { id: string; title: string; titleEs?: string },
  item: Omit<Draft, 'title'> & { ageDays: number; isFree?: true },
): SampleItem => ({
  isFree: false,
  ...item,
  id,
  title: [title, titleEs ?? title],
  spanish: titleEs ? 'full' : 'none',
});

const practices = (random: Random): SampleItem[] => {
  const filmed = (video: Video, subject: PoseId): Draft => {
    const sequence = SEQUENCES.find(one => one.video === video)!;
    return {
      ...practiceFrom(
        sequence,
        sequence.styles[0]!,
        sequence.benefits[0]!,
        random,
      ),
      benefits: sequence.benefits.slice(0, 2),
      poster: { subject, ...video.scenery },
    };
  };
  return [
    known(SHOWCASE.sunriseStandingFlow, {
      ...filmed(VIDEOS.sunrise, 'virabhadrasana-2'),
      ageDays: 0.1,
    }),
    known(SHOWCASE.firstSteps, {
      ...filmed(VIDEOS.firstSteps, 'marjaryasana'),
      ageDays: 0.4,
      isFree: true,
    }),
    known(SHOWCASE.englishOnlyFlow, {
      ...filmed(VIDEOS.hips, 'anjaneyasana'),
      ageDays: 20,
    }),
    known(SHOWCASE.hlsFlow, {
      ...filmed(VIDEOS.salutation, 'adho-mukha-svanasana'),
      ageDays: 6,
    }),
    known(SHOWCASE.hourPractice, {
      ...filmed(VIDEOS.goldenHour, 'ardha-chandrasana'),
      ageDays: 9,
    }),
    known(SHOWCASE.longPractice, {
      ...filmed(VIDEOS.longWay, 'vrksasana'),
      ageDays: 12,
    }),
  ];
};

const deepRest = (random: Random): SampleItem =>
  known(SHOWCASE.deepRest, {
    ...draftNidra(random),
    description: [
      'Half an hour with nothing to do. Lie down, keep warm and drift off whenever you like.',
      'Media hora sin nada que hacer. Túmbate, abrígate y duérmete cuando quieras.',
    ],
    benefits: ['sleep'],
    poster: { subject: 'savasana', landscape: 'lake', palette: 'midnight' },
    recording: AUDIOS.nidra.at(-1),
    ageDays: 0.3,
  });

const MINDFUL = {
  teacher: 'kenji-morihara',
  styles: ['mindfulness'],
  benefits: ['calm'],
} satisfies Partial<Draft>;

const ARTICLES = [
  known(SHOWCASE.shortArticle, {
    ...MINDFUL,
    type: 'article',
    description: [
      'The smallest practice there is.',
      'La práctica más pequeña que existe.',
    ],
    body: joined(
      [
        element('p', [
          'Take one breath to stop, one to feel your feet, and one to choose what comes next.',
          'Respira una vez para parar, otra para sentir los pies y otra para elegir qué viene ahora.',
        ]),
        element('p', [
          'That is the whole practice.',
          'Esa es toda la práctica.',
        ]),
      ],
      '',
    ),
    poster: { subject: 'tea', landscape: 'studio', palette: 'meadow' },
    ageDays: 3,
    isFree: true,
  }),
  known(SHOWCASE.longArticle, {
    ...MINDFUL,
    type: 'article',
    description: [
      'How to start, how to keep going, and how to come back.',
      'Cómo empezar, cómo seguir y cómo volver.',
    ],
    body: joined(
      [
        element('p', [
          'A home practice needs two square meters and a reason to return. Here is what students who kept theirs for years have in common.',
          'Para practicar en casa bastan dos metros cuadrados y un motivo para volver. Esto es lo que comparten quienes llevan años haciéndolo.',
        ]),
        ...ANGLES.filter(({ topics }) => !topics.includes('teaching')).map(
          sectionOf,
        ),
        element('p', CLOSINGS.at(-1)!),
      ],
      '',
    ),
    poster: { subject: 'props', landscape: 'studio', palette: 'coral' },
    ageDays: 8,
  }),
];

const minuteOf = (guidance: Words): Omit<Draft, 'title' | 'poster'> => ({
  ...MINDFUL,
  type: 'meditation',
  description: guidance,
  guidance,
  recording: AUDIOS.meditation[0],
});

const STILLNESS_LESSONS = [
  known(SHOWCASE.stillness1, {
    ...minuteOf([
      'Feel where your body meets the ground, and stay there.',
      'Siente dónde toca tu cuerpo el suelo y quédate ahí.',
    ]),
    poster: { subject: 'cairn', landscape: 'lake', palette: 'mint' },
    ageDays: 16,
    isFree: true,
  }),
  known(SHOWCASE.stillness2, {
    ...minuteOf([
      'Let sounds come and go without naming them.',
      'Deja que los sonidos vengan y se vayan sin nombrarlos.',
    ]),
    poster: { subject: 'bowl', landscape: 'forest', palette: 'lilac' },
    ageDays: 15,
    isFree: true,
  }),
];

const STILLNESS_COURSE = known(SHOWCASE.twoMinutesOfStillness, {
  ...seriesOf(STILLNESS_LESSONS),
  type: 'course',
  description: [
    'Our shortest course: one minute to arrive and one to listen, with a certificate at the end.',
    'Nuestro curso más breve: un minuto para llegar y otro para escuchar, con certificado al terminar.',
  ],
  poster: { subject: 'lotus', landscape: 'lake', palette: 'lagoon' },
  ceuHours: 1.5,
  ageDays: 0.2,
  isFree: true,
});

export const showcaseItems = (random: Random): SampleItem[] => [
  ...practices(random),
  deepRest(random),
  ...ARTICLES,
  ...STILLNESS_LESSONS,
  STILLNESS_COURSE,
];

export const showcaseChallenge = (items: SampleItem[]): SampleItem => {
  const mornings = items.filter(
    ({ type, benefits, spanish, recording }) =>
      type === 'practice' &&
      benefits[0] === 'waking-energised' &&
      spanish === 'full' &&
      recording!.minutes <= 15,
  );
  return known(SHOWCASE.challenge, {
    ...seriesOf(mornings.slice(-7)),
    type: 'challenge',
    description: [
      'A week of short classes to do before breakfast.',
      'Una semana de clases breves para antes del desayuno.',
    ],
    poster: { subject: 'urdhva-hastasana', landscape: 'sea', palette: 'rose' },
    ageDays: 0.5,
  });
};
