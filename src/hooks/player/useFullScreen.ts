import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../navigation/screens';

export interface FullScreen {
  isLandscape: boolean;
  isEnabled: boolean;
  /** Undefined while the device's own rotation is landscape. */
  toggle?: () => void;
}

/** Full screen follows the device's rotation. `toggle` forces landscape when rotation is locked. */
export const useFullScreen = (): FullScreen => {
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const { width, height } = useWindowDimensions();
  const [isForced, setIsForced] = useState(false);
  const isLandscape = width > height;

  const toggle = (): void => {
    navigation.setOptions({ orientation: isForced ? 'default' : 'landscape' });
    setIsForced(!isForced);
  };

  return {
    isLandscape,
    isEnabled: isLandscape || isForced,
    toggle: isLandscape && !isForced ? undefined : toggle,
  };
};
