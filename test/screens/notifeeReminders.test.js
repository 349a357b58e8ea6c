const HOUR_MS = 3_600_000;
const INEXACT_ALARM_TYPE = 1;

const buildReminder = (id, offsetMs) => ({
  id,
  timestamp: Date.now() + offsetMs,
  title: 'Time for your practice',
  body: 'A few quiet minutes.',
  channelName: 'Reminders',
});

/** Loads the adapter on notifee's real JavaScript, with a fake of its native module. */
const loadAdapter = platform => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const triggers = [];
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    createChannel: async () => {},
    cancelTriggerNotifications: async () => triggers.splice(0),
    createTriggerNotification: async (notification, trigger) =>
      triggers.push({ ...notification, trigger }),
  };
  return {
    reminders: require('../../src/native/reminders').reminders,
    triggers,
  };
};

describe.each(['android', 'ios'])('on %s', platform => {
  test('a reminder becomes an inexact timestamp trigger', async () => {
    const { reminders, triggers } = loadAdapter(platform);
    const reminder = buildReminder('first', HOUR_MS);

    await reminders.replaceReminders([reminder]);

    expect(triggers).toMatchObject([
      {
        title: reminder.title,
        trigger: {
          timestamp: reminder.timestamp,
          alarmManager: { type: INEXACT_ALARM_TYPE },
        },
      },
    ]);
  });

  test('a reminder whose time has passed is skipped', async () => {
    const { reminders, triggers } = loadAdapter(platform);

    await reminders.replaceReminders([
      buildReminder('past', -1),
      buildReminder('future', HOUR_MS),
    ]);

    expect(triggers).toMatchObject([{ id: 'future' }]);
  });

  test('the last of two concurrent calls wins', async () => {
    const { reminders, triggers } = loadAdapter(platform);

    await Promise.all([
      reminders.replaceReminders([buildReminder('first', HOUR_MS)]),
      reminders.replaceReminders([buildReminder('second', HOUR_MS)]),
    ]);

    expect(triggers).toMatchObject([{ id: 'second' }]);
  });
});
