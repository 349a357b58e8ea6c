import type { TrainingFields } from '@remanso/core/validation/teaching';
import { addWeeks, formatISO, nextFriday } from 'date-fns';
import type { Context } from '../../backend/src/context';
import { creditTraining } from '../../backend/src/teaching/credits';
import {
  saveTraining,
  withdrawTraining,
} from '../../backend/src/teaching/trainings';
import { TEACHER_EMAIL } from './logins';
import type { Words } from './words';

interface SampleTraining extends Pick<
  TrainingFields,
  | 'place'
  | 'ceuHours'
  | 'ceuCategory'
  | 'priceFull'
  | 'priceTeacher'
  | 'currency'
> {
  id: string;
  title: Words;
  description: Words;
  weeksAhead: number;
}

const TRAININGS: SampleTraining[] = [
  {
    id: 'stillwater-teacher-training',
    title: ['Stillwater Teacher Training', 'Formación en Aguaquieta'],
    description: [
      'Five days by the sea with Lucía Ferrán, on pacing, transitions and the art of slowing a room down.',
      'Cinco días junto al mar con Lucía Ferrán: ritmo, transiciones y el arte de serenar una sala.',
    ],
    place: 'Valencia',
    weeksAhead: 6,
    ceuHours: 40,
    ceuCategory: 'techniques',
    priceFull: 890,
    priceTeacher: 690,
    currency: 'EUR',
  },
  {
    id: 'anatomy-with-props',
    title: ['Anatomy with Props', 'Anatomía con soportes'],
    description: [
      'A weekend with Ingrid Solvang on seeing how bodies differ, and adapting standing poses to each.',
      'Un fin de semana con Ingrid Solvang para ver cómo difieren los cuerpos y adaptar a cada uno las posturas de pie.',
    ],
    place: 'Chicago',
    weeksAhead: 11,
    ceuHours: 18,
    ceuCategory: 'anatomy',
    priceFull: 450,
    priceTeacher: 340,
    currency: 'USD',
  },
  {
    id: 'guiding-yoga-nidra',
    title: ['Guiding Yoga Nidra', 'Cómo guiar yoga nidra'],
    description: [
      'Write, voice and time a nidra of your own, in a small group led by Nia Okonjo.',
      'Escribe y guía tu propio nidra en un grupo reducido, con Nia Okonjo.',
    ],
    place: 'Bristol',
    weeksAhead: 17,
    ceuHours: 25,
    ceuCategory: 'techniques',
    priceFull: 520,
    priceTeacher: 415,
    currency: 'GBP',
  },
  {
    id: 'reading-the-sutras',
    title: ['Reading the Sutras Together', 'Leer los Sutras en compañía'],
    description: [
      'Three days of study and discussion with Rohan Velankar.',
      'Tres días de estudio y diálogo con Rohan Velankar.',
    ],
    place: 'Oaxaca',
    weeksAhead: -30,
    ceuHours: 15,
    ceuCategory: 'humanities',
    priceFull: 380,
    priceTeacher: 290,
    currency: 'USD',
  },
  {
    id: 'ethics-for-teachers',
    title: ['Ethics for Teachers', 'Ética para docentes'],
    description: [
      'A day on consent, scope and fair pricing with Inés Carballo.',
      'Una jornada sobre consentimiento, límites y precios justos con Inés Carballo.',
    ],
    place: 'A Coruña',
    weeksAhead: -82,
    ceuHours: 6,
    ceuCategory: 'professional',
    priceFull: 140,
    priceTeacher: 105,
    currency: 'EUR',
  },
];

/** Offers the coming trainings. The sample teacher attended the past ones. */
export const loadTrainings = async ({ db, now }: Context): Promise<void> => {
  for (const { id, title, description, weeksAhead, ...fields } of TRAININGS) {
    const startsOn = formatISO(nextFriday(addWeeks(now(), weeksAhead)), {
      representation: 'date',
    });
    await saveTraining(db, id, {
      ...fields,
      titleEn: title[0],
      titleEs: title[1],
      descriptionEn: description[0],
      descriptionEs: description[1],
      startsOn,
      checkoutUrl: `https://example.com/trainings/${id}`,
      buyHiddenOn: [],
    });
    if (weeksAhead < 0) {
      await creditTraining(
        db,
        id,
        { email: TEACHER_EMAIL, earnedOn: startsOn },
        now(),
      );
      await withdrawTraining(db, id);
    }
  }
};
