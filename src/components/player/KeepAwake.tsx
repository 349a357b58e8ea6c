import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';

/** Prevents the screen from locking while it is mounted. */
export const KeepAwake: FC = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};
