import { same, type Words } from '../../words';

export const MANTRAS: { phrase: Words; meaning: Words }[] = [
  {
    phrase: same('Om'),
    meaning: [
      'The sound in which all others begin and end.',
      'El sonido en el que empiezan y acaban todos los demás.',
    ],
  },
  { phrase: same('So Hum'), meaning: ['I am that.', 'Yo soy eso.'] },
  {
    phrase: same('Om Shanti'),
    meaning: [
      'Peace in body, speech and mind.',
      'Paz en el cuerpo, la palabra y la mente.',
    ],
  },
  {
    phrase: same('Sat Nam'),
    meaning: ['Truth is my name.', 'La verdad es mi nombre.'],
  },
  {
    phrase: same('Om Namah Shivaya'),
    meaning: [
      'I bow to Shiva, the inner self.',
      'Me inclino ante Shiva, el ser interior.',
    ],
  },
  {
    phrase: same('Om Mani Padme Hum'),
    meaning: ['The jewel is in the lotus.', 'La joya está en el loto.'],
  },
  {
    phrase: same('Lokah Samastah Sukhino Bhavantu'),
    meaning: ['May all beings be happy.', 'Que todos los seres sean felices.'],
  },
  {
    phrase: same('Om Gam Ganapataye Namaha'),
    meaning: [
      'I greet the remover of obstacles.',
      'Saludo a quien aparta los obstáculos.',
    ],
  },
  {
    phrase: same('Om Suryaya Namaha'),
    meaning: ['I greet the sun.', 'Saludo al sol.'],
  },
  {
    phrase: same('Om Chandraya Namaha'),
    meaning: ['I greet the moon.', 'Saludo a la luna.'],
  },
  {
    phrase: same('Asato Ma Sadgamaya'),
    meaning: [
      'Lead me from the unreal to the real.',
      'Llévame de lo irreal a lo real.',
    ],
  },
  { phrase: same('Aham Prema'), meaning: ['I am love.', 'Soy amor.'] },
  {
    phrase: ['I Am Here', 'Estoy aquí'],
    meaning: [
      'There is nowhere else to be just now.',
      'Ahora mismo no hay otro lugar donde estar.',
    ],
  },
  {
    phrase: ['One Thing at a Time', 'Una cosa cada vez'],
    meaning: [
      'The next thing can wait for its turn.',
      'Lo siguiente puede esperar su turno.',
    ],
  },
  {
    phrase: ['I Begin Again', 'Vuelvo a empezar'],
    meaning: [
      'Every breath is a first one.',
      'Cada respiración es la primera.',
    ],
  },
  {
    phrase: ['This Is Enough', 'Con esto basta'],
    meaning: [
      'Nothing needs adding to this moment.',
      'A este momento no le falta nada.',
    ],
  },
  {
    phrase: ['Let It Be', 'Déjalo estar'],
    meaning: [
      'Not everything asks to be fixed.',
      'No todo pide ser arreglado.',
    ],
  },
  {
    phrase: ['I Have Time', 'Tengo tiempo'],
    meaning: [
      'Hurry is a habit, and habits change.',
      'La prisa es un hábito, y los hábitos cambian.',
    ],
  },
  {
    phrase: ['The Ground Holds Me', 'La tierra me sostiene'],
    meaning: ['You can set your weight down.', 'Puedes soltar tu peso.'],
  },
  {
    phrase: ['I Choose Kindness', 'Elijo la amabilidad'],
    meaning: [
      'Begin with the way you speak to yourself.',
      'Empieza por cómo te hablas.',
    ],
  },
  {
    phrase: ['This Too Will Pass', 'Esto también pasará'],
    meaning: [
      'Weather moves, and the sky stays.',
      'Las nubes pasan y el cielo queda.',
    ],
  },
  {
    phrase: ['Thank You for This Day', 'Gracias por este día'],
    meaning: [
      'Name one thing that you were given.',
      'Nombra algo que hayas recibido.',
    ],
  },
  {
    phrase: ['I Trust My Pace', 'Confío en mi ritmo'],
    meaning: ['Slow steps also arrive.', 'Los pasos lentos también llegan.'],
  },
  {
    phrase: ['I Listen First', 'Primero escucho'],
    meaning: [
      'Leave a breath before you answer.',
      'Deja una respiración antes de responder.',
    ],
  },
  {
    phrase: ['I Am Allowed to Rest', 'Me permito descansar'],
    meaning: [
      'Rest does not have to be earned.',
      'El descanso no hay que ganárselo.',
    ],
  },
  {
    phrase: ['Like Water', 'Como el agua'],
    meaning: [
      'Go around what you cannot move.',
      'Rodea lo que no puedas mover.',
    ],
  },
  {
    phrase: ['I Make Room', 'Hago espacio'],
    meaning: [
      'Whatever comes can sit beside you.',
      'Lo que llegue puede sentarse a tu lado.',
    ],
  },
  {
    phrase: ['My Breath Is Home', 'Mi respiración es mi casa'],
    meaning: [
      'You can return from anywhere.',
      'Puedes volver desde cualquier lugar.',
    ],
  },
  {
    phrase: ['Courage, Quietly', 'Valor en voz baja'],
    meaning: ['One small step counts.', 'Un paso pequeño cuenta.'],
  },
  {
    phrase: ['I Let the Day Go', 'Suelto el día'],
    meaning: ['What is done is enough for today.', 'Lo hecho basta por hoy.'],
  },
  {
    phrase: ['Open Hands', 'Manos abiertas'],
    meaning: [
      'Hold lightly what you love.',
      'Sostén con ligereza lo que amas.',
    ],
  },
  {
    phrase: ['Roots and Wings', 'Raíces y alas'],
    meaning: [
      'Be steady enough to be free.',
      'Busca la firmeza que te deja volar.',
    ],
  },
  {
    phrase: ['I Belong Here', 'Este es mi lugar'],
    meaning: ['You have nothing to prove.', 'No tienes nada que demostrar.'],
  },
  {
    phrase: ['Light Returns', 'La luz vuelve'],
    meaning: [
      'Morning has never failed to come.',
      'La mañana nunca ha dejado de llegar.',
    ],
  },
];
