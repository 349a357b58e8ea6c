import noop from 'lodash/noop';
import { entitlementReceived } from '../account/accountSlice';
import { selectIsForeground, selectIsOnline } from '../connection/selectors';
import type { Effect } from '../types';
import { watch } from '../watch';

/** Verifies purchases that were approved, renewed or interrupted outside the Paywall. */
export const syncEntitlement: Effect = (store, { device, http }) => {
  const billing = device.billing.createService(http);
  // Requests are serialised so that a stale response cannot overwrite a newer one.
  let queue: Promise<unknown> = Promise.resolve();
  const refreshEntitlement = (): void => {
    queue = queue
      .then(() => billing.currentEntitlement())
      .then(entitlement => store.dispatch(entitlementReceived(entitlement)))
      // A failed request is retried on the next foreground or reconnect.
      .catch(noop);
  };

  refreshEntitlement();
  const unsubscribeFromStore = billing.onPurchasesChanged(refreshEntitlement);
  const unsubscribeFromState = watch(
    store,
    state => selectIsForeground(state) && selectIsOnline(state),
    isActive => isActive && refreshEntitlement(),
  );
  return () => {
    unsubscribeFromStore();
    unsubscribeFromState();
  };
};
