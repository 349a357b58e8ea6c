import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { LIGHT } from '../theme';
import type { Reminder, ReminderScheduler } from '../types/reminders';

const CHANNEL_ID = 'reminders';

// A press only opens the app, but notifee warns if no handler is registered.
notifee.onBackgroundEvent(async () => {});

const isAuthorized = (settings: NotificationSettings): boolean =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const createTrigger = async (reminder: Reminder): Promise<void> => {
  const { id, title, body, timestamp, channelName } = reminder;
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  // notifee throws if `timestamp` has passed since the list was computed.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: LIGHT.brand,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm does not require SCHEDULE_EXACT_ALARM.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

const replaceTriggers = async (nextReminders: Reminder[]): Promise<void> => {
  await notifee.cancelTriggerNotifications();
  for (const reminder of nextReminders) {
    await createTrigger(reminder);
  }
};

let pendingUpdate = Promise.resolve();

export const reminders: ReminderScheduler = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  replaceReminders(nextReminders) {
    const runUpdate = (): Promise<void> => replaceTriggers(nextReminders);
    // Runs after the previous update, whether it resolved or rejected.
    pendingUpdate = pendingUpdate.then(runUpdate, runUpdate);
    return pendingUpdate;
  },
  // notifee.openNotificationSettings() is a no-op on iOS.
  openSystemSettings: () => Linking.openSettings(),
};
