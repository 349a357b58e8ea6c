import type { Clock } from '../types/device';

declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
