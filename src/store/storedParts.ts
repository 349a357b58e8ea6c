import { storedAccount } from './account/storedAccount';
import { storedCards, storedLists, storedPages } from './catalog/storedCatalog';
import { storedSearches } from './explore/exploreSlice';
import type { StoredPart } from './persistence';
import { storedCaptions } from './player/storedCaptions';
import { storedPractice } from './practice/storedPractice';
import { storedReminders } from './reminders/storedReminders';
import { storedUpdates } from './updates/storedUpdates';

export const STORED_PARTS: StoredPart[] = [
  storedAccount,
  storedLists,
  storedPages,
  storedCards,
  storedCaptions,
  storedSearches,
  storedUpdates,
  storedReminders,
  ...storedPractice,
];
