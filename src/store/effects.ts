import { followMembership } from './account/followMembership';
import { limitQueryCache } from './cache/limitQueryCache';
import { refetchActiveQueries } from './cache/refetchActiveQueries';
import { keepVocabulary } from './catalog/keepVocabulary';
import { followConnection } from './connection/followConnection';
import { keepLearning } from './learning/keepLearning';
import { syncEntitlement } from './membership/syncEntitlement';
import { keepPracticeSynced } from './practice/keepPracticeSynced';
import { scheduleReminders } from './reminders/scheduleReminders';
import type { Effect } from './types';

export const EFFECTS: Effect[] = [
  followConnection,
  refetchActiveQueries,
  limitQueryCache,
  followMembership,
  syncEntitlement,
  keepVocabulary,
  keepPracticeSynced,
  scheduleReminders,
  keepLearning,
];
