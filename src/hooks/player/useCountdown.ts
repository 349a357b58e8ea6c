import { useEffect, useEffectEvent, useState } from 'react';
import { selectIsForeground } from '../../store/connection/selectors';
import { useAppSelector } from '../useStore';

/** Returns the remaining seconds. Ends immediately in the background, where Android suspends JS timers. */
export const useCountdown = (
  durationSec: number,
  onEnd: () => void,
): number => {
  const isForeground = useAppSelector(selectIsForeground);
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (remainingSec === 0 || !isForeground) {
      handleEnd();
      return;
    }
    const timeout = setTimeout(() => setRemainingSec(remainingSec - 1), 1000);
    return () => clearTimeout(timeout);
  }, [isForeground, remainingSec]);

  return remainingSec;
};
