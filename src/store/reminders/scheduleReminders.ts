import {
  getPracticeReminderTimes,
  getTrialReminderTime,
} from '@remanso/core/rules/reminders';
import { localDateOf } from '@remanso/core/rules/weeks';
import sortBy from 'lodash/sortBy';
import { createI18n } from '../../i18n/createI18n';
import type { Reminder } from '../../types/reminders';
import { selectAccount, selectLanguage } from '../account/accountSlice';
import { selectIsForeground } from '../connection/selectors';
import { selectStanding } from '../practice/standing';
import type { Effect, RootState } from '../types';
import { watch } from '../watch';
import { refreshPermission } from './permission';
import { selectReminders } from './remindersSlice';

const buildReminders = (state: RootState, now: number): Reminder[] => {
  const { isEnabled, hasPermission, schedule } = selectReminders(state);
  const account = selectAccount(state);
  if (!isEnabled || !hasPermission || !account) {
    return [];
  }

  const { t } = createI18n(selectLanguage(state));
  const createReminder = (
    kind: 'practice' | 'trial',
    time: Date,
  ): Reminder => ({
    id: `${kind}-${localDateOf(time)}`,
    timestamp: time.getTime(),
    title: t(`practice.reminders.${kind}.title`),
    body: t(`practice.reminders.${kind}.body`),
    channelName: t('practice.reminders.title'),
  });

  const { week } = selectStanding(state, now);
  const reminders = getPracticeReminderTimes(schedule, week, now).map(time =>
    createReminder('practice', time),
  );
  const trialTime = getTrialReminderTime(account.entitlement, now);
  if (trialTime) {
    reminders.push(createReminder('trial', trialTime));
  }
  return sortBy(reminders, 'timestamp');
};

/** Serializes the inputs of `buildReminders`, so that a playback tick does not reschedule. */
const selectScheduleKey = (state: RootState, now: number): string => {
  const { week, today } = selectStanding(state, now);
  return JSON.stringify({
    today,
    utcOffset: new Date(now).getTimezoneOffset(),
    weekEnd: week.end,
    hasGoal: week.goal !== undefined,
    isGoalMet: week.met,
    settings: selectReminders(state),
    language: selectLanguage(state),
    entitlement: selectAccount(state)?.entitlement,
  });
};

export const scheduleReminders: Effect = (store, { device }) => {
  const { clock, reminders, crashes } = device;

  const updateSchedule = (): void => {
    reminders
      .replaceReminders(buildReminders(store.getState(), clock.now()))
      .catch(crashes.record);
  };

  // The permission can change in the system settings while the app is in the background.
  const handleForegroundChange = (isForeground: boolean): void => {
    if (isForeground) {
      store.dispatch(refreshPermission());
    }
  };

  updateSchedule();
  store.dispatch(refreshPermission());
  const subscriptions = [
    watch(
      store,
      state => selectScheduleKey(state, clock.now()),
      updateSchedule,
    ),
    watch(store, selectIsForeground, handleForegroundChange),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
