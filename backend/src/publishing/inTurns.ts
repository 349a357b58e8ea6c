import { setImmediate } from 'node:timers/promises';

const TURN_MS = 10;

/** Goes through a long list, letting other requests be served meanwhile. */
export const inTurns = async <T>(
  list: T[],
  visit: (entry: T, index: number) => void,
): Promise<void> => {
  let turnStart = performance.now();
  for (const [index, entry] of list.entries()) {
    visit(entry, index);
    if (performance.now() - turnStart > TURN_MS) {
      await setImmediate();
      turnStart = performance.now();
    }
  }
};
