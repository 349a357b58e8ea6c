import type { Reminder, ReminderScheduler } from '../../../src/types/reminders';

const STORAGE_KEY = 'reminders';

/** Simulates the operating system's notification state. The dev panel reads and edits it. */
export interface NotificationState {
  wasPermissionRequested: boolean;
  isDenied: boolean;
  wereSettingsOpened: boolean;
  scheduled: Reminder[];
}

export const readNotificationState = (): NotificationState => ({
  wasPermissionRequested: false,
  isDenied: false,
  wereSettingsOpened: false,
  scheduled: [],
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export const updateNotificationState = (
  changes: Partial<NotificationState>,
): void =>
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...readNotificationState(), ...changes }),
  );

export const browserReminders: ReminderScheduler = {
  async hasPermission() {
    const { wasPermissionRequested, isDenied } = readNotificationState();
    return wasPermissionRequested && !isDenied;
  },
  requestPermission() {
    updateNotificationState({ wasPermissionRequested: true });
    return browserReminders.hasPermission();
  },
  replaceReminders: async scheduled => updateNotificationState({ scheduled }),
  openSystemSettings: async () =>
    updateNotificationState({ wereSettingsOpened: true }),
};
