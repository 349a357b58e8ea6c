import type { AppThunk } from '../types';
import { remindersChanged, selectReminders } from './remindersSlice';

export const requestPermissionOnce =
  (): AppThunk =>
  (dispatch, getState, { device }) => {
    if (selectReminders(getState()).wasPermissionRequested) {
      return;
    }
    device.reminders
      .requestPermission()
      .then(hasPermission =>
        dispatch(
          remindersChanged({ wasPermissionRequested: true, hasPermission }),
        ),
      )
      .catch(device.crashes.record);
  };

export const refreshPermission =
  (): AppThunk =>
  (dispatch, _getState, { device }) => {
    device.reminders
      .hasPermission()
      .then(hasPermission => dispatch(remindersChanged({ hasPermission })))
      .catch(device.crashes.record);
  };
