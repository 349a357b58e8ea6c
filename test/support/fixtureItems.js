const item = ({ languages = ['en', 'es'], durationSec = 600, ...fields }) => ({
  type: 'practice',
  format: 'video',
  description: {
    en: 'Slow rounds of standing poses.',
    es: 'Rondas lentas de posturas de pie.',
  },
  teacherId: 'ines-robledo',
  teacherName: 'Inés Robledo',
  styles: ['yin'],
  benefits: ['calm'],
  poses: ['balasana'],
  props: [],
  topics: [],
  level: 'beginner',
  durationSec,
  posterUrl: 'http://127.0.0.1/poster.webp',
  heroUrl: 'http://127.0.0.1/hero.webp',
  languages,
  recordings: languages.map(language => ({
    language,
    kind: 'video',
    durationSec,
  })),
  timelines: { en: [{ poseId: 'balasana', startSec: 130 }] },
  captionLanguages: languages,
  bodyHtml: null,
  lessons: [],
  ceuHours: 0,
  ceuCategory: 'techniques',
  certificateEnabled: false,
  isFree: false,
  publishedAt: '2027-01-04T08:00:00.000Z',
  ...fields,
});

export const FIXTURE_ITEMS = [
  item({
    id: 'open-hips',
    title: { en: 'Yin for Open Hips', es: 'Yin para abrir las caderas' },
  }),
  item({
    id: 'first-breath',
    title: { en: 'First Breath', es: 'Primera respiración' },
    benefits: ['focus'],
    isFree: true,
  }),
  item({
    id: 'evening-unwind',
    title: { en: 'Evening Unwind', es: null },
    benefits: ['sleep'],
    languages: ['en'],
    durationSec: 1800,
  }),
];

const term = fields => ({
  sanskrit: null,
  aliases: [],
  families: [],
  exclusive: false,
  ...fields,
});

export const FIXTURE_TERMS = [
  term({ id: 'yin', kind: 'style', name: { en: 'Yin', es: 'Yin' } }),
  term({
    id: 'kneeling',
    kind: 'family',
    name: { en: 'Kneeling', es: 'De rodillas' },
  }),
  term({
    id: 'balasana',
    kind: 'pose',
    name: { en: 'Child’s Pose', es: 'Postura del niño' },
    sanskrit: 'Bālāsana',
    families: ['kneeling'],
  }),
];
