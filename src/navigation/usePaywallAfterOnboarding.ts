import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectAccount } from '../store/account/accountSlice';
import { SCREENS, type StackParams } from './screens';

/** Opens the Paywall over Home, so that closing it leads there. */
export const usePaywallAfterOnboarding = (
  navigation: NavigationContainerRef<StackParams>,
): void => {
  const onboarded = useAppSelector(
    state => selectAccount(state)?.user.onboarded,
  );
  const hasNoPlan = useAppSelector(
    state => selectAccount(state)?.entitlement.status === 'none',
  );
  const wasOnboarded = useRef(onboarded);

  useEffect(() => {
    if (onboarded && wasOnboarded.current === false && hasNoPlan) {
      navigation.reset({
        routes: [{ name: SCREENS.tabs }, { name: SCREENS.paywall }],
      });
    }
    wasOnboarded.current = onboarded;
  }, [navigation, onboarded, hasNoPlan]);
};
