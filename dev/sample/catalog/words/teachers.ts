import type { Likeness } from '../../art/portrait';
import type { Words } from '../../words';

interface SampleTeacher {
  id: string;
  name: string;
  likeness: Likeness;
  styles: string[];
  bio: Words;
}

/** Invented people. */
export const TEACHERS: SampleTeacher[] = [
  {
    id: 'lucia-ferran',
    name: 'Lucía Ferrán',
    likeness: ['olive', 'chestnut', 'bun', 'sunrise'],
    styles: ['vinyasa', 'slow-flow', 'stillwater'],
    bio: [
      'Lucía danced for twelve years in Valencia before she found yoga. She created Stillwater, and teaches transitions as carefully as poses.',
      'Lucía bailó doce años en Valencia antes de llegar al yoga. Creó Aguaquieta y enseña las transiciones con tanto cuidado como las posturas.',
    ],
  },
  {
    id: 'anjali-raman',
    name: 'Anjali Raman',
    likeness: ['tan', 'black', 'long', 'rose'],
    styles: ['hatha', 'ayurveda', 'sivananda'],
    bio: [
      'Anjali grew up in her grandmother’s kitchen garden in Kochi. She teaches classical hatha and the everyday side of Ayurveda.',
      'Anjali creció en el huerto de su abuela, en Kochi. Enseña hatha clásico y el lado cotidiano del ayurveda.',
    ],
  },
  {
    id: 'mateo-quiroga',
    name: 'Mateo Quiroga',
    likeness: ['tan', 'black', 'beard', 'lagoon'],
    styles: ['power', 'ember-flow', 'vinyasa'],
    bio: [
      'A former mountain guide from Mendoza, Mateo created Ember Flow. His classes are demanding and good-humored.',
      'Antiguo guía de montaña en Mendoza, Mateo creó el flow de brasas. Sus clases son exigentes y están llenas de humor.',
    ],
  },
  {
    id: 'nia-okonjo',
    name: 'Nia Okonjo',
    likeness: ['deep', 'black', 'curls', 'honey'],
    styles: ['yoga-nidra', 'restorative', 'body-scan'],
    bio: [
      'Nia worked night shifts for a decade and learned the worth of rest. She guides nidra from her studio in Bristol.',
      'Nia trabajó diez años de noche y aprendió lo que vale el descanso. Guía nidra desde su estudio de Bristol.',
    ],
  },
  {
    id: 'ingrid-solvang',
    name: 'Ingrid Solvang',
    likeness: ['fair', 'silver', 'bob', 'sky'],
    styles: ['iyengar', 'gentle'],
    bio: [
      'Ingrid has taught in Bergen for thirty-five years. She believes that there is a prop for every body, and usually has it at hand.',
      'Ingrid lleva treinta y cinco años enseñando en Bergen. Cree que hay un soporte para cada cuerpo, y suele tenerlo a mano.',
    ],
  },
  {
    id: 'kenji-morihara',
    name: 'Kenji Morihara',
    likeness: ['olive', 'silver', 'short', 'mint'],
    styles: ['zen', 'mindfulness', 'spiritual-guidance'],
    bio: [
      'Kenji is a carpenter who has sat every morning since he was twenty. He teaches with few words and long pauses.',
      'Kenji es carpintero y medita cada mañana desde los veinte años. Enseña con pocas palabras y pausas largas.',
    ],
  },
  {
    id: 'paloma-ibarrola',
    name: 'Paloma Ibarrola',
    likeness: ['olive', 'black', 'bob', 'lilac'],
    styles: ['yin', 'moonwater'],
    bio: [
      'Paloma began teaching on a rooftop in Oaxaca after sunset. Those evenings became Moonwater.',
      'Paloma empezó a enseñar en una azotea de Oaxaca al caer el sol. De aquellas noches nació Agualuna.',
    ],
  },
  {
    id: 'devika-sandhar',
    name: 'Devika Sandhar',
    likeness: ['tan', 'chestnut', 'bun', 'honey'],
    styles: ['kundalini', 'japa'],
    bio: [
      'Devika learned to chant before she learned to read. Her kundalini classes are rhythmic, warm and early.',
      'Devika aprendió a cantar mantras antes que a leer. Sus clases de kundalini son rítmicas, cálidas y madrugadoras.',
    ],
  },
  {
    id: 'caleb-whitlow',
    name: 'Caleb Whitlow',
    likeness: ['brown', 'black', 'short', 'coral'],
    styles: ['jivamukti', 'vinyasa'],
    bio: [
      'Caleb played double bass in New York clubs. He builds a class like a piece of music, around one theme.',
      'Caleb tocaba el contrabajo en clubes de Nueva York. Construye cada clase como una pieza musical, en torno a un tema.',
    ],
  },
  {
    id: 'maeve-tolland',
    name: 'Maeve Tolland',
    likeness: ['fair', 'copper', 'long', 'meadow'],
    styles: ['somatic', 'gentle', 'slow-flow'],
    bio: [
      'Maeve teaches in a village hall near Galway. She is at her best with people who say that they cannot do yoga.',
      'Maeve enseña en un pueblo cerca de Galway. Disfruta sobre todo con quienes dicen que el yoga no es para ellos.',
    ],
  },
  {
    id: 'rohan-velankar',
    name: 'Rohan Velankar',
    likeness: ['tan', 'silver', 'beard', 'clay'],
    styles: ['iyengar', 'hatha', 'spiritual-guidance'],
    bio: [
      'Rohan taught geometry in Pune, and still loves a straight line. He reads the old texts with a practical eye.',
      'Rohan enseñó geometría en Pune y aún adora las líneas rectas. Lee los textos antiguos con mirada práctica.',
    ],
  },
  {
    id: 'ximena-arrieta',
    name: 'Ximena Arrieta',
    likeness: ['brown', 'black', 'long', 'mint'],
    styles: ['sound-healing', 'visualization'],
    bio: [
      'Ximena is a percussionist from Cartagena. She has collected singing bowls for twenty years, and knows each by name.',
      'Ximena es percusionista y nació en Cartagena. Colecciona cuencos desde hace veinte años y conoce cada uno por su nombre.',
    ],
  },
  {
    id: 'tomas-echeverri',
    name: 'Tomás Echeverri',
    likeness: ['fair', 'chestnut', 'beard', 'sky'],
    styles: ['ashtanga', 'power'],
    bio: [
      'Tomás has opened his Medellín studio at five every morning for fifteen years. He counts slowly on purpose.',
      'Tomás abre su estudio de Medellín a las cinco desde hace quince años. Cuenta despacio a propósito.',
    ],
  },
  {
    id: 'mei-lin-harlow',
    name: 'Mei Lin Harlow',
    likeness: ['fair', 'black', 'bob', 'rose'],
    styles: ['yin', 'restorative', 'mindfulness'],
    bio: [
      'Mei Lin is a potter in Vancouver. Clay taught her patience, and yin gave her somewhere to use it.',
      'Mei Lin es ceramista en Vancouver. El barro le enseñó paciencia y el yin le dio dónde usarla.',
    ],
  },
  {
    id: 'amara-diakite',
    name: 'Amara Diakité',
    likeness: ['deep', 'black', 'bun', 'lagoon'],
    styles: ['vinyasa', 'ember-flow', 'jivamukti'],
    bio: [
      'Amara ran the 400 meters before she taught in Marseille. Expect clear cues and a well-earned rest.',
      'Amara corría los 400 metros antes de enseñar en Marsella. Te esperan indicaciones claras y un descanso merecido.',
    ],
  },
  {
    id: 'joaquin-belmar',
    name: 'Joaquín Belmar',
    likeness: ['olive', 'black', 'short', 'meadow'],
    styles: ['vipassana', 'mindfulness', 'body-scan'],
    bio: [
      'Joaquín spends a month each year in silence in the south of Chile. He makes meditation plain and friendly.',
      'Joaquín pasa un mes al año en silencio en el sur de Chile. Hace de la meditación algo sencillo y cercano.',
    ],
  },
  {
    id: 'farah-nassiri',
    name: 'Farah Nassiri',
    likeness: ['olive', 'chestnut', 'curls', 'coral'],
    styles: ['loving-kindness', 'yoga-nidra', 'visualization'],
    bio: [
      'Farah translates poetry in Lisbon. Her meditations choose each word with care and leave room around it.',
      'Farah traduce poesía en Lisboa. Sus meditaciones eligen cada palabra con cuidado y le dejan espacio.',
    ],
  },
  {
    id: 'rosario-quispe',
    name: 'Rosario Quispe',
    likeness: ['brown', 'silver', 'long', 'sunrise'],
    styles: ['gentle', 'hatha', 'stillwater'],
    bio: [
      'Rosario took her first class in Arequipa at fifty-two. She now teaches three generations of the same families.',
      'Rosario tomó su primera clase en Arequipa a los cincuenta y dos años. Hoy enseña a tres generaciones de las mismas familias.',
    ],
  },
  {
    id: 'elias-brandvold',
    name: 'Elias Brandvold',
    likeness: ['fair', 'blond', 'short', 'lagoon'],
    styles: ['slow-flow', 'somatic', 'yin'],
    bio: [
      'Elias left a desk job in Copenhagen, and now teaches the people who stayed. His classes fit small rooms.',
      'Elias dejó una oficina de Copenhague y ahora enseña a quienes se quedaron. Sus clases caben en cualquier habitación.',
    ],
  },
  {
    id: 'priya-nandakumar',
    name: 'Priya Nandakumar',
    likeness: ['brown', 'black', 'bun', 'lilac'],
    styles: ['ayurveda', 'japa', 'loving-kindness'],
    bio: [
      'Priya is a cook and writer from Chennai. She writes about seasons, spices and unhurried routines.',
      'Priya es cocinera y escritora, de Chennai. Escribe sobre estaciones, especias y rutinas sin prisa.',
    ],
  },
  {
    id: 'ines-carballo',
    name: 'Inés Carballo',
    likeness: ['fair', 'chestnut', 'bob', 'mint'],
    styles: ['ashtanga', 'sivananda', 'iyengar'],
    bio: [
      'Inés trains teachers in A Coruña. She explains why before how, and welcomes every question.',
      'Inés forma a docentes en A Coruña. Explica el porqué antes que el cómo y agradece todas las preguntas.',
    ],
  },
  {
    id: 'malik-thornbury',
    name: 'Malik Thornbury',
    likeness: ['deep', 'black', 'beard', 'honey'],
    styles: ['sound-healing', 'kundalini'],
    bio: [
      'Malik was a recording engineer in Chicago. He teaches listening as a practice of its own.',
      'Malik fue ingeniero de sonido en Chicago. Enseña la escucha como una práctica en sí misma.',
    ],
  },
  {
    id: 'saskia-verlinde',
    name: 'Saskia Verlinde',
    likeness: ['fair', 'blond', 'long', 'sky'],
    styles: ['restorative', 'moonwater', 'yin'],
    bio: [
      'Saskia lives on a houseboat in Utrecht. She can fold a blanket eleven ways, and will show you three.',
      'Saskia vive en una casa flotante en Utrecht. Sabe doblar una manta de once maneras y te enseñará tres.',
    ],
  },
  {
    id: 'yaretzi-montalvo',
    name: 'Yaretzi Montalvo',
    likeness: ['tan', 'black', 'curls', 'rose'],
    styles: ['vinyasa', 'hatha', 'power'],
    bio: [
      'Yaretzi teaches on the beach in Puerto Escondido. She is the newest teacher on Remanso, and the earliest riser.',
      'Yaretzi enseña en la playa de Puerto Escondido. Es la profesora más reciente de Remanso, y la más madrugadora.',
    ],
  },
];
