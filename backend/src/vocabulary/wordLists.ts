const setOf = (words: string): Set<string> => new Set(words.split(' '));

/** Words that tell nothing apart. "Up" and "down" do. */
export const FILLERS = setOf(
  'a an and at by for from in into its my of on or some the to with your ' +
    'al con de del e el en la las los mi mis o para por que se tu tus un una y ' +
    'pose poses posture postures postura posturas posicion',
);

export const POSE_MARKERS = setOf('pose posture postura posicion');

/** Everyday words that name a pose only beside a marker: "Easy Pose". */
export const EVERYDAY_NAMES = setOf(
  'easy perfect powerful fierce awkward accomplished prayer candle rock square ' +
    'facil perfecta poderosa comoda salvaje oracion',
);

export const NEGATIONS = setOf(
  'no not nor without avoid avoiding except sin ni evitar excepto',
);

/** Words that people add without meaning to narrow a search. */
export const GENERAL_WORDS = setOf(
  'yoga asana asanas class classes video videos session sessions routine ' +
    'exercise exercises stretch stretches clase clases sesion sesiones ' +
    'rutina ejercicio ejercicios estiramiento estiramientos ' +
    'pain relief tight sore stiff dolor alivio aliviar',
);

/** Each word of a group is read as its first. */
export const SYNONYMS = new Map(
  [
    '1 i one uno',
    '2 ii b two dos',
    '3 iii three tres',
    '4 iv four cuatro',
    '5 five cinco',
    '7 seven siete',
    '8 eight ocho',
    '10 ten diez',
    '15 fifteen quince',
    '20 twenty veinte',
    '30 thirty treinta',
    '40 forty cuarenta',
    '60 sixty sesenta',
    '90 ninety noventa',
    'min mins minute minutes minuto minutos',
    'hour hours hr hrs hora horas',
    'bend fold folds',
    'down downward downwards',
    'up upward upwards',
    'revolved rotated',
    'reclined supine lying',
    'tumbado acostado acostada reclinado reclinada recostado recostada supino supina',
    'delante adelante',
    'media medio',
  ].flatMap(group => {
    const [first, ...others] = group.split(' ');
    return others.map(word => [word, first!] as const);
  }),
);

const LETTERED =
  /(asana?|namaskara?|salut(e|ation)s?|^(sun|sol|warrior|guerrero))$/;

/** Words that mean something else after certain others: "Sun Salutation A", "de pie". */
export const IDIOMS = new Map([
  ['a', { after: LETTERED, means: '1' }],
  ['c', { after: LETTERED, means: '3' }],
  ['l', { after: LETTERED, means: '1' }],
  ['ll', { after: LETTERED, means: '2' }],
  ['lll', { after: LETTERED, means: '3' }],
  ['pie', { after: /^de$/, means: 'standing' }],
]);
