import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { accountSlice } from './account/accountSlice';
import { cardsSlice } from './catalog/cardsSlice';
import { captionsSlice } from './player/captionsSlice';
import { exploreSlice } from './explore/exploreSlice';
import { playlistEditsSlice } from './library/playlistEditsSlice';
import { practiceSlice } from './practice/practiceSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { updatesSlice } from './updates/updatesSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  cardsSlice,
  captionsSlice,
  exploreSlice,
  playlistEditsSlice,
  practiceSlice,
  remindersSlice,
  updatesSlice,
);
