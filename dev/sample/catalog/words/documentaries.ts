import type { Poster } from '../../art/scene';
import { SHOWCASE } from '../../showcase';
import type { Words } from '../../words';

interface Documentary {
  id: string;
  title: Words;
  description: Words;
  poster: Poster;
  /** Episode titles, by the teacher whom each visits. */
  episodes: Record<string, Words>;
}

export const DOCUMENTARIES: Documentary[] = [
  {
    id: SHOWCASE.docuseries.id,
    title: [SHOWCASE.docuseries.title, SHOWCASE.docuseries.titleEs],
    description: [
      'Four teachers who live beside water show the practice that they do when nobody is watching.',
      'Cuatro docentes que viven junto al agua muestran lo que practican cuando nadie mira.',
    ],
    poster: { subject: 'temple', landscape: 'lake', palette: 'lagoon' },
    episodes: {
      'lucia-ferran': [
        'The Dancer and the Lagoon',
        'La bailarina y la albufera',
      ],
      'anjali-raman': ['Backwaters', 'Los canales de Kerala'],
      'saskia-verlinde': ['A Floor That Floats', 'Un suelo que flota'],
      'ingrid-solvang': ['Winter on the Fjord', 'Invierno en el fiordo'],
    },
  },
  {
    id: 'second-lives',
    title: ['Second Lives', 'Segundas vidas'],
    description: [
      'They had other careers first. Five teachers on what they left, and what they brought along.',
      'Antes tuvieron otros oficios. Cinco docentes cuentan qué dejaron y qué se trajeron.',
    ],
    poster: { subject: 'lantern', landscape: 'forest', palette: 'dusk' },
    episodes: {
      'mateo-quiroga': ['The Mountain Guide', 'El guía de montaña'],
      'caleb-whitlow': ['The Bass Player', 'El contrabajista'],
      'amara-diakite': ['The Sprinter', 'La velocista'],
      'rohan-velankar': ['The Geometry Teacher', 'El profesor de geometría'],
      'mei-lin-harlow': ['The Potter', 'La ceramista'],
    },
  },
  {
    id: 'southern-light',
    title: ['Southern Light', 'Luz del sur'],
    description: [
      'A journey from Mexico to Peru, one mat at a time.',
      'Un viaje de México a Perú, de esterilla en esterilla.',
    ],
    poster: { subject: 'cairn', landscape: 'mountains', palette: 'coral' },
    episodes: {
      'paloma-ibarrola': ['A Rooftop in Oaxaca', 'Una azotea en Oaxaca'],
      'yaretzi-montalvo': [
        'Before the Surfers Wake',
        'Antes que los surfistas',
      ],
      'tomas-echeverri': ['Medellín at Five', 'Medellín a las cinco'],
      'rosario-quispe': ['Three Generations', 'Tres generaciones'],
    },
  },
];
