import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While given, `onBack` takes Android's back button, which would close the app. */
export const useHardwareBack = (onBack?: () => void): void =>
  useEffect(() => {
    if (onBack && Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      }).remove;
    }
  }, [onBack]);
