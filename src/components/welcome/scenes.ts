import type { ImageSourcePropType } from 'react-native';
import type { PathProps } from 'react-native-svg';
import calmFigure from '../../../assets/images/welcome-calm.png';
import energyFigure from '../../../assets/images/welcome-energy.png';
import sleepFigure from '../../../assets/images/welcome-sleep.png';
import strengthFigure from '../../../assets/images/welcome-strength.png';

/** A Welcome illustration. Coordinates refer to a 360 × 440 canvas. */
export interface Scene {
  name: 'energy' | 'calm' | 'strength' | 'sleep';
  isDark: boolean;
  sky: [top: string, horizon: string];
  hills: [far: string, middle: string, near: string];
  water: string;
  sun: { cx: number; cy: number; r: number; fill: string };
  skyPaths: PathProps[];
  figure: ImageSourcePropType;
}

const createClouds = (d: string): PathProps => ({
  d,
  strokeWidth: 13,
  stroke: '#FFFFFF',
  opacity: 0.45,
});

const createBirds = (stroke: string): PathProps => ({
  d: 'M232 78q7-8 13 1q6-9 13-1M266 60q5-6 10 1q5-7 10-1M272 94q4-5 8 1q4-6 8-1',
  strokeWidth: 1.8,
  stroke,
  opacity: 0.55,
});

export const SCENES: Scene[] = [
  {
    name: 'energy',
    isDark: false,
    sky: ['#FFE9C4', '#F7A072'],
    hills: ['#F0976B', '#DF7852', '#C25C3E'],
    water: '#F6B184',
    sun: { cx: 282, cy: 168, r: 36, fill: '#FFF6E6' },
    skyPaths: [
      createClouds('M36 96h62M62 107h66M28 160h36'),
      createBirds('#8C3B2A'),
    ],
    figure: energyFigure,
  },
  {
    name: 'calm',
    isDark: false,
    sky: ['#E3F6EC', '#9ED8C1'],
    hills: ['#83C8AE', '#58AB8D', '#35886B'],
    water: '#A9DECB',
    sun: { cx: 180, cy: 216, r: 62, fill: '#F7FFF9' },
    skyPaths: [
      createClouds('M40 78h54M64 89h58M286 138h44'),
      createBirds('#28795D'),
    ],
    figure: calmFigure,
  },
  {
    name: 'strength',
    isDark: false,
    sky: ['#FFE6EE', '#F7A3BF'],
    hills: ['#F094B4', '#DE6F98', '#BE4D79'],
    water: '#F8BBD0',
    sun: { cx: 78, cy: 176, r: 36, fill: '#FFF7FA' },
    skyPaths: [
      createClouds('M40 70h48M252 140h60M278 151h56'),
      createBirds('#8E2A55'),
    ],
    figure: strengthFigure,
  },
  {
    name: 'sleep',
    isDark: true,
    sky: ['#1B1A4B', '#54509F'],
    hills: ['#413E88', '#322F72', '#26235A'],
    water: '#1B1946',
    sun: { cx: 256, cy: 190, r: 38, fill: '#EFEDFF' },
    skyPaths: [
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
    figure: sleepFigure,
  },
];
