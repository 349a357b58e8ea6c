import type { Settings } from '../settings';

export interface MembershipAdapters {}

export const membershipAdapters = (
  _settings: Settings,
): MembershipAdapters => ({});
