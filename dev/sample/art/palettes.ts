export interface Palette {
  sky: readonly [top: string, horizon: string];
  land: readonly [far: string, middle: string, near: string, ground: string];
  /** The subject's main colour, which stands out from the land. */
  ink: string;
  accent: string;
  skin: string;
  night?: true;
}

export const CREAM = '#fff8ec';
export const HAIR = '#24161a';
export const GOLD = '#f2b74e';

export const PALETTES = {
  sunrise: {
    sky: ['#ffe0ae', '#f9ab7c'],
    land: ['#eb9a6e', '#dc7a52', '#c25f3f', '#8f3d2a'],
    ink: '#3d1a16',
    accent: '#1f6f68',
    skin: '#8a4b2f',
  },
  honey: {
    sky: ['#fff3c9', '#fcd581'],
    land: ['#efc06a', '#dea44a', '#c08434', '#85561f'],
    ink: '#33261a',
    accent: '#b8402e',
    skin: '#74432a',
  },
  coral: {
    sky: ['#ffc9b5', '#ffe9cf'],
    land: ['#f7a893', '#ec8377', '#cf6064', '#933c4c'],
    ink: '#3b1830',
    accent: '#28607f',
    skin: '#9c5a3a',
  },
  rose: {
    sky: ['#ffe3ec', '#fbb8cf'],
    land: ['#ee9dbb', '#de79a1', '#c45885', '#953562'],
    ink: '#43122b',
    accent: '#6a3fa0',
    skin: '#96573a',
  },
  clay: {
    sky: ['#bfe0dc', '#fbe6c8'],
    land: ['#e6b998', '#d39672', '#b57352', '#7d4a36'],
    ink: '#20343a',
    accent: '#c2452f',
    skin: '#6f3f29',
  },
  mint: {
    sky: ['#dff5ea', '#aee0cb'],
    land: ['#8bcdb2', '#63b394', '#3f9474', '#24694f'],
    ink: '#10352a',
    accent: '#e2674a',
    skin: '#b8744c',
  },
  meadow: {
    sky: ['#cdebf0', '#f6f6d0'],
    land: ['#bcd99a', '#94c078', '#6ba35c', '#41733f'],
    ink: '#1f2f3d',
    accent: '#d9573f',
    skin: '#a4633f',
  },
  lagoon: {
    sky: ['#b5e6ea', '#f0fae9'],
    land: ['#8fd3d3', '#5bb8bf', '#3597a5', '#1c6a7a'],
    ink: '#0f2f40',
    accent: '#f09a3e',
    skin: '#8d5134',
  },
  sky: {
    sky: ['#dcebff', '#b0d0f7'],
    land: ['#98bdef', '#74a3e3', '#5185cf', '#2f5ca6'],
    ink: '#12264c',
    accent: '#ee7762',
    skin: '#c07f58',
  },
  lilac: {
    sky: ['#d9cdf7', '#ffe3e0'],
    land: ['#c3abe6', '#a488d6', '#8467bd', '#5a4291'],
    ink: '#261a4a',
    accent: '#d9507c',
    skin: '#a96643',
  },
  dusk: {
    sky: ['#4b3a86', '#ee9a8c'],
    land: ['#96609a', '#6f4685', '#4e326c', '#2f1f4b'],
    ink: '#f6dcec',
    accent: '#f0a04b',
    skin: '#d59a72',
    night: true,
  },
  midnight: {
    sky: ['#2b2a6e', '#5f5bb0'],
    land: ['#47449a', '#373481', '#292766', '#191745'],
    ink: '#d3cfff',
    accent: '#8f86ee',
    skin: '#dba683',
    night: true,
  },
  deepSea: {
    sky: ['#0f2f4d', '#35798c'],
    land: ['#27657c', '#1c5068', '#143d54', '#0b2638'],
    ink: '#cdeeed',
    accent: '#ee9273',
    skin: '#cf9168',
    night: true,
  },
} as const satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
