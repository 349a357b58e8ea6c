import { Linking } from 'react-native';
import { useToast } from './useToast';
import { useWords } from './useWords';

/** Opens a URL outside the app, and says so when the phone has nothing that can. */
export const useOpenLink = (): ((url: string) => void) => {
  const { t } = useWords();
  const toast = useToast();
  return url => {
    Linking.openURL(url).catch(() => toast.warn(t('common.linkFailed')));
  };
};
