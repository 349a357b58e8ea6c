import { useEffect, useState } from 'react';

/** Reads again every second, and keeps the last answer while the backend is down. */
export const usePolled = <T>(read: () => Promise<T>): T | undefined => {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    const poll = (): Promise<void> => read().then(setValue, () => {});
    poll();
    const timer = setInterval(poll, 1000);
    return () => clearInterval(timer);
  }, [read]);
  return value;
};
