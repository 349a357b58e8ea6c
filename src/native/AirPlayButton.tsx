import type { FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import AirPlayPicker from './specs/AirPlayPickerNativeComponent';

export const AirPlayButton: FC = () =>
  Platform.OS === 'ios' ? <AirPlayPicker style={styles.button} /> : null;

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
