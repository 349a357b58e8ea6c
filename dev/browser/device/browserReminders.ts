import type { Reminder, Reminders } from '../../../src/types/reminders';

const KEY = 'reminders';

/** What a phone's system would hold. The dev panel shows it and sets `denies`. */
export interface ReminderSystem {
  asked: boolean;
  denies: boolean;
  settingsOpened: boolean;
  scheduled: Reminder[];
}

export const readReminderSystem = (): ReminderSystem => ({
  asked: false,
  denies: false,
  settingsOpened: false,
  scheduled: [],
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
});

export const changeReminderSystem = (change: Partial<ReminderSystem>): void =>
  localStorage.setItem(
    KEY,
    JSON.stringify({ ...readReminderSystem(), ...change }),
  );

export const browserReminders: Reminders = {
  async isAllowed() {
    const { asked, denies } = readReminderSystem();
    return asked && !denies;
  },
  ask() {
    changeReminderSystem({ asked: true });
    return browserReminders.isAllowed();
  },
  schedule: async scheduled => changeReminderSystem({ scheduled }),
  openSystemSettings: async () =>
    changeReminderSystem({ settingsOpened: true }),
};
