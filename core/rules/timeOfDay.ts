import type { TimeOfDay } from '../model/discovery';

/** Maps a local `hour`, from 0 to 23, to its time of day. */
export const getTimeOfDay = (hour: number): TimeOfDay => {
  if (hour < 5 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};
