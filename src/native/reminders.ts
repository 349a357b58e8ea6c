import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { LIGHT } from '../theme';
import type { Reminder, Reminders } from '../types/reminders';

// A tap only opens the app, but notifee wants a handler from launch.
notifee.onBackgroundEvent(async () => {});

const allows = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const add = async ({ at, category, ...content }: Reminder): Promise<void> => {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: category,
  });
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: LIGHT.brand,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An inexact alarm, which needs no permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

let lastChange = Promise.resolve();

export const reminders: Reminders = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  ask: async () => allows(await notifee.requestPermission()),
  schedule(list) {
    const replace = async (): Promise<void> => {
      await notifee.cancelTriggerNotifications();
      await Promise.all(list.map(add));
    };
    lastChange = lastChange.then(replace, replace);
    return lastChange;
  },
  openSystemSettings: () => Linking.openSettings(),
};
