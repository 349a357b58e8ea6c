import { storedAccount } from './account/storedAccount';
import { storedAnswers, storedCards } from './catalog/storedCatalog';
import type { StoredPart } from './persistence';
import { storedPractice } from './practice/storedPractice';

export const STORED_PARTS: StoredPart[] = [
  storedAccount,
  storedAnswers,
  storedCards,
  ...storedPractice,
];
