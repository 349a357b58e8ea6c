import { localDateOf } from '@remanso/core/rules/weeks';
import { CatalogService } from '../../services/catalog/CatalogService';
import { DiscoveryService } from '../../services/discovery/DiscoveryService';
import { selectAccount } from '../account/accountSlice';
import { selectHiddenPoses } from '../catalog/selectors';
import type { AppThunk } from '../types';

/** Starts Home's requests at launch, in parallel with `GET /me` and the first render. */
export const prefetchHome: AppThunk = (dispatch, getState, { device }) => {
  // Onboarding changes the profile that the recommendations depend on.
  if (selectAccount(getState())?.user.onboarded === false) {
    return;
  }
  const now = new Date(device.clock.now());
  const without = selectHiddenPoses(getState());
  dispatch(CatalogService.util.prefetch('firstPage', { fresh: true, without }));
  dispatch(DiscoveryService.util.prefetch('forYou', now.getHours()));
  dispatch(DiscoveryService.util.prefetch('dailyMantra', localDateOf(now)));
};
