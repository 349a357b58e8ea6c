import type { Benefit } from '@remanso/core/model/catalog';
import type { Words } from '../../words';

export interface Technique {
  /** Its id in the vocabulary. */
  id: string;
  benefits: Benefit[];
  how: Words;
}

export const BREATHS: Technique[] = [
  {
    id: 'ujjayi',
    benefits: ['focus', 'strength'],
    how: [
      'Narrow your throat a little, so that the breath sounds like the sea.',
      'Estrecha un poco la garganta para que el aire suene como el mar.',
    ],
  },
  {
    id: 'nadi-shodhana',
    benefits: ['calm', 'focus'],
    how: [
      'Breathe in through one nostril and out through the other, then change.',
      'Inhala por una fosa nasal, exhala por la otra y cambia.',
    ],
  },
  {
    id: 'kapalabhati',
    benefits: ['waking-energised', 'focus'],
    how: [
      'Breathe out in short, light bursts and let the air return by itself.',
      'Exhala en golpes cortos y ligeros, y deja que el aire vuelva solo.',
    ],
  },
  {
    id: 'bhramari',
    benefits: ['calm', 'sleep'],
    how: [
      'Close your lips and hum softly all the way out.',
      'Cierra los labios y zumba con suavidad al exhalar.',
    ],
  },
  {
    id: 'sitali',
    benefits: ['calm'],
    how: [
      'Sip the air through a curled tongue and breathe out through your nose.',
      'Sorbe el aire con la lengua enrollada y exhala por la nariz.',
    ],
  },
  {
    id: 'dirga',
    benefits: ['calm', 'longevity'],
    how: [
      'Fill your belly, your ribs and your chest, then empty them in turn.',
      'Llena el abdomen, las costillas y el pecho, y vacíalos por orden.',
    ],
  },
  {
    id: 'sama-vritti',
    benefits: ['focus', 'calm'],
    how: [
      'Breathe in, pause, breathe out and pause, for four counts each.',
      'Inhala, pausa, exhala y pausa, contando cuatro cada vez.',
    ],
  },
  {
    id: 'vishama-vritti',
    benefits: ['sleep', 'calm'],
    how: [
      'Let each breath out last a little longer than the breath in.',
      'Deja que cada exhalación dure algo más que la inhalación.',
    ],
  },
  {
    id: 'viloma',
    benefits: ['focus', 'longevity'],
    how: [
      'Breathe in by three small steps, and out in one smooth stream.',
      'Inhala en tres pequeños tramos y exhala de una sola vez.',
    ],
  },
  {
    id: 'surya-bhedana',
    benefits: ['waking-energised'],
    how: [
      'Breathe in through the right nostril and out through the left.',
      'Inhala por la fosa derecha y exhala por la izquierda.',
    ],
  },
  {
    id: 'belly-breathing',
    benefits: ['sleep', 'calm'],
    how: [
      'Rest a hand on your belly and feel it rise and fall.',
      'Pon una mano en el abdomen y siente cómo sube y baja.',
    ],
  },
  {
    id: 'coherent-breathing',
    benefits: ['longevity', 'calm'],
    how: [
      'Settle into about six slow, even breaths a minute.',
      'Acomódate en unas seis respiraciones lentas por minuto.',
    ],
  },
];

export const MEDITATIONS: Technique[] = [
  {
    id: 'mindfulness',
    benefits: ['calm', 'focus', 'waking-energised'],
    how: [
      'Rest your attention on the breath, and return each time it wanders.',
      'Posa la atención en la respiración y vuelve cada vez que se vaya.',
    ],
  },
  {
    id: 'loving-kindness',
    benefits: ['calm', 'longevity'],
    how: [
      'Wish yourself well, then widen the wish to others.',
      'Deséate el bien y extiende después ese deseo a los demás.',
    ],
  },
  {
    id: 'body-scan',
    benefits: ['sleep', 'calm'],
    how: [
      'Move your attention slowly from your feet to the top of your head.',
      'Recorre el cuerpo despacio, de los pies a la coronilla.',
    ],
  },
  {
    id: 'visualization',
    benefits: ['waking-energised', 'sleep'],
    how: [
      'Picture a place where you feel at ease, one detail at a time.',
      'Imagina, detalle a detalle, un lugar donde estés a gusto.',
    ],
  },
  {
    id: 'vipassana',
    benefits: ['focus', 'longevity'],
    how: [
      'Watch each sensation arrive, change and pass.',
      'Observa cómo cada sensación llega, cambia y se va.',
    ],
  },
  {
    id: 'zen',
    benefits: ['focus', 'calm'],
    how: [
      'Sit upright and count your breaths from one to ten.',
      'Siéntate con la espalda recta y cuenta respiraciones del uno al diez.',
    ],
  },
];

export const NIDRA: Technique = {
  id: 'yoga-nidra',
  benefits: ['sleep', 'calm', 'longevity'],
  how: [
    'Lie down, keep warm and let each part of the body rest in turn.',
    'Túmbate, abrígate y deja que descanse cada parte del cuerpo.',
  ],
};

export const SOUND_BATH: Technique = {
  id: 'sound-healing',
  benefits: ['sleep', 'calm', 'focus', 'longevity'],
  how: [
    'Follow each singing bowl until its sound fades away.',
    'Sigue cada cuenco hasta que su sonido se apague.',
  ],
};

/** What a meditation dwells on. */
export const QUALITIES: Words[] = [
  ['Stillness', 'quietud'],
  ['Patience', 'paciencia'],
  ['Gratitude', 'gratitud'],
  ['Kindness', 'amabilidad'],
  ['Trust', 'confianza'],
  ['Clarity', 'claridad'],
  ['Silence', 'silencio'],
  ['Presence', 'presencia'],
  ['Balance', 'equilibrio'],
  ['Joy', 'alegría'],
  ['Acceptance', 'aceptación'],
  ['Tenderness', 'ternura'],
  ['Ease', 'sosiego'],
  ['Lightness', 'ligereza'],
  ['Warmth', 'calidez'],
  ['Simplicity', 'sencillez'],
];
