import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import isPlainObject from 'lodash/isPlainObject';
import throttle from 'lodash/throttle';
import type { AppStore, RootState } from './types';
import { watch } from './watch';

/** A part of an account's state that is kept on the phone, under its own key. */
export interface StoredPart<T = unknown> {
  name: string;
  /** Another version is not read, so raising a queue's needs a migration. */
  version: number;
  /** A cache goes at sign-out. A queue waits for its account to return. */
  kind: 'cache' | 'queue';
  /** Without it, each change is written at once, with no timer. */
  writeEveryMs?: number;
  select(state: RootState): T;
  /** A change between two equal values is not written. */
  isEqual?(previous: T, next: T): boolean;
  trim?(value: T): T;
  restore(value: T): UnknownAction;
}

export const storedPart = <T>(part: StoredPart<T>): StoredPart => part;

export interface Persistence {
  restore(): Promise<void>;
  /** Writes each change from now on. Returns the way to stop. */
  follow(): () => void;
  discard(kinds: StoredPart['kind'][]): Promise<void>;
}

/** True if `value` has every field of `template`, with the same type. A nullish `template` matches anything. */
const matchesShape = (value: unknown, template: unknown): boolean => {
  if (template === null || template === undefined) {
    return true;
  }
  if (Array.isArray(template)) {
    return Array.isArray(value);
  }
  if (!isPlainObject(template)) {
    return typeof value === typeof template;
  }
  return (
    isPlainObject(value) &&
    Object.entries(template).every(([key, field]) =>
      matchesShape((value as Record<string, unknown>)[key], field),
    )
  );
};

export const createPersistence = (
  store: AppStore,
  storage: AsyncStorage,
  userId: string,
  parts: StoredPart[],
  onError: (error: Error) => void,
): Persistence => {
  const keyOf = ({ name }: StoredPart): string => `${userId}/${name}`;

  const read = async (part: StoredPart): Promise<void> => {
    const stored = JSON.parse((await storage.getItem(keyOf(part))) ?? 'null');
    if (stored?.version !== part.version) {
      return;
    }
    // A malformed cache would crash every launch, and so block the queue.
    const initialValue = part.select(store.getState());
    if (part.kind === 'cache' && !matchesShape(stored.value, initialValue)) {
      throw new Error(`Stored cache "${part.name}" has an invalid shape`);
    }
    store.dispatch(part.restore(stored.value));
  };

  const follow = (part: StoredPart): (() => void) => {
    const write = (whole: unknown): void => {
      const value = part.trim ? part.trim(whole) : whole;
      storage
        .setItem(keyOf(part), JSON.stringify({ version: part.version, value }))
        .catch(onError);
    };
    const writeSoon = throttle(write, part.writeEveryMs, { leading: false });
    const stop = watch(
      store,
      part.select,
      part.writeEveryMs ? writeSoon : write,
      part.isEqual,
    );
    return () => {
      stop();
      writeSoon.cancel();
    };
  };

  return {
    async restore() {
      // Parts are read independently, so a corrupt part does not affect the others.
      await Promise.all(parts.map(part => read(part).catch(onError)));
    },
    follow() {
      const stops = parts.map(follow);
      return () => stops.forEach(stop => stop());
    },
    discard: kinds =>
      storage.removeMany(
        parts.filter(part => kinds.includes(part.kind)).map(keyOf),
      ),
  };
};
