import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

/** The value, once it has stood still for a moment. */
export const useDebounced = <T>(value: T, waitMs = 300): T => {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
};
