import { createHttp } from '../../services/http/createHttp';
import { flushPractice } from '../practice/actions';
import type { AppThunk } from '../types';

const LAST_SYNC_WAIT_MS = 1500;

/** With no connection the phone forgets its tokens all the same, and keeps its queue. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device, leave }) => {
    await Promise.race([
      dispatch(flushPractice()),
      new Promise<void>(resolve => setTimeout(resolve, LAST_SYNC_WAIT_MS)),
    ]);
    const tokens = await device.vault.read().catch(() => null);
    await Promise.allSettled([
      leave(),
      tokens &&
        createHttp(device.apiUrl).post('/auth/sign-out', {
          refreshToken: tokens.refreshToken,
        }),
    ]);
  };
