import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Android's ACTION_AUDIO_BECOMING_NOISY: sound is about to move to the speaker. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('AudioRoute');
