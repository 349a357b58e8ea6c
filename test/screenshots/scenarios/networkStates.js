/** The states of a screen whose data is not cached and has not arrived. */
export const createNetworkStates = scenario => ({
  loading: { ...scenario, network: 'pending', expected: 'common.loading' },
  error: { ...scenario, network: 'error', expected: 'common.failed' },
  offline: { ...scenario, network: 'offline', expected: 'common.offline' },
});

export const UNKNOWN_UUID = '00000000-0000-4000-8000-000000000000';
