import { systemClock } from '../config/systemClock';
import type { Device } from '../types/device';
import { AirPlayButton } from './AirPlayButton';
import { storeBilling } from './billing';
import { startCrashReports } from './crashReports';
import { files } from './files';
import { Gradient } from './Gradient';
import { headphones } from './headphones';
import { HtmlView } from './HtmlView';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { social } from './social';
import { vault } from './vault';

export const createPhoneDevice = (apiUrl: string): Device => ({
  apiUrl,
  clock: systemClock,
  vault,
  social,
  billing: storeBilling,
  files,
  sharing,
  reminders,
  crashes: startCrashReports(),
  headphones,
  AirPlayButton,
  Gradient,
  HtmlView,
});
