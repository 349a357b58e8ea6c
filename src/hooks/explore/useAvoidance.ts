import type { User } from '@remanso/core/model/account';
import { useRef, useState } from 'react';
import { useChangeProfileMutation } from '../../services/account/AccountService';
import { useAccount } from '../useAccount';
import { useToast } from '../useToast';

type Avoidance = Pick<User, 'avoided' | 'hideAvoided'>;

/** A change shows at once, is saved in its turn, and is taken back if that fails. */
export const useAvoidance = (): [
  Avoidance,
  (change: Partial<Avoidance>) => void,
] => {
  const { avoided, hideAvoided } = useAccount().user;
  const toast = useToast();
  const [save] = useChangeProfileMutation();
  const [unsaved, setUnsaved] = useState<Avoidance>();
  const saving = useRef<Promise<unknown>>(Promise.resolve());
  const shown = unsaved ?? { avoided, hideAvoided };

  const handleChange = (change: Partial<Avoidance>): void => {
    const next = { ...shown, ...change };
    setUnsaved(next);
    saving.current = saving.current
      .then(() => save(next).unwrap())
      .catch(toast.fail)
      .then(() => setUnsaved(latest => (latest === next ? undefined : latest)));
  };

  return [shown, handleChange];
};
