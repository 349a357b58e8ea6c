import type { TokenVault } from '../../../src/types/device';

const KEY = 'tokens';

export const localVault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async tokens => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
