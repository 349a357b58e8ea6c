import type { Account } from '@remanso/core/model/account';
import { isMember } from '@remanso/core/rules/access';
import { selectAccount } from '../store/account/accountSlice';
import { useDevice } from './useDevice';
import { useAppSelector } from './useStore';

/** For the screens behind sign-in, which the root stack shows only with an account. */
export const useAccount = (): Account => useAppSelector(selectAccount)!;

export const useIsMember = (): boolean => {
  const { clock } = useDevice();
  return useAppSelector(state =>
    isMember(selectAccount(state)!.entitlement, clock.now()),
  );
};
