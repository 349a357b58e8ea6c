import type { Language } from '@remanso/core/model/language';

export interface WeekTheme {
  title: string;
  exercise: string;
  question: string;
}

export const WEEK_THEMES: Record<Language, WeekTheme[]> = {
  en: [
    {
      title: 'Arriving',
      exercise:
        'Leave your mat where you can see it. Once a day, stand on it for five slow breaths, even if you do nothing more.',
      question: 'What made it easy to begin, and what got in the way?',
    },
    {
      title: 'Breath',
      exercise:
        'Breathe in for a count of four and out for a count of six. Take ten rounds before each class, without strain.',
      question: 'When did you notice your breath away from the mat?',
    },
    {
      title: 'Grounding',
      exercise:
        'In every standing pose, look for the same weight in your heel, your big toe and your little toe before you move on.',
      question: 'What helped you feel steady this week?',
    },
    {
      title: 'Rest',
      exercise:
        'Swap one active class for yoga nidra or a restorative one. In the others, stay for the whole final rest.',
      question: 'How does your body tell you that it needs rest?',
    },
    {
      title: 'Energy',
      exercise:
        'On three mornings, move for five minutes before you read any messages. Notice how the next hour feels.',
      question: 'What gave you energy, and what took it away?',
    },
    {
      title: 'Strength',
      exercise:
        'Choose one pose that asks for effort. Stay one breath longer each day, as long as your breath remains smooth.',
      question: 'Where were you stronger than you expected?',
    },
    {
      title: 'Softness',
      exercise:
        'Go only two thirds of the way into each stretch. Relax your jaw, wait, and let the pose come to you.',
      question: 'What changed when you tried less hard?',
    },
    {
      title: 'Balance',
      exercise:
        'Stand on one leg for five breaths on each side, near a wall. Rest your eyes on one point and welcome the wobble.',
      question: 'How did you speak to yourself when you wobbled?',
    },
    {
      title: 'Attention',
      exercise:
        'Sit for five minutes and count your breaths from one to ten. Whenever you lose count, begin again at one.',
      question: 'Where does your mind go, and what brings it back?',
    },
    {
      title: 'Curiosity',
      exercise:
        'Take one class in a style that you have never tried, or with a teacher who is new to you.',
      question: 'What surprised you about being a beginner again?',
    },
    {
      title: 'Gratitude',
      exercise:
        'Before you get up from each practice, name one thing that your body did for you today.',
      question: 'Who or what has made room for your practice?',
    },
    {
      title: 'Your own way',
      exercise:
        'Practice once for ten minutes with no guide. Begin with a pose that you love and follow what your body asks for.',
      question: 'What does a practice that you could keep for years look like?',
    },
  ],
  es: [
    {
      title: 'Llegar',
      exercise:
        'Deja tu esterilla a la vista. Una vez al día, ponte de pie sobre ella durante cinco respiraciones lentas, aunque no hagas nada más.',
      question: '¿Qué te ayudó a empezar y qué te lo puso difícil?',
    },
    {
      title: 'Respiración',
      exercise:
        'Inhala en cuatro tiempos y exhala en seis. Haz diez rondas antes de cada clase, sin forzar.',
      question: '¿En qué momentos del día notaste tu respiración?',
    },
    {
      title: 'Raíces',
      exercise:
        'En cada postura de pie, reparte el peso entre el talón, el dedo gordo y el dedo pequeño antes de seguir.',
      question: '¿Qué te dio estabilidad esta semana?',
    },
    {
      title: 'Descanso',
      exercise:
        'Cambia una clase activa por yoga nidra o una restaurativa. En las demás, quédate hasta el final de la relajación.',
      question: '¿Cómo te avisa tu cuerpo de que necesita descansar?',
    },
    {
      title: 'Energía',
      exercise:
        'Tres mañanas de esta semana, muévete cinco minutos antes de leer tus mensajes. Observa cómo es la hora siguiente.',
      question: '¿Qué te dio energía y qué te la quitó?',
    },
    {
      title: 'Fuerza',
      exercise:
        'Elige una postura que te pida esfuerzo. Quédate una respiración más cada día, siempre que respires con suavidad.',
      question: '¿En qué tuviste más fuerza de la que esperabas?',
    },
    {
      title: 'Suavidad',
      exercise:
        'Entra solo hasta dos tercios de cada estiramiento. Relaja la mandíbula, espera y deja que la postura llegue.',
      question: '¿Qué cambió cuando te esforzaste menos?',
    },
    {
      title: 'Equilibrio',
      exercise:
        'Sostente sobre una pierna cinco respiraciones por lado, cerca de una pared. Fija la mirada en un punto y acepta el vaivén.',
      question: '¿Cómo te hablaste al perder el equilibrio?',
    },
    {
      title: 'Atención',
      exercise:
        'Siéntate cinco minutos y cuenta tus respiraciones del uno al diez. Cuando pierdas la cuenta, vuelve al uno.',
      question: '¿Adónde se va tu mente y qué la trae de vuelta?',
    },
    {
      title: 'Curiosidad',
      exercise:
        'Haz una clase de un estilo que nunca hayas probado, o con alguien con quien aún no hayas practicado.',
      question: '¿Qué te sorprendió de volver a ser principiante?',
    },
    {
      title: 'Gratitud',
      exercise:
        'Antes de levantarte de cada práctica, nombra algo que tu cuerpo haya hecho hoy por ti.',
      question: '¿Quién o qué le ha hecho espacio a tu práctica?',
    },
    {
      title: 'Tu propio camino',
      exercise:
        'Practica una vez diez minutos sin guía. Empieza con una postura que te encante y sigue lo que te pida el cuerpo.',
      question: '¿Cómo sería una práctica que pudieras mantener durante años?',
    },
  ],
};
