import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { api } from '../../services/api';
import type { Effect } from '../types';
import { selectIsForeground, selectIsOnline } from './selectors';

const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

export const followConnection: Effect = (
  { dispatch, getState },
  { device },
) => {
  NetInfo.configure({
    reachabilityUrl: `${device.apiUrl}/health`,
    reachabilityTest: async reply => reply.ok,
  });
  const stopNetwork = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      const online = isConnected !== false && isInternetReachable !== false;
      if (online !== selectIsOnline(getState())) {
        dispatch(online ? onOnline() : onOffline());
      }
    },
  );
  const appState = AppState.addEventListener('change', status => {
    const foreground = status !== 'background';
    if (foreground !== selectIsForeground(getState())) {
      dispatch(foreground ? onFocus() : onFocusLost());
    }
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
};
