import type { Device } from '../types/device';
import {
  accountReceived,
  languageChosen,
  selectLanguage,
  signedOut,
} from './account/accountSlice';
import {
  openAccountStore,
  openVisitorStore,
  type Host,
  type OpenedStore,
} from './openStore';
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
    opened?.close();
    opened = next;
    device.crashes.identify(next.userId);
    notify();
  };

  const host: Host = {
    device,
    async enter({ accessToken, refreshToken, ...account }) {
      const { id } = account.user;
      await device.vault.write({ accessToken, refreshToken });
      await storage.setItem(SIGNED_IN_KEY, id);
      show(await openAccountStore(id, host, accountReceived(account)));
    },
    async leave(reason) {
      const left = opened;
      const visitor = openVisitorStore(host);
      if (left) {
        visitor.store.dispatch(
          languageChosen(selectLanguage(left.store.getState())),
        );
      }
      visitor.store.dispatch(signedOut(reason));
      show(visitor);
      await Promise.all([
        storage.removeItem(SIGNED_IN_KEY),
        left?.discardStored?.(reason === 'deleted'),
        device.vault.clear(),
        device.reminders.replaceReminders([]),
      ]).catch(device.crashes.record);
    },
  };

  return {
    current: () => opened,
    subscribe(onChange) {
      notify = onChange;
      storage
        .getItem(SIGNED_IN_KEY)
        .then(id => (id ? openAccountStore(id, host) : openVisitorStore(host)))
        .then(show);
      return () => opened?.close();
    },
  };
};
