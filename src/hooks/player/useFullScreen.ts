import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/screens';
import { useScreenShape } from './useScreenShape';

export interface FullScreen {
  isEnabled: boolean;
  /** Undefined while the device's own rotation is landscape. */
  toggle?: () => void;
}

/** Full screen follows the device's rotation. `toggle` forces landscape when rotation is locked. */
export const useFullScreen = (): FullScreen => {
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const { isLandscape } = useScreenShape();
  const [isForced, setIsForced] = useState(false);

  const toggle = (): void => {
    navigation.setOptions({ orientation: isForced ? 'default' : 'landscape' });
    setIsForced(!isForced);
  };

  return {
    isEnabled: isLandscape || isForced,
    toggle: isLandscape && !isForced ? undefined : toggle,
  };
};
