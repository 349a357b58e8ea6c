import { useEffect, useReducer } from 'react';
import { useDevice } from '../useDevice';

/** Counts down to a moment of the clock's elapsed time, and stops at 0. */
export const useSecondsUntil = (moment: number): number => {
  const { clock } = useDevice();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((moment - clock.elapsed()) / 1000));
  const counting = seconds > 0;

  useEffect(() => {
    if (counting) {
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }
  }, [counting]);

  return seconds;
};
