import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const fixturePath = name =>
  fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

/** A playable MP4 of any length: the fixture, with its clocks slowed or sped. */
export const videoOf = seconds => {
  const TICKS = 600_000_000;
  const mp4 = readFileSync(fixturePath('silent-ten-minutes.mp4'));
  for (const header of ['mvhd', 'mdhd']) {
    mp4.writeUInt32BE(Math.round(TICKS / seconds), mp4.indexOf(header) + 16);
  }
  return mp4;
};

/** A playable MP3 of any length, in silent frames of 72 ms. */
export const audioOf = seconds => {
  const frame = Buffer.from('ffe318c0'.padEnd(144, '0'), 'hex');
  return Buffer.alloc(Math.round(seconds / 0.072) * frame.length, frame);
};
