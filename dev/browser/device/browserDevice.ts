import { systemClock } from '../../../src/config/systemClock';
import type { Device } from '../../../src/types/device';
import { createLocalBilling } from '../../device/localBilling';
import { createLocalSocial } from '../../device/localSocial';
import { browserFiles } from './browserFiles';
import { browserReminders } from './browserReminders';
import { browserSharing } from './browserSharing';
import { CssGradient } from './CssGradient';
import { FrameHtmlView } from './FrameHtmlView';
import { localVault } from './localVault';
import { onStoreChange } from './storeChanges';

const apiUrl = `${window.location.origin}/api`;

export const browserDevice: Device = {
  apiUrl,
  clock: systemClock,
  vault: localVault,
  social: createLocalSocial(apiUrl),
  billing: createLocalBilling(apiUrl, onStoreChange),
  files: browserFiles,
  reminders: browserReminders,
  sharing: browserSharing,
  crashes: {
    identify: () => {},
    record: error => console.warn('Crash report:', error),
  },
  headphones: { onUnplugged: () => () => {} },
  AirPlayButton: () => null,
  Gradient: CssGradient,
  HtmlView: FrameHtmlView,
};
