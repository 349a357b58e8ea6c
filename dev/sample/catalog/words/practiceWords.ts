import type { Words } from '../../words';

/** How each style is named in a title, and what a class in it is like. */
export const PRACTICE_STYLES = {
  hatha: {
    title: ['Hatha', 'hatha'],
    about: [
      'Hatha takes one pose at a time, with a pause to feel each.',
      'El hatha va postura a postura, con una pausa para sentir cada una.',
    ],
  },
  vinyasa: {
    title: ['Vinyasa', 'vinyasa'],
    about: [
      'In vinyasa the breath sets the pace, and each pose leads into the next.',
      'En el vinyasa la respiración marca el ritmo y cada postura lleva a la siguiente.',
    ],
  },
  'slow-flow': {
    title: ['Slow Flow', 'flow lento'],
    about: [
      'A slow flow gives the transitions as much care as the poses.',
      'El flow lento cuida las transiciones tanto como las posturas.',
    ],
  },
  yin: {
    title: ['Yin', 'yin'],
    about: [
      'Yin stays close to the floor and lets time do the work.',
      'El yin se queda cerca del suelo y deja que el tiempo haga el trabajo.',
    ],
  },
  restorative: {
    title: ['Restorative Yoga', 'yoga restaurativo'],
    about: [
      'In restorative yoga the props hold you, so there is nothing to do.',
      'En el yoga restaurativo los soportes te sostienen y no hay nada que hacer.',
    ],
  },
  kundalini: {
    title: ['Kundalini', 'kundalini'],
    about: [
      'Kundalini joins rhythmic movement, breath and a silent mantra.',
      'El kundalini une movimiento rítmico, respiración y un mantra silencioso.',
    ],
  },
  iyengar: {
    title: ['Iyengar', 'Iyengar'],
    about: [
      'Iyengar yoga builds each pose precisely, with props and longer holds.',
      'El yoga Iyengar construye cada postura con precisión, soportes y permanencias largas.',
    ],
  },
  jivamukti: {
    title: ['Jivamukti', 'Jivamukti'],
    about: [
      'Jivamukti is a vigorous flow that begins with a dedication.',
      'El Jivamukti es una práctica vigorosa que empieza con una dedicatoria.',
    ],
  },
  ashtanga: {
    title: ['Ashtanga', 'ashtanga'],
    about: [
      'Ashtanga keeps a steady count, an audible breath and a fixed gaze.',
      'El ashtanga mantiene una cuenta regular, la respiración sonora y la mirada fija.',
    ],
  },
  power: {
    title: ['Power Yoga', 'power yoga'],
    about: [
      'Power yoga is athletic and warm, with short rests.',
      'El power yoga es atlético e intenso, con descansos breves.',
    ],
  },
  gentle: {
    title: ['Gentle Yoga', 'yoga suave'],
    about: [
      'Gentle yoga keeps every movement small, simple and optional.',
      'En el yoga suave cada movimiento es pequeño, sencillo y opcional.',
    ],
  },
  somatic: {
    title: ['Somatic Yoga', 'yoga somático'],
    about: [
      'Somatic yoga attends to how a movement feels rather than how it looks.',
      'El yoga somático atiende a cómo se siente un movimiento, no a cómo se ve.',
    ],
  },
  sivananda: {
    title: ['Sivananda', 'Sivananda'],
    about: [
      'Sivananda yoga alternates classical poses with moments of rest.',
      'El yoga Sivananda alterna posturas clásicas con momentos de descanso.',
    ],
  },
  stillwater: {
    title: ['Stillwater', 'Aguaquieta'],
    about: [
      'Stillwater, our own style, slows down pose by pose like a river reaching a pool.',
      'Aguaquieta, nuestro estilo propio, se serena postura a postura, como un río que llega a un remanso.',
    ],
  },
  'ember-flow': {
    title: ['Ember Flow', 'flow de brasas'],
    about: [
      'Ember Flow, found only here, builds heat slowly and keeps it glowing.',
      'El flow de brasas, que solo encontrarás aquí, enciende el calor despacio y lo mantiene vivo.',
    ],
  },
  moonwater: {
    title: ['Moonwater', 'Agualuna'],
    about: [
      'Moonwater, our evening style, is practiced in low light and never leaves the floor.',
      'Agualuna, nuestro estilo nocturno, se practica a media luz y sin dejar el suelo.',
    ],
  },
} satisfies Record<string, { title: Words; about: Words }>;

export type PracticeStyleId = keyof typeof PRACTICE_STYLES;

interface Area {
  noun: Words;
  article: 'el' | 'la' | 'los' | 'las';
}

export const AREAS = {
  hips: { noun: ['Hips', 'caderas'], article: 'las' },
  hamstrings: { noun: ['Hamstrings', 'isquiotibiales'], article: 'los' },
  'lower-back': { noun: ['Lower Back', 'zona lumbar'], article: 'la' },
  back: { noun: ['Back', 'espalda'], article: 'la' },
  spine: { noun: ['Spine', 'columna'], article: 'la' },
  neck: { noun: ['Neck', 'cuello'], article: 'el' },
  shoulders: { noun: ['Shoulders', 'hombros'], article: 'los' },
  core: { noun: ['Core', 'centro'], article: 'el' },
  arms: { noun: ['Arms', 'brazos'], article: 'los' },
  wrists: { noun: ['Wrists', 'muñecas'], article: 'las' },
  legs: { noun: ['Legs', 'piernas'], article: 'las' },
  quads: { noun: ['Quads', 'cuádriceps'], article: 'los' },
  knees: { noun: ['Knees', 'rodillas'], article: 'las' },
  calves: { noun: ['Calves', 'pantorrillas'], article: 'las' },
  ankles: { noun: ['Ankles', 'tobillos'], article: 'los' },
  feet: { noun: ['Feet', 'pies'], article: 'los' },
  'side-body': { noun: ['Side Body', 'costados'], article: 'los' },
  'full-body': { noun: ['Body', 'cuerpo'], article: 'el' },
} satisfies Record<string, Area>;

export type AreaId = keyof typeof AREAS;

export const FIRM_QUALITIES: Words[] = [
  ['Strong', 'fuerte'],
  ['Steady', 'firme'],
  ['Stable', 'estable'],
  ['Lively', 'despierto'],
  ['Active', 'activo'],
];

export const SOFT_QUALITIES: Words[] = [
  ['Supple', 'flexible'],
  ['Relaxed', 'relajado'],
  ['Free', 'libre'],
  ['Loose', 'suelto'],
  ['Rested', 'descansado'],
];

/** "Loose Hips" and "caderas sueltas": the adjective agrees in gender and number. */
export const qualified = ({ noun, article }: Area, [en, es]: Words): Words => {
  const gendered = article.startsWith('la') ? es.replace(/o$/, 'a') : es;
  return [
    `${en} ${noun[0]}`,
    `${noun[1]} ${gendered}${article.endsWith('s') ? 's' : ''}`,
  ];
};

export const withArticle = ({ noun, article }: Area): Words => [
  `the ${noun[0].toLowerCase()}`,
  `${article} ${noun[1]}`,
];
