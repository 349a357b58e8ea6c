import { systemClock } from '../../../src/config/systemClock';
import type { Device } from '../../../src/types/device';
import { browserFiles } from './browserFiles';
import { CssGradient } from './CssGradient';
import { localVault } from './localVault';

export const browserDevice: Device = {
  apiUrl: `${window.location.origin}/api`,
  clock: systemClock,
  vault: localVault,
  files: browserFiles,
  crashes: {
    identify: () => {},
    record: error => console.warn('Crash report:', error),
  },
  headphones: { onUnplugged: () => () => {} },
  Gradient: CssGradient,
};
