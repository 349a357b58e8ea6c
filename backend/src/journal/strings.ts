const en = {
  title: 'Practice journal',
  subtitle: 'Twelve weeks of yoga, meditation and breath',
  fileName: 'remanso-journal.pdf',
  owner: 'This journal belongs to',
  startDate: 'Started on',
  introduction: {
    eyebrow: 'Welcome',
    title: 'Before you begin',
    description:
      'Each week has a theme and a small experiment. Write a line after you practice, and look back when the week ends. If you miss a few days, just carry on.',
    questions: [
      'What brings you to the mat just now?',
      'When and where will you practice?',
    ],
  },
  ratings: {
    title: 'How are you today?',
    legend: '1 is low, 5 is high',
    labels: [
      'Energy',
      'Calm',
      'Strength',
      'Focus',
      'Sleep',
      'Flexibility',
      'Mobility',
      'Mood',
    ],
  },
  tracker: {
    eyebrow: 'At a glance',
    title: 'Your twelve weeks',
    description:
      'Fill a circle for each day that you practice. Three minutes count.',
  },
  week: {
    label: 'Week',
    exercise: 'Try this',
    intention: 'My intention',
    goal: 'My goal, in sessions or minutes',
    columns: {
      date: 'Date',
      practice: 'Practice',
      minutes: 'Minutes',
      mood: 'How I felt after',
    },
  },
  reflection: {
    title: 'Looking back',
    questions: [
      'Which class would you take again, and why?',
      'What will you carry into next week?',
    ],
    notes: 'Notes and sketches',
  },
  review: {
    eyebrow: 'Weeks',
    title: 'A pause to take stock',
    description:
      'Answer first, then turn back to the start of the journal and compare. Small changes are the ones that last.',
    questions: [
      'What comes more easily than it did four weeks ago?',
      'What do you want more of, and what can you let go?',
    ],
  },
};

export type JournalStrings = typeof en;

const es: JournalStrings = {
  title: 'Diario de práctica',
  subtitle: 'Doce semanas de yoga, meditación y respiración',
  fileName: 'remanso-diario.pdf',
  owner: 'Este diario es de',
  startDate: 'Lo empecé el',
  introduction: {
    eyebrow: 'Bienvenida',
    title: 'Antes de empezar',
    description:
      'Cada semana tiene un tema y un pequeño experimento. Escribe una línea tras practicar y haz balance al final. Si te saltas unos días, simplemente continúa.',
    questions: [
      '¿Qué te trae a la práctica en este momento?',
      '¿Cuándo y dónde vas a practicar?',
    ],
  },
  ratings: {
    title: '¿Cómo estás hoy?',
    legend: '1 es bajo, 5 es alto',
    labels: [
      'Energía',
      'Calma',
      'Fuerza',
      'Concentración',
      'Descanso',
      'Flexibilidad',
      'Movilidad',
      'Ánimo',
    ],
  },
  tracker: {
    eyebrow: 'De un vistazo',
    title: 'Tus doce semanas',
    description:
      'Rellena un círculo por cada día que practiques. Tres minutos cuentan.',
  },
  week: {
    label: 'Semana',
    exercise: 'Prueba esto',
    intention: 'Mi intención',
    goal: 'Mi meta, en sesiones o minutos',
    columns: {
      date: 'Fecha',
      practice: 'Práctica',
      minutes: 'Minutos',
      mood: 'Cómo me sentí',
    },
  },
  reflection: {
    title: 'Una mirada atrás',
    questions: [
      '¿Qué clase repetirías y por qué?',
      '¿Qué te llevas a la próxima semana?',
    ],
    notes: 'Notas y dibujos',
  },
  review: {
    eyebrow: 'Semanas',
    title: 'Una pausa para hacer balance',
    description:
      'Responde primero; después vuelve al principio del diario y compara. Los cambios pequeños son los que duran.',
    questions: [
      '¿Qué te resulta más fácil que hace cuatro semanas?',
      '¿De qué quieres más y qué puedes soltar?',
    ],
  },
};

export const JOURNAL_STRINGS = { en, es };
