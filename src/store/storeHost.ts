import type { Extra } from '../services/extra';
import type { Device } from '../types/device';
import { accountReceived } from './account/accountSlice';
import { openStore, type OpenedStore } from './openStore';
import { storage } from './storage';

// This key, not the keychain, says who is signed in: the keychain can be
// unreadable on a locked phone, and on iOS it outlives a reinstall.
const SIGNED_IN_KEY = 'signedIn';

interface StoreHost {
  current(): OpenedStore | undefined;
  /** Opens the store of whoever was signed in, and tells of each new one. */
  subscribe(onChange: () => void): () => void;
}

export const createStoreHost = (device: Device): StoreHost => {
  let opened: OpenedStore | undefined;
  let notify = (): void => {};

  const show = (next: OpenedStore): void => {
    opened = next;
    notify();
  };

  const host: Omit<Extra, 'http'> = {
    device,
    async enter({ accessToken, refreshToken, user, entitlement }) {
      await device.vault.write({ accessToken, refreshToken });
      await storage.setItem(SIGNED_IN_KEY, user.id);
      const next = await openStore(user.id, host);
      next.store.dispatch(accountReceived({ user, entitlement }));
      opened?.close();
      show(next);
    },
    async leave({ erase } = { erase: false }) {
      opened?.close();
      await Promise.all([
        storage.removeItem(SIGNED_IN_KEY),
        opened?.discardStored?.(erase),
        device.vault.clear(),
      ]).catch(device.crashes.record);
      show(await openStore(null, host));
    },
  };

  return {
    current: () => opened,
    subscribe(onChange) {
      notify = onChange;
      storage
        .getItem(SIGNED_IN_KEY)
        .then(userId => openStore(userId, host))
        .then(show);
      return () => opened?.close();
    },
  };
};
