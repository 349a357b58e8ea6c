import { codegenNativeComponent, type ViewProps } from 'react-native';

// Codegen requires the props to be declared as an interface.
export interface NativeProps extends ViewProps {}

export default codegenNativeComponent<NativeProps>('AirPlayPicker', {
  excludedPlatforms: ['android'],
});
