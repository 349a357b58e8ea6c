type Disc = { cx: number; cy: number; r: number };

/** A picture on a 360 × 440 sheet, whose figure rests at y = 372. */
export interface Scene {
  sky: [top: string, horizon: string];
  hills: [far: string, middle: string, near: string];
  water: string;
  sun: Disc & { fill: string };
  /** Clouds, birds or stars. */
  marks: { d: string; strokeWidth: number; stroke: string; opacity: number }[];
  figure: {
    color: string;
    head: Disc;
    trunk: string;
    arms: string;
    legs: string;
  };
}

const clouds = (d: string): Scene['marks'][number] => ({
  d,
  strokeWidth: 13,
  stroke: '#FFFFFF',
  opacity: 0.45,
});

const birds = (stroke: string): Scene['marks'][number] => ({
  d: 'M232 78q7-8 13 1q6-9 13-1M266 60q5-6 10 1q5-7 10-1M272 94q4-5 8 1q4-6 8-1',
  strokeWidth: 1.8,
  stroke,
  opacity: 0.55,
});

export const SCENES = {
  energy: {
    sky: ['#FFE3B5', '#F7A072'],
    hills: ['#F0976B', '#DF7852', '#C25C3E'],
    water: '#F6B184',
    sun: { cx: 276, cy: 186, r: 36, fill: '#FFF6E6' },
    marks: [clouds('M36 96h62M62 107h66M28 160h36'), birds('#8C3B2A')],
    figure: {
      color: '#3D1A14',
      head: { cx: 176, cy: 205, r: 14 },
      trunk: 'M175 236v56',
      arms: 'M100 234l75 3 75-3',
      legs: 'M106 365h8l61-69 54 11 2 58h10',
    },
  },
  calm: {
    sky: ['#E3F6EC', '#9ED8C1'],
    hills: ['#83C8AE', '#58AB8D', '#35886B'],
    water: '#A9DECB',
    sun: { cx: 180, cy: 226, r: 62, fill: '#F7FFF9' },
    marks: [clouds('M40 78h54M64 89h58M286 138h44'), birds('#28795D')],
    figure: {
      color: '#123A2D',
      head: { cx: 180, cy: 255, r: 15 },
      trunk: 'M180 288v58',
      arms: 'M124 344l27-20 13-38h32l13 38 27 20',
      legs: 'M196 365l-66-8 50-9 50 9-66 8',
    },
  },
  strength: {
    sky: ['#FFE6EE', '#F7A3BF'],
    hills: ['#F094B4', '#DE6F98', '#BE4D79'],
    water: '#F8BBD0',
    sun: { cx: 88, cy: 196, r: 36, fill: '#FFF7FA' },
    marks: [clouds('M40 70h48M232 150h60M258 161h66'), birds('#8E2A55')],
    figure: {
      color: '#46102A',
      head: { cx: 132, cy: 238, r: 13.5 },
      trunk: 'M154 258q12 22 36 26',
      arms: 'M86 248l68 10 38-17 38-23',
      legs: 'M178 365h10l2-80 50-17-8-52',
    },
  },
  sleep: {
    sky: ['#1B1A4B', '#54509F'],
    hills: ['#413E88', '#322F72', '#26235A'],
    water: '#1B1946',
    sun: { cx: 256, cy: 200, r: 38, fill: '#EFEDFF' },
    marks: [
      {
        d: 'M44 64h.1M132 40h.1M214 78h.1M316 52h.1M92 150h.1M40 226h.1M150 214h.1',
        strokeWidth: 4,
        stroke: '#FFFFFF',
        opacity: 0.9,
      },
      {
        d: 'M84 98h.1M168 122h.1M264 30h.1M286 104h.1M24 140h.1M338 142h.1M102 244h.1M186 22h.1M132 178h.1',
        strokeWidth: 2.4,
        stroke: '#FFFFFF',
        opacity: 0.6,
      },
    ],
    figure: {
      color: '#D5D2FF',
      head: { cx: 94, cy: 357, r: 14 },
      trunk: 'M125 359h54',
      arms: 'M124 362l70 4',
      legs: 'M180 360l88 5 6-11',
    },
  },
} satisfies Record<string, Scene>;
