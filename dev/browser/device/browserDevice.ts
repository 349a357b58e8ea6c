import { systemClock } from '../../../src/config/systemClock';
import type { Device } from '../../../src/types/device';
import { CssGradient } from './CssGradient';
import { localVault } from './localVault';

export const browserDevice: Device = {
  apiUrl: `${window.location.origin}/api`,
  clock: systemClock,
  vault: localVault,
  crashes: {
    identify: () => {},
    record: error => console.warn('Crash report:', error),
  },
  Gradient: CssGradient,
};
