import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenVault } from '../types/device';

const service = 'remanso.tokens';

export const vault: TokenVault = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },
  async write(tokens) {
    // Readable with no prompt, so that practice syncs under a locked screen.
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
