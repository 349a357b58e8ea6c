import type { Benefit } from '@remanso/core/model/catalog';
import type { Subject } from '../../art/scene';
import type { Words } from '../../words';
import type { Draft } from '../item';

export interface ArticleSubject extends Pick<Draft, 'poses' | 'topics'> {
  name: Words;
  style: string;
  benefit: Benefit;
  pictures: Subject[];
  about: Words;
  tryThis: Words;
}

/** What is written about besides poses, styles and techniques. */
export const THEMES: ArticleSubject[] = [
  {
    name: ['Non-Violence', 'La no violencia'],
    style: 'spiritual-guidance',
    topics: ['ahimsa', 'yamas'],
    benefit: 'calm',
    pictures: ['lotus'],
    about: [
      'Ahimsa comes first among yoga’s restraints. It asks for care in what we do and say, and that includes the way we treat ourselves on the mat.',
      'Ahimsa es el primero de los principios éticos del yoga. Pide cuidado en lo que hacemos y decimos, también en cómo nos tratamos en la esterilla.',
    ],
    tryThis: [
      'Catch one harsh thought today and say it again kindly.',
      'Detecta hoy un pensamiento duro y repítelo con amabilidad.',
    ],
  },
  {
    name: ['Contentment', 'El contento'],
    style: 'spiritual-guidance',
    topics: ['santosha', 'niyamas'],
    benefit: 'calm',
    pictures: ['cairn'],
    about: [
      'Santosha is the practice of finding this moment sufficient. It does not forbid ambition; it only declines to put off being glad.',
      'Santosha es la práctica de encontrar suficiente este momento. No prohíbe la ambición: solo se niega a aplazar la alegría.',
    ],
    tryThis: [
      'Name three things that need no improving.',
      'Nombra tres cosas que no necesitan mejorar.',
    ],
  },
  {
    name: ['Self-Study', 'El estudio de uno mismo'],
    style: 'spiritual-guidance',
    topics: ['svadhyaya', 'niyamas'],
    benefit: 'focus',
    pictures: ['book'],
    about: [
      'Svadhyaya once meant reciting sacred texts. Today it also means watching your own habits with the curiosity that you would give a good book.',
      'Svadhyaya significaba recitar los textos sagrados. Hoy es también observar tus hábitos con la curiosidad que darías a un buen libro.',
    ],
    tryThis: [
      'Note what you do first when something gets hard.',
      'Anota qué haces primero cuando algo se complica.',
    ],
  },
  {
    name: ['The Yoga Sutras', 'Los Yoga Sutras'],
    style: 'spiritual-guidance',
    topics: ['yoga-sutras', 'philosophy'],
    benefit: 'focus',
    pictures: ['books'],
    about: [
      'Patanjali’s text is fewer than two hundred short lines. They were made to be learned by heart and unfolded slowly with a teacher.',
      'El texto de Patanjali tiene menos de doscientas frases breves. Se escribieron para aprenderlas de memoria y desplegarlas despacio con un maestro.',
    ],
    tryThis: [
      'Read one line aloud and carry it until evening.',
      'Lee una frase en voz alta y llévala contigo hasta la noche.',
    ],
  },
  {
    name: ['The Bhagavad Gita', 'La Bhagavad Gita'],
    style: 'spiritual-guidance',
    topics: ['bhagavad-gita', 'karma'],
    benefit: 'strength',
    pictures: ['temple'],
    about: [
      'The Gita is a conversation held at the worst possible moment. Its counsel is to act wholeheartedly and loosen your grip on the result.',
      'La Gita es una conversación en el peor momento posible. Su consejo es actuar de todo corazón y soltar el resultado.',
    ],
    tryThis: [
      'Do one task well without telling anyone.',
      'Haz bien una tarea sin contárselo a nadie.',
    ],
  },
  {
    name: ['Setting an Intention', 'La intención'],
    style: 'spiritual-guidance',
    topics: ['sankalpa'],
    benefit: 'waking-energised',
    pictures: ['lantern'],
    about: [
      'A sankalpa is a short resolve, spoken in the present tense. Unlike a goal it has no deadline: it is a direction to face.',
      'Un sankalpa es un propósito breve, dicho en presente. A diferencia de una meta, no tiene plazo: es una dirección hacia la que mirar.',
    ],
    tryThis: [
      'Put yours into seven words or fewer.',
      'Di el tuyo en siete palabras o menos.',
    ],
  },
  {
    name: ['The Chakras', 'Los chakras'],
    style: 'spiritual-guidance',
    topics: ['chakras'],
    benefit: 'focus',
    pictures: ['mandala'],
    about: [
      'Tantric texts describe wheels along the spine. They are a map for attention rather than anatomy, and each gives meditation a theme.',
      'Los textos tántricos describen ruedas a lo largo de la columna. Son un mapa para la atención, no anatomía, y cada una da un tema a la meditación.',
    ],
    tryThis: [
      'Take five breaths with a hand on your breastbone.',
      'Respira cinco veces con una mano en el esternón.',
    ],
  },
  {
    name: ['Gratitude', 'La gratitud'],
    style: 'spiritual-guidance',
    topics: ['gratitude'],
    benefit: 'sleep',
    pictures: ['candles'],
    about: [
      'Gratitude is mostly a matter of noticing. The more particular the thing, the more it moves us: this cup, that message, the light on the stairs.',
      'La gratitud consiste sobre todo en fijarse. Cuanto más concreta es la cosa, más nos conmueve: esta taza, aquel mensaje, la luz en la escalera.',
    ],
    tryThis: [
      'Thank one person for one exact thing.',
      'Agradece a una persona algo muy concreto.',
    ],
  },
  {
    name: ['Mala Beads', 'El japamala'],
    style: 'japa',
    topics: ['mantra'],
    benefit: 'calm',
    pictures: ['mala'],
    about: [
      'A mala has 108 beads and one larger bead that marks the turn. The fingers keep count, so the mind is free to stay with the mantra.',
      'Un japamala tiene 108 cuentas y una mayor que marca la vuelta. Los dedos llevan la cuenta y la mente puede quedarse con el mantra.',
    ],
    tryThis: [
      'Move one bead with each breath, for a quarter of the string.',
      'Pasa una cuenta por respiración durante un cuarto de vuelta.',
    ],
  },
  {
    name: ['The Three Doshas', 'Los tres doshas'],
    style: 'ayurveda',
    topics: ['doshas'],
    benefit: 'longevity',
    pictures: ['herbs'],
    about: [
      'Ayurveda describes people and seasons through three tendencies: airy vata, fiery pitta and earthy kapha. Take them as a traditional language for noticing, not as a diagnosis.',
      'El ayurveda describe personas y estaciones con tres tendencias: vata, de aire; pitta, de fuego, y kapha, de tierra. Tómalas como un lenguaje tradicional para observar, no como un diagnóstico.',
    ],
    tryThis: [
      'Ask whether today feels windy, hot or heavy.',
      'Pregúntate si hoy se siente ventoso, caluroso o pesado.',
    ],
  },
  {
    name: ['A Daily Routine', 'La rutina diaria'],
    style: 'ayurveda',
    topics: ['daily-routine', 'morning'],
    benefit: 'waking-energised',
    pictures: ['tea'],
    about: [
      'Dinacharya is Ayurveda’s word for the shape of a day. Rising, eating and resting at regular hours leaves fewer things to decide.',
      'Dinacharya es el nombre que da el ayurveda a la forma del día. Levantarse, comer y descansar a horas regulares deja menos cosas por decidir.',
    ],
    tryThis: [
      'Drink something warm before you look at a screen.',
      'Bebe algo caliente antes de mirar una pantalla.',
    ],
  },
  {
    name: ['Self-Massage', 'El automasaje'],
    style: 'ayurveda',
    topics: ['self-massage'],
    benefit: 'sleep',
    pictures: ['herbs'],
    about: [
      'Abhyanga is a slow massage with warm oil: long strokes on the limbs, circles on the joints. Tradition counts it as ordinary daily care.',
      'Abhyanga es un masaje lento con aceite tibio: pases largos en las extremidades y círculos en las articulaciones. La tradición lo considera un cuidado cotidiano.',
    ],
    tryThis: [
      'Begin with your feet, and put socks on afterwards.',
      'Empieza por los pies y ponte calcetines después.',
    ],
  },
  {
    name: ['Mindful Eating', 'Comer con atención'],
    style: 'ayurveda',
    topics: ['nutrition'],
    benefit: 'longevity',
    pictures: ['fruit'],
    about: [
      'Ayurveda cares about how a meal is eaten as much as what is in it. Sitting down, in company and without a screen, is most of the advice.',
      'Al ayurveda le importa cómo se come tanto como qué se come. Sentarse, en compañía y sin pantallas, es casi todo el consejo.',
    ],
    tryThis: [
      'Put your fork down between the first five bites.',
      'Deja el tenedor entre los cinco primeros bocados.',
    ],
  },
  {
    name: ['Seasonal Living', 'Vivir con las estaciones'],
    style: 'ayurveda',
    topics: ['seasons'],
    benefit: 'mobility',
    pictures: ['fruit'],
    about: [
      'Ritucharya means letting habits turn with the year. Warm, slow and early suits the cold months; light and shaded suits the hot ones.',
      'Ritucharya es dejar que los hábitos giren con el año. A los meses fríos les va lo cálido y lento; a los calurosos, lo ligero y la sombra.',
    ],
    tryThis: [
      'Cook one thing that was harvested near you this week.',
      'Cocina algo cosechado cerca de ti esta semana.',
    ],
  },
  {
    name: ['The Tea Ritual', 'El ritual del té'],
    style: 'ayurveda',
    topics: ['nutrition', 'relaxation'],
    benefit: 'calm',
    pictures: ['tea'],
    about: [
      'Cumin, coriander and fennel make a classic Ayurvedic kitchen tea. The five minutes that it takes to steep are half of the pleasure.',
      'Comino, cilantro e hinojo forman una infusión clásica de la cocina ayurvédica. Los cinco minutos de reposo son la mitad del placer.',
    ],
    tryThis: [
      'Do nothing else while the water boils.',
      'No hagas nada más mientras hierve el agua.',
    ],
  },
  {
    name: ['Working with Props', 'El uso de soportes'],
    style: 'iyengar',
    topics: ['alignment'],
    benefit: 'flexibility',
    pictures: ['props'],
    about: [
      'A block brings the floor closer and a strap makes an arm longer. Props are not a stage to outgrow: they let you stay long enough to learn.',
      'Un bloque acerca el suelo y un cinturón alarga el brazo. Los soportes no son una etapa que superar: te permiten quedarte el tiempo necesario para aprender.',
    ],
    tryThis: [
      'Try a familiar pose with a block at each of its three heights.',
      'Prueba una postura conocida con el bloque en sus tres alturas.',
    ],
  },
  {
    name: ['Singing Bowls', 'Los cuencos'],
    style: 'sound-healing',
    topics: ['singing-bowls'],
    benefit: 'sleep',
    pictures: ['bowl'],
    about: [
      'A struck bowl gives several tones at once, and they beat slowly against each other. Following them into silence is a meditation that needs no instruction.',
      'Un cuenco da varios tonos a la vez, que laten despacio entre sí. Seguirlos hasta el silencio es una meditación que no necesita instrucciones.',
    ],
    tryThis: [
      'Listen for the exact moment when a sound ends.',
      'Escucha el instante exacto en que termina un sonido.',
    ],
  },
  {
    name: ['Time Without Screens', 'Tiempo sin pantallas'],
    style: 'mindfulness',
    topics: ['evening', 'relaxation'],
    benefit: 'sleep',
    pictures: ['lantern'],
    about: [
      'Yoga calls it pratyahara: drawing the senses in. A phone left in another room is its plainest modern form.',
      'El yoga lo llama pratyahara: recoger los sentidos. Dejar el teléfono en otra habitación es su forma moderna más sencilla.',
    ],
    tryThis: [
      'Choose a place where your phone spends the night.',
      'Elige un sitio donde tu teléfono pase la noche.',
    ],
  },
  {
    name: ['Mindful Walking', 'Caminar con atención'],
    style: 'mindfulness',
    topics: ['grounding'],
    benefit: 'mobility',
    pictures: ['cairn'],
    about: [
      'Walking is the practice that you already do every day. Slow it a little and each step has a beginning, a middle and an end.',
      'Caminar es la práctica que ya haces a diario. Ve un poco más despacio y cada paso tendrá principio, medio y final.',
    ],
    tryThis: [
      'Feel your soles from the door to the corner.',
      'Siente las plantas de los pies desde la puerta hasta la esquina.',
    ],
  },
];
