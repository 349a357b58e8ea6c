import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { useWords } from './useWords';

interface Toast {
  confirm(message: string): void;
  warn(message: string): void;
  /** Says why a request failed. */
  fail(error: unknown): void;
}

const show = (message: string, type: 'success' | 'danger'): void => {
  showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
};

/** An open sheet covers a toast, so a sheet shows its own errors. */
export const useToast = (): Toast => {
  const { explain } = useWords();
  return useMemo(
    () => ({
      confirm: message => show(message, 'success'),
      warn: message => show(message, 'danger'),
      fail: error => show(explain(error), 'danger'),
    }),
    [explain],
  );
};
