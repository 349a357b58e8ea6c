import { api } from '../../services/api';
import type { Effect } from '../types';
import { watch } from '../watch';
import { selectAccount } from './accountSlice';

/** What the backend withholds depends on the membership, so a change asks again. */
export const followMembership: Effect = store =>
  watch(
    store,
    state => selectAccount(state)?.entitlement.status,
    () => store.dispatch(api.util.invalidateTags(['Gated'])),
    // Loading the account for the first time is not a change.
    previousStatus => previousStatus === undefined,
  );
