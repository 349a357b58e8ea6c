import { systemClock } from '../../src/config/systemClock';

export const memoryVault = (tokens = null) => ({
  read: async () => tokens,
  write: async next => {
    tokens = next;
  },
  clear: async () => {
    tokens = null;
  },
});

export const createTestDevice = parts => ({
  clock: systemClock,
  vault: memoryVault({ accessToken: 'access', refreshToken: 'refresh' }),
  crashes: { identify: () => {}, record: () => {} },
  headphones: { onUnplugged: () => () => {} },
  Gradient: ({ children }) => children,
  ...parts,
});
