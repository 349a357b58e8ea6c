import type { Words } from '../../words';

/** One way of writing about any subject. */
export interface Angle {
  titles: Words[];
  summary: Words;
  heading: Words;
  passage: Words;
  steps: Words[];
  topics: string[];
}

export const ANGLES: Angle[] = [
  {
    titles: [
      ['{subject}: Where to Begin', '{subject}: por dónde empezar'],
      ['{subject}, Simply Put', '{subject}, en pocas palabras'],
      ['{subject} from Scratch', '{subject} desde cero'],
    ],
    summary: [
      'What to know before your first try, and what can wait.',
      'Qué conviene saber antes del primer intento y qué puede esperar.',
    ],
    heading: [
      'Begin smaller than you think',
      'Empieza con menos de lo que crees',
    ],
    passage: [
      'The first attempts are for getting acquainted, so there is nothing to get right yet. Most people try too much on the first day and nothing on the second. Stop while you are still curious, and you will want to come back.',
      'Los primeros intentos sirven para conocerse, así que aún no hay nada que hacer bien. Casi todo el mundo intenta demasiado el primer día y nada el segundo. Para cuando aún sientas curiosidad y querrás volver.',
    ],
    steps: [
      [
        'Choose a time when nobody needs you.',
        'Elige un momento en que nadie te necesite.',
      ],
      [
        'Keep to one instruction at a time.',
        'Sigue una sola indicación cada vez.',
      ],
      [
        'Repeat it tomorrow before adding anything.',
        'Repítelo mañana antes de añadir nada.',
      ],
    ],
    topics: [],
  },
  {
    titles: [
      ['{subject}: A Closer Look', '{subject}, de cerca'],
      ['{subject} Beyond the Basics', '{subject} más allá de lo básico'],
      ['{subject}: The Finer Points', '{subject}: los matices'],
    ],
    summary: [
      'For when the outline is familiar and the details get interesting.',
      'Para cuando ya conoces lo esencial y empiezan a interesarte los detalles.',
    ],
    heading: ['Look again at what you know', 'Vuelve a mirar lo que ya sabes'],
    passage: [
      'Familiar things become invisible. Going deeper seldom means doing more; it means noticing the moment when you switch to habit, and staying awake just there. One detail, followed for a month, teaches more than a dozen new ones.',
      'Lo conocido se vuelve invisible. Profundizar rara vez es hacer más: es notar el momento en que entra el hábito y prestar atención justo ahí. Un detalle seguido durante un mes enseña más que doce nuevos.',
    ],
    steps: [
      [
        'Go at half your usual speed.',
        'Ve a la mitad de tu velocidad habitual.',
      ],
      [
        'Notice how you begin and how you finish.',
        'Fíjate en cómo empiezas y cómo terminas.',
      ],
      ['Change one thing, and compare.', 'Cambia una sola cosa y compara.'],
    ],
    topics: [],
  },
  {
    titles: [
      ['{subject} in Five Minutes', '{subject} en cinco minutos'],
      ['{subject} for Busy Weeks', '{subject} en semanas ajetreadas'],
      ['{subject} on a Workday', '{subject} en un día de trabajo'],
    ],
    summary: [
      'A short version for days with no room in them.',
      'Una versión breve para los días en que no cabe nada más.',
    ],
    heading: ['The short version counts', 'La versión corta también cuenta'],
    passage: [
      'A free hour rarely turns up, but five minutes are everywhere: while the kettle boils, or between two calls. A short practice keeps the thread unbroken, and picking up a thread is far easier than finding a lost one.',
      'Pocas veces aparece una hora libre, pero hay cinco minutos en todas partes: mientras hierve el agua o entre dos llamadas. Una práctica breve mantiene el hilo, y seguir un hilo es mucho más fácil que buscarlo.',
    ],
    steps: [
      [
        'Tie it to something that you already do.',
        'Únelo a algo que ya hagas.',
      ],
      [
        'Set a timer, so that you can forget the clock.',
        'Pon un temporizador para olvidarte del reloj.',
      ],
      [
        'End with one unhurried breath.',
        'Termina con una respiración sin prisa.',
      ],
    ],
    topics: ['desk'],
  },
  {
    titles: [
      ['{subject}: Notes for Teachers', '{subject}: notas para docentes'],
      ['{subject} in a Mixed Class', '{subject} en un grupo diverso'],
      ['{subject}: Finding the Words', '{subject}: encontrar las palabras'],
    ],
    summary: [
      'How to offer it to a room full of different people.',
      'Cómo proponerlo en una sala llena de personas distintas.',
    ],
    heading: ['Say less and watch more', 'Habla menos y observa más'],
    passage: [
      'Students can use one instruction at a time. Give it, then look at the room to see what it did. Offer the simplest version first and as the real thing, so that nobody has to step down to take it.',
      'El alumnado solo puede usar una indicación cada vez. Dala y mira la sala para ver qué efecto tuvo. Ofrece primero la versión más sencilla, y como la auténtica, para que nadie sienta que retrocede al elegirla.',
    ],
    steps: [
      ['Practice it yourself that morning.', 'Practícalo tú esa misma mañana.'],
      [
        'Use everyday words before Sanskrit ones.',
        'Usa palabras corrientes antes que las sánscritas.',
      ],
      [
        'Leave three breaths of silence after each cue.',
        'Deja tres respiraciones de silencio tras cada indicación.',
      ],
    ],
    topics: ['teaching'],
  },
  {
    titles: [
      ['{subject}: A One-Week Plan', '{subject}: plan de una semana'],
      ['{subject}, Day by Day', '{subject}, día a día'],
      ['{subject} as a Habit', '{subject} como hábito'],
    ],
    summary: [
      'Seven days with one subject, a little at a time.',
      'Siete días con un solo tema, poco a poco.',
    ],
    heading: ['Give it seven days', 'Dale siete días'],
    passage: [
      'One try tells you about the day that you had. Seven tell you about the practice. Keep the time and the place the same, expect the fourth day to be dull, and save your verdict for the end of the week.',
      'Un intento te habla del día que has tenido. Siete te hablan de la práctica. Mantén la hora y el lugar, cuenta con que el cuarto día será aburrido y guarda el veredicto para el final de la semana.',
    ],
    steps: [
      [
        'Days one and two: just turn up.',
        'Días uno y dos: basta con presentarte.',
      ],
      [
        'Days three to five: stay a little longer.',
        'Del tres al cinco: quédate un poco más.',
      ],
      [
        'Days six and seven: go without instructions.',
        'Días seis y siete: hazlo sin instrucciones.',
      ],
    ],
    topics: ['daily-routine'],
  },
  {
    titles: [
      ['{subject}: Common Questions', '{subject}: dudas frecuentes'],
      ['{subject} Without the Myths', '{subject} sin mitos'],
      [
        '{subject}: What Students Ask',
        '{subject}: lo que se pregunta en clase',
      ],
    ],
    summary: [
      'Plain answers to what comes up after class.',
      'Respuestas claras a lo que surge después de clase.',
    ],
    heading: ['Am I doing it right?', '¿Lo estoy haciendo bien?'],
    passage: [
      'This is the question behind most others. If you can breathe easily, and could stop at any moment without relief, you are close enough. It will not look or feel like anyone else’s, and it will differ from one day to the next.',
      'Es la pregunta que hay detrás de casi todas. Si respiras con facilidad y podrías parar en cualquier momento sin sentir alivio, vas bien. No se parecerá a lo que hace nadie más y cambiará de un día para otro.',
    ],
    steps: [
      [
        'How often? Little and often beats long and seldom.',
        '¿Con qué frecuencia? Mejor poco y a menudo.',
      ],
      [
        'When? At the hour that you can keep.',
        '¿Cuándo? A la hora que puedas mantener.',
      ],
      [
        'And if I feel nothing? That is a normal day.',
        '¿Y si no siento nada? Es un día normal.',
      ],
    ],
    topics: [],
  },
  {
    titles: [
      ['{subject} After a Break', '{subject} tras una pausa'],
      ['{subject} with Fresh Eyes', '{subject} con otros ojos'],
      ['{subject}: Starting Over', '{subject}: volver a empezar'],
    ],
    summary: [
      'How to return without measuring yourself against last time.',
      'Cómo volver sin compararte con la última vez.',
    ],
    heading: ['Nothing to catch up on', 'No hay nada que recuperar'],
    passage: [
      'Everyone who has practiced for years has also stopped, more than once. The hard part of returning is the memory of what used to be easy. Leave that at the door, and meet the practice as the person who you are this week.',
      'Quien lleva años practicando también lo ha dejado, y más de una vez. Lo difícil de volver es recordar lo que antes era fácil. Deja eso en la puerta y llega a la práctica como la persona que eres esta semana.',
    ],
    steps: [
      ['Do half of what you remember.', 'Haz la mitad de lo que recuerdas.'],
      [
        'Take a day off between the first tries.',
        'Descansa un día entre los primeros intentos.',
      ],
      [
        'Count returns, not absences.',
        'Cuenta los regresos, no las ausencias.',
      ],
    ],
    topics: ['self-compassion'],
  },
  {
    titles: [
      ['{subject} Away from Home', '{subject} lejos de casa'],
      ['{subject} in a Small Room', '{subject} en poco espacio'],
      ['{subject} for Travelers', '{subject} para quien viaja'],
    ],
    summary: [
      'Keeping it up with little space and no equipment.',
      'Cómo mantenerlo con poco espacio y sin material.',
    ],
    heading: ['Pack the habit', 'Llévate el hábito'],
    passage: [
      'Travel removes every cue that a routine leans on. The remedy is to carry one of your own: the same first movement, the same few words, the same scarf on the floor. A strange room feels like yours surprisingly soon.',
      'Viajar borra todas las señales en que se apoya una rutina. La solución es llevar una propia: el mismo primer gesto, las mismas palabras, el mismo pañuelo en el suelo. Una habitación ajena se vuelve tuya antes de lo que crees.',
    ],
    steps: [
      [
        'Find your spot before you unpack.',
        'Busca tu rincón antes de deshacer la maleta.',
      ],
      [
        'Let a towel stand in for any prop.',
        'Usa una toalla en lugar de cualquier soporte.',
      ],
      [
        'Go easy on the day you arrive.',
        'Tómatelo con calma el día de llegada.',
      ],
    ],
    topics: ['travel'],
  },
  {
    titles: [
      ['{subject} Through the Years', '{subject} con los años'],
      ['{subject} at Your Own Pace', '{subject}, a tu manera'],
      ['{subject}: Less Is More', '{subject}: menos es más'],
    ],
    summary: [
      'Letting the practice change as you do.',
      'Deja que la práctica cambie contigo.',
    ],
    heading: [
      'Fit the practice to the person',
      'Adapta la práctica a la persona',
    ],
    passage: [
      'What suits you at thirty may not at sixty, and what suits a rested day may not suit a tired one. Adapting is a skill, and it belongs to experienced students. Ask what the practice is for, and then find today’s way to it.',
      'Lo que te va bien a los treinta quizá no a los sesenta, y lo que sirve un día descansado quizá no sirva otro. Adaptar es una destreza propia de quien tiene experiencia. Pregunta para qué es la práctica y busca el camino de hoy.',
    ],
    steps: [
      [
        'Check how you are before you begin.',
        'Comprueba cómo estás antes de empezar.',
      ],
      [
        'Work at seven tenths of your limit.',
        'Quédate en siete décimas de tu límite.',
      ],
      [
        'Judge by how you feel the next morning.',
        'Valóralo por cómo te sientes al día siguiente.',
      ],
    ],
    topics: [],
  },
  {
    titles: [
      [
        '{subject}: Three Journal Prompts',
        '{subject}: tres preguntas para tu diario',
      ],
      ['{subject} in Daily Life', '{subject} en la vida diaria'],
      ['{subject}: A Reflection', '{subject}: una reflexión'],
    ],
    summary: [
      'A few questions to take with you afterwards.',
      'Unas preguntas para llevarte después.',
    ],
    heading: ['Write while it is fresh', 'Escribe mientras lo recuerdas'],
    passage: [
      'The way we meet a practice is often the way we meet everything else: rushing, bargaining, or trying to be good at it. Two lines in a notebook are enough to see the pattern, and a pattern that has been seen begins to loosen.',
      'Solemos llegar a la práctica igual que a todo lo demás: con prisa, negociando o queriendo destacar. Dos líneas en un cuaderno bastan para ver el patrón, y un patrón que se ve empieza a aflojarse.',
    ],
    steps: [
      ['What did I expect, and what happened?', '¿Qué esperaba y qué ocurrió?'],
      [
        'Where did I work harder than I needed to?',
        '¿Dónde me esforcé más de lo necesario?',
      ],
      [
        'Where else in my day does that happen?',
        '¿En qué otro momento del día me pasa?',
      ],
    ],
    topics: ['svadhyaya'],
  },
];

export const CLOSINGS: Words[] = [
  [
    'Take what is useful here and leave the rest. If anything hurts or makes you dizzy, stop, and ask someone qualified who can see you in person.',
    'Quédate con lo que te sirva y deja el resto. Si algo duele o te marea, para y consulta a una persona cualificada que pueda verte.',
  ],
  [
    'Reading takes you only as far as the edge of the mat. Put this down, try one thing from it, and see what you find.',
    'Leer solo te lleva hasta el borde de la esterilla. Deja el texto, prueba una sola cosa y mira qué encuentras.',
  ],
  [
    'None of this has to be done perfectly. It only has to be done again, some day soon, with a little attention.',
    'Nada de esto tiene que salir perfecto. Solo hace falta repetirlo, un día cercano, con un poco de atención.',
  ],
];
