import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderSchedule } from '@remanso/core/rules/reminders';

/** Local to the device, like the notification permission. It is never synced. */
interface RemindersState {
  isEnabled: boolean;
  wasPermissionRequested: boolean;
  hasPermission: boolean;
  schedule: ReminderSchedule;
}

const initialState: RemindersState = {
  isEnabled: true,
  wasPermissionRequested: false,
  hasPermission: false,
  schedule: { weekdays: [1, 3, 5], hours: 8, minutes: 0 },
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersChanged(state, action: PayloadAction<Partial<RemindersState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { remindersChanged } = remindersSlice.actions;
export const selectReminders = remindersSlice.selectSlice;
