import { beforeAll, describe, expect, it } from 'vitest';
import { nameKey, namesOf } from '../../backend/src/vocabulary/spelling';
import unseen from '../fixtures/unseenNames.json';
import { idsFound, indexOf, TERMS } from '../support/searchIndex';

const POSES = TERMS.filter(({ kind }) => kind === 'pose');
const oneItemEach = terms =>
  indexOf(terms.map(({ id }) => ({ id, tags: [id] })));

let tagged;
beforeAll(async () => {
  tagged = await oneItemEach(TERMS);
});

describe.each(
  Object.entries({
    'either language': {
      'corpse pose': 'savasana',
      'postura del cadáver': 'savasana',
      'perro mirando hacia abajo': 'adho-mukha-svanasana',
      'respiración de la abeja': 'bhramari',
      caderas: 'hips',
    },
    'diacritics, case and punctuation': {
      ŚAVĀSANA: 'savasana',
      ['Śavāsana'.normalize('NFD')]: 'savasana',
      'postura del nino': 'balasana',
      'childs pose': 'balasana',
      'legs-up-the-wall!': 'viparita-karani',
    },
    transliterations: {
      shirshasana: 'sirsasana',
      vrikshasana: 'vrksasana',
      vrukshasan: 'vrksasana',
      sheetali: 'sitali',
      'oordhwa danurasana': 'urdhva-dhanurasana',
      falakasana: 'phalakasana',
      triconasana: 'trikonasana',
      'anulom vilom': 'nadi-shodhana',
      kapalbhati: 'kapalabhati',
      भुजंगासन: 'bhujangasana',
    },
    'joined and split words': {
      suryanamaskar: 'surya-namaskar',
      'adhomukha svanasana': 'adho-mukha-svanasana',
      'eka pada raja kapotasana': 'eka-pada-rajakapotasana',
      'tada asana': 'tadasana',
      'head stand': 'sirsasana',
      updog: 'urdhva-mukha-svanasana',
    },
    numerals: {
      'warrior three': 'virabhadrasana-3',
      guerrero2: 'virabhadrasana-2',
      'virabhadrasana a': 'virabhadrasana-1',
      'sun salutation b': 'surya-namaskar-b',
    },
    'word order and word forms': {
      'dog down': 'adho-mukha-svanasana',
      'plank side': 'vasisthasana',
      'saludos al sol': 'surya-namaskar',
      'reclining bound angle': 'supta-baddha-konasana',
      'torsión acostado': 'supta-matsyendrasana',
    },
    prefixes: {
      jivam: 'jivamukti',
      'happy ba': 'ananda-balasana',
      'vira ii': 'virabhadrasana-2',
    },
    typos: {
      vinyassa: 'vinyasa',
      'pidgeon pose': 'eka-pada-rajakapotasana',
      'dwon dog': 'adho-mukha-svanasana',
      'sied plank': 'vasisthasana',
      chatarunga: 'chaturanga-dandasana',
      shivasana: 'savasana',
      bolasana: 'balasana',
      'warrioe ii': 'virabhadrasana-2',
    },
  }),
)('a name is known through %s', (_kind, names) => {
  it.each(Object.entries(names))('%s finds only %s', (name, id) => {
    expect(idsFound(tagged, name)).toEqual([id]);
  });
});

it('finds 95% of a list of names that was written without sight of the vocabulary', () => {
  const names = Object.entries(unseen.names).flatMap(([term, list]) =>
    list.map(name => ({ name, id: term.replaceAll(' ', '-') })),
  );
  const missed = names.filter(
    ({ name, id }) => idsFound(tagged, name).join() !== id,
  );
  expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(
    names.length * 0.05,
  );
});

describe('the vocabulary', () => {
  it('has 150 poses or more, and no name that two of them share', () => {
    const keys = POSES.flatMap(pose => [
      ...new Set(namesOf(pose).map(nameKey)),
    ]);
    expect(POSES.length).toBeGreaterThanOrEqual(150);
    expect(keys).toEqual([...new Set(keys)]);
  });

  const namesThatFail = isRight =>
    POSES.flatMap(pose =>
      namesOf(pose).filter(name => !isRight(name, pose.id)),
    );

  it('finds each tagged pose by every one of its names, and no other pose', async () => {
    const index = await oneItemEach(POSES);
    expect(
      namesThatFail((name, id) => idsFound(index, name).join() === id),
    ).toEqual([]);
  });

  it('puts the title that names a pose first, by every one of its names', async () => {
    const index = await indexOf(
      POSES.toReversed().map(({ id, name }) => ({
        id,
        title: `Exploring ${name.en}`,
      })),
    );
    expect(
      namesThatFail((name, id) => idsFound(index, name)[0] === id),
    ).toEqual([]);
  });
});

it.each([
  ['warrior 2', 'Day 2: Warrior III'],
  ['warrior ii', 'Warrior III'],
  ['balasana', 'Halasana'],
  ['down dog', 'Wind Down With Up Dog'],
  ['up dog', 'Wake Up in Down Dog'],
  ['child’s pose', 'Ananda Balasana'],
  ['sukhasana', 'Easy Morning Flow'],
])('%s does not find the title “%s”', async (name, title) => {
  expect(idsFound(await indexOf([{ title }]), name)).toEqual([]);
});
