import random from 'lodash/random';
import { selectIsForeground, selectIsOnline } from '../connection/selectors';
import type { Effect } from '../types';
import { watch } from '../watch';
import { layersChecked, pullWanted } from './practiceSlice';
import { flushPractice } from './sync';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Syncs on each change to the store, because timers stop under a locked screen. */
export const keepPracticeSynced: Effect = (store, { device: { clock } }) => {
  let wait = FIRST_WAIT_MS;
  let retryAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const sync = async (): Promise<void> => {
    if (await store.dispatch(flushPractice())) {
      wait = FIRST_WAIT_MS;
      retryAt = 0;
    }
  };

  const syncIfDue = (): void => {
    if (clock.elapsed() >= retryAt) {
      sync();
    }
  };

  const catchUp = (): void => {
    store.dispatch(pullWanted());
    sync();
  };

  const backOff = (): void => {
    // Spread out, so that phones do not all return to a recovering backend at once.
    const delay = random(wait / 2, wait);
    wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    retryAt = clock.elapsed() + delay;
    clearTimeout(timer);
    timer = setTimeout(sync, delay);
  };

  store.dispatch(layersChecked());
  sync();
  const stops = [
    watch(store, state => state.practice.queue, syncIfDue),
    watch(store, state => state.practice.behind, syncIfDue),
    watch(
      store,
      state => state.practice.failure,
      failure => failure && backOff(),
    ),
    watch(store, selectIsOnline, online => online && catchUp()),
    watch(store, selectIsForeground, shown => (shown ? catchUp() : sync())),
  ];
  return () => {
    stops.forEach(stop => stop());
    clearTimeout(timer);
  };
};
