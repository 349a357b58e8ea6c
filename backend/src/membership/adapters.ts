import type { Settings } from '../settings';
import type { Store } from './store';

export interface MembershipAdapters {
  /** The stores whose receipts count, by the name that the app sends. */
  stores: Map<string, Store>;
}

export const membershipAdapters = (
  _settings: Settings,
): MembershipAdapters => ({ stores: new Map() });
