import pull from 'lodash/pull';
import { createContext } from 'react';

/**
 * Shows sibling sheets one at a time. iOS ignores a modal that is presented
 * while its parent is presenting another.
 */
interface SheetQueue {
  /** Calls `show` once the earlier sheets are dequeued. */
  enqueue(show: () => void): void;
  dequeue(show: () => void): void;
}

export const createSheetQueue = (): SheetQueue => {
  const callbacks: (() => void)[] = [];
  return {
    enqueue(show) {
      callbacks.push(show);
      if (callbacks[0] === show) {
        show();
      }
    },
    dequeue(show) {
      const wasShown = callbacks[0] === show;
      pull(callbacks, show);
      if (wasShown) {
        callbacks[0]?.();
      }
    },
  };
};

export const SheetQueueContext = createContext(createSheetQueue());
