import { kebabCase } from 'lodash-es';
import { seeded, type Random } from '../random';
import { capitalised } from '../words';
import { ARTICLE_COUNT, draftArticle } from './articles';
import { docuseries } from './docuseries';
import type { Draft, SampleItem } from './item';
import {
  draftMantra,
  draftMeditation,
  draftNidra,
  draftPranayama,
  draftSoundBath,
} from './listening';
import { draftPractice } from './practices';
import { CHALLENGE, COURSE, seriesDrafter } from './series';
import { showcaseChallenge, showcaseItems } from './showcaseItems';
import { MANTRAS } from './words/mantras';

type Drafter = (random: Random, index: number) => Draft;

const REDRAFTS = 16;
const POSTER_GAP = 20;
const OLDEST_DAYS = 3 * 365;

const spanishOf = (
  { type, lessons, recording }: Draft,
  random: Random,
): SampleItem['spanish'] => {
  if (lessons || type === 'mantra' || random.chance(0.9)) {
    return 'full';
  }
  return recording && random.chance(0.7) ? 'captions' : 'none';
};

/** The same catalog at every call. `scale`, from 1 up, multiplies its size. */
export const generateCatalog = (scale = 1): SampleItem[] => {
  const random = seeded('remanso');
  const items = [...showcaseItems(random), ...docuseries(random)];
  const titles = new Set(items.flatMap(({ title }) => title));
  const ids = new Set(items.map(({ id }) => id));

  /** Drafts again for an unused title and, at first, for a poster that its neighbours lack. */
  const distinct = (draft: () => Draft, tries = REDRAFTS): Draft => {
    const { title, ...rest } = draft();
    const one = { ...rest, title: capitalised(title) };
    const repeats =
      one.title.some(words => titles.has(words)) ||
      (tries > REDRAFTS - 4 &&
        items.slice(-POSTER_GAP).some(({ poster }) => poster === one.poster));
    return repeats && tries > 0 ? distinct(draft, tries - 1) : one;
  };

  /** The first `recent` of them fall in the last fortnight. */
  const add = (drafter: Drafter, size: number, recent: number): void => {
    const count = Math.round(size * scale);
    for (let index = 0; index < count; index++) {
      const draft = distinct(() => drafter(random, index));
      const slug = kebabCase(draft.title[0]);
      const id = ids.has(slug) ? `${slug}-${items.length}` : slug;
      ids.add(id);
      draft.title.forEach(words => titles.add(words));
      items.push({
        ...draft,
        id,
        spanish: index < recent ? 'full' : spanishOf(draft, random),
        isFree: !draft.lessons && random.chance(0.1),
        ageDays:
          index < recent
            ? random.between(0.6, 13)
            : 15 +
              ((index - recent + random.between(0, 1)) / count) * OLDEST_DAYS,
      });
    }
  };

  add(draftPractice, 3050, 14);
  add(draftMeditation, 660, 3);
  add(draftNidra, 56, 1);
  add(draftPranayama, 112, 1);
  add(draftSoundBath, 48, 1);
  add(draftMantra, MANTRAS.length, 1);
  add(draftArticle, ARTICLE_COUNT, 2);
  items.push(showcaseChallenge(items));
  add(seriesDrafter(COURSE, items), 200, 1);
  add(seriesDrafter(CHALLENGE, items), 110, 0);
  return items;
};
