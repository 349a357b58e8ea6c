import { beforeAll, describe, expect, it } from 'vitest';
import { search } from '../../backend/src/search/search';
import { idsFound, indexOf, NOW } from '../support/searchIndex';

let index;
beforeAll(async () => {
  index = await indexOf([
    { title: 'Morning Flow for Strength', tags: ['vinyasa', 'phalakasana'] },
    { title: 'Morning Flow', tags: ['vinyasa', 'bakasana'], teacherId: 'noor' },
    { title: 'Deep Release', tags: ['yin', 'hips'], durationSec: 22 * 60 },
    { title: 'The Long Hold', tags: ['yin', 'hips'], teacherId: 'lucia' },
    { title: 'Yin Yoga for Tight Hips' },
    { title: '10 min morning yoga', durationSec: 14 * 60 },
    { title: 'Soft Start', tags: ['gentle', 'balasana'] },
    { title: 'Soft Heat', tags: ['gentle', 'chaturanga-dandasana'] },
    {
      title: 'Drift Off',
      type: 'meditation',
      benefits: ['sleep'],
      level: 'all',
    },
    { title: 'Still Lake', type: 'meditation', benefits: ['sleep'] },
    { title: 'Why We Sit', titleEs: 'La meditación', type: 'article' },
    { title: 'Warrior I and II' },
    { title: 'Day 2: Warrior III' },
    { title: 'Life Without Headstand', tags: ['sirsasana'], type: 'article' },
  ]);
});

describe('a phrase', () => {
  it.each([
    ['20 min yin for hips', ['Deep Release']],
    ['beginner meditation for sleep', ['Drift Off']],
    ['yoga suave sin chaturanga', ['Soft Start']],
    ['gentle wrist-free class', ['Soft Start']],
    ['vinyasa without plank or crow', []],
    ['hips yin', ['Yin Yoga for Tight Hips', 'Deep Release', 'The Long Hold']],
    ['yin con lucia', ['The Long Hold']],
    ['haddad', ['Morning Flow']],
    ['meditacion', ['Why We Sit', 'Drift Off', 'Still Lake']],
    ['virabhadrasana ii', ['Warrior I and II']],
    ['zzzz', []],
    ['yin zzzz', []],
    ['%', []],
  ])('“%s” finds %j', (q, ids) => {
    expect(idsFound(index, q)).toEqual(ids);
  });

  it('ranks an exact title first, whatever else its words could mean', () => {
    for (const { card } of index.listings) {
      expect(idsFound(index, card.title.en)[0]).toBe(card.id);
    }
  });

  it('hides no class whose title says a part that was understood', () => {
    expect(idsFound(index, 'morning 10 minutes')).toEqual([
      '10 min morning yoga',
    ]);
  });

  it.each([
    [
      ' 20 min yin for hips',
      { '20 min': 'minutes 20', yin: 'style yin', hips: 'area hips' },
    ],
    [
      'meditación para principiantes en español',
      {
        meditación: 'type meditation',
        principiantes: 'level beginner',
        español: 'language es',
      },
    ],
    [
      '🧘 yoga suave sin chaturanga',
      {
        'yoga suave': 'style gentle',
        'sin chaturanga': 'without chaturanga-dandasana',
      },
    ],
    [
      'calm with Noor Haddad',
      { calm: 'benefit calm', 'Noor Haddad': 'teacher noor' },
    ],
    ['no inversions', { 'no inversions': 'without inversions' }],
    ['half an hour', { 'half an hour': 'minutes 30' }],
    ['1.5 hours', { '1.5 hours': 'minutes 90' }],
    ['forty five minutes', { 'forty five minutes': 'minutes 45' }],
    ['20-30min', { '20-30min': 'minutes 20–30' }],
    ['menos de 15 minutos', { 'menos de 15 minutos': 'minutes ≤15' }],
    ['no stress', {}],
    ['knees to chest', {}],
  ])('“%s” is understood as %j', (q, parts) => {
    const { understood } = search(index, { q }, NOW);
    expect(
      Object.fromEntries(
        understood.map(({ start, end, filter, value }) => [
          q.slice(start, end),
          `${filter} ${value}`,
        ]),
      ),
    ).toEqual(parts);
  });
});
