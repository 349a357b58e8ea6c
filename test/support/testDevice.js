import { systemClock } from '../../src/config/systemClock';
import { createFakeBilling } from './fakeBilling';

export const memoryVault = (tokens = null) => ({
  read: async () => tokens,
  write: async next => {
    tokens = next;
  },
  clear: async () => {
    tokens = null;
  },
});

const dismissedPrompt = { worksWith: () => true, show: async () => null };

export const createTestDevice = parts => ({
  clock: systemClock,
  vault: memoryVault({ accessToken: 'access', refreshToken: 'refresh' }),
  social: { apple: dismissedPrompt, google: dismissedPrompt },
  billing: createFakeBilling(),
  files: { save: async () => ({ status: 200 }) },
  sharing: { shareImage: async () => {}, saveImage: async () => true },
  reminders: {
    hasPermission: async () => false,
    requestPermission: async () => false,
    replaceReminders: async () => {},
    openSystemSettings: async () => {},
  },
  crashes: { identify: () => {}, record: () => {} },
  headphones: { onUnplugged: () => () => {} },
  AirPlayButton: () => null,
  Gradient: ({ children }) => children,
  HtmlView: () => null,
  ...parts,
});
