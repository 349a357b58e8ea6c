import type { Benefit } from '@remanso/core/model/catalog';
import { isOnDisk, writeThroughDraft } from './volume';
import { writeImageSizes } from './images';

type Mood = Benefit | 'plain';
type Item = { benefits: Benefit[] };

const PREFIX = 'default-';

const COLOURS: Record<Mood, [deep: string, glow: string]> = {
  plain: ['#28795D', '#DDF1DC'],
  'waking-energised': ['#AC6600', '#FFE7B3'],
  calm: ['#0B5F9F', '#CFE9F7'],
  strength: ['#A3204F', '#FFD9C9'],
  focus: ['#6E2A85', '#F3D6EE'],
  sleep: ['#2B2363', '#B4A6E4'],
  flexibility: ['#3A763D', '#EAF4C9'],
  mobility: ['#00705F', '#CDF1E4'],
  longevity: ['#795548', '#F5E1C8'],
};

/** A low sun between hills, over still water. */
const drawing = ([deep, glow]: [string, string]): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
    <linearGradient id="light" x2="0" y2="1">
      <stop stop-color="${deep}"/>
      <stop offset=".6" stop-color="${glow}"/>
      <stop offset="1" stop-color="${deep}"/>
    </linearGradient>
    <rect width="1200" height="675" fill="url(#light)"/>
    <circle cx="600" cy="270" r="84" fill="#fff" opacity=".9"/>
    <g fill="${deep}">
      <path d="M0 250Q170 190 330 310Q450 395 640 405H0ZM1200 220Q1030 210 890 320Q780 400 560 405H1200Z" opacity=".4"/>
      <path d="M0 330Q130 280 260 350Q350 398 500 405H0ZM1200 310Q1080 290 960 360Q880 402 730 405H1200Z" opacity=".7"/>
      <rect y="405" width="1200" height="270" opacity=".3"/>
    </g>
    <g fill="none" stroke="#fff" stroke-width="4">
      <ellipse cx="600" cy="510" rx="80" ry="13" opacity=".8"/>
      <ellipse cx="600" cy="515" rx="190" ry="35" opacity=".5"/>
      <ellipse cx="600" cy="523" rx="330" ry="66" opacity=".25"/>
    </g>
  </svg>`;

const moodOf = ({ benefits }: Item): Mood => benefits[0] ?? 'plain';

/** The poster of an item that has none, in the colours of its first benefit. */
export const defaultPosterKey = (item: Item): string => PREFIX + moodOf(item);

export const isDefaultPoster = (key: string): boolean => key.startsWith(PREFIX);

export const drawDefaultPosters = async (
  mediaDir: string,
  items: Item[],
): Promise<void> => {
  for (const mood of new Set(items.map(moodOf))) {
    if (!isOnDisk(mediaDir, { key: PREFIX + mood, kind: 'image' })) {
      await writeThroughDraft(mediaDir, PREFIX + mood, target =>
        writeImageSizes(Buffer.from(drawing(COLOURS[mood])), target),
      );
    }
  }
};
