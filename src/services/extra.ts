import type { SignedIn } from '@remanso/core/model/account';
import type { AxiosInstance } from 'axios';
import type { Device } from '../types/device';

/** Why a session ended, other than a plain sign-out. */
export type SignOutReason = 'expired' | 'deleted';

/** What thunks, effects and endpoints work with. */
export interface Extra {
  device: Device;
  http: AxiosInstance;
  /** Opens that account's store in place of this one. */
  enter(signedIn: SignedIn): Promise<void>;
  /** Signs out. Queued writes stay on the phone unless `reason` is `deleted`. */
  leave(reason?: SignOutReason): Promise<void>;
}
