/** Items of the sample catalog that tests rely on. No other item has one of these titles. */
export const SHOWCASE = {
  sunriseStandingFlow: {
    id: 'sunrise-standing-flow',
    title: 'Sunrise Standing Flow',
    titleEs: 'Flujo de pie al amanecer',
  },
  firstSteps: {
    id: 'first-steps',
    title: 'First Steps on the Mat',
    titleEs: 'Primeros pasos en la esterilla',
  },
  englishOnlyFlow: {
    id: 'english-only-flow',
    title: 'Harbor Light Flow',
  },
  hlsFlow: {
    id: 'hls-flow',
    title: 'Mountain Stream Flow',
    titleEs: 'Flujo del arroyo de montaña',
  },
  deepRest: {
    id: 'deep-rest',
    title: 'Deep Rest',
    titleEs: 'Descanso profundo',
  },
  longPractice: {
    id: 'long-practice',
    title: 'The Long Way Home',
    titleEs: 'El largo camino a casa',
  },
  hourPractice: {
    id: 'hour-practice',
    title: 'One Golden Hour',
    titleEs: 'Una hora dorada',
  },
  shortArticle: {
    id: 'short-article',
    title: 'Three Breaths Are Enough',
    titleEs: 'Bastan tres respiraciones',
  },
  longArticle: {
    id: 'long-article',
    title: 'A Home Practice That Lasts',
    titleEs: 'Una práctica en casa que perdura',
  },
  twoMinutesOfStillness: {
    id: 'two-minutes-of-stillness',
    title: 'Two Minutes of Stillness',
    titleEs: 'Dos minutos de quietud',
  },
  stillness1: {
    id: 'stillness-1',
    title: 'A Minute to Arrive',
    titleEs: 'Un minuto para llegar',
  },
  stillness2: {
    id: 'stillness-2',
    title: 'A Minute to Listen',
    titleEs: 'Un minuto para escuchar',
  },
  challenge: {
    id: 'seven-bright-mornings',
    title: 'Seven Bright Mornings',
    titleEs: 'Siete mañanas luminosas',
  },
  docuseries: {
    id: 'where-the-river-slows',
    title: 'Where the River Slows',
    titleEs: 'Donde el río se remansa',
  },
} as const;
