import { storedPart } from '../persistence';
import { remindersChanged, selectReminders } from './remindersSlice';

export const storedReminders = storedPart({
  name: 'reminders',
  version: 1,
  // The backend has no copy, so the settings must survive a sign-out.
  kind: 'queue',
  select: selectReminders,
  restore: remindersChanged,
});
