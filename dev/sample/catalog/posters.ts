import type { Benefit } from '@remanso/core/model/catalog';
import { memoize } from 'lodash-es';
import { LANDSCAPES, type LandscapeName } from '../art/landscapes';
import type { PaletteName } from '../art/palettes';
import { isPose, type Poster, type Subject } from '../art/scene';
import { seeded, type Random } from '../random';

const MOODS = {
  warm: ['sunrise', 'honey', 'coral', 'rose', 'clay'],
  cool: ['mint', 'meadow', 'lagoon', 'sky', 'lilac'],
  night: ['dusk', 'midnight', 'deepSea'],
} satisfies Record<string, PaletteName[]>;

type Mood = keyof typeof MOODS;

const MOOD_OF: Record<Benefit, Mood> = {
  'waking-energised': 'warm',
  strength: 'warm',
  flexibility: 'warm',
  calm: 'cool',
  focus: 'cool',
  mobility: 'cool',
  longevity: 'cool',
  sleep: 'night',
};

/** Each poster adds to the load time, so a subject has only one or two in each mood. */
const postersOf = memoize(
  (subject: Subject, mood: Mood): Poster[] => {
    const random = seeded(`${subject} ${mood}`);
    const count = isPose(subject) && mood !== 'night' ? 1 : 2;
    const landscapes = random.some(
      Object.keys(LANDSCAPES) as LandscapeName[],
      count,
    );
    return random
      .some<PaletteName>(MOODS[mood], count)
      .map((palette, index) => ({
        subject,
        palette,
        landscape: landscapes[index]!,
      }));
  },
  (...key) => key.join(),
);

export const posterFor = (
  subjects: Subject[],
  benefit: Benefit,
  random: Random,
): Poster => random.pick(postersOf(random.pick(subjects), MOOD_OF[benefit]));
