import { CONTINUE_ROWS } from '@remanso/core/model/practice';
import { newestFirst } from '@remanso/core/rules/practice';
import chunk from 'lodash/chunk';
import union from 'lodash/union';
import { CatalogService } from '../../services/catalog/CatalogService';
import { PlaylistService } from '../../services/library/PlaylistService';
import { cardsRetained, selectCard } from '../catalog/cardsSlice';
import type { AppThunk, RootState } from '../types';
import { selectSavedIds, selectSessions, selectUnfinished } from './selectors';

const CACHED_SAVE_COUNT = 100;
const CACHED_SESSION_COUNT = 50;
const MAX_IDS_PER_REQUEST = 100;

const selectListCardIds = (state: RootState): string[] => {
  const unfinished = CONTINUE_ROWS.flatMap(row => selectUnfinished(state, row));
  const sessions = selectSessions(state)
    .filter(session => !session.deleted)
    .sort(newestFirst)
    .slice(0, CACHED_SESSION_COUNT);
  return union(
    selectSavedIds(state).slice(0, CACHED_SAVE_COUNT),
    [...unfinished, ...sessions].map(record => record.contentId),
  );
};

/** Fetches the missing cards, and protects the cached ones from eviction. */
const cacheListCards: AppThunk = (dispatch, getState) => {
  const ids = selectListCardIds(getState());
  dispatch(cardsRetained(ids));
  const missingIds = ids.filter(id => !selectCard(getState(), id));
  for (const batch of chunk(missingIds, MAX_IDS_PER_REQUEST)) {
    const request = dispatch(CatalogService.endpoints.cards.initiate(batch));
    request.then(request.unsubscribe);
  }
};

/** Fetches the playlists only if none are cached. The Library screen refreshes them. */
const cachePlaylists: AppThunk = (dispatch, getState) => {
  const { playlists } = PlaylistService.endpoints;
  if (playlists.select()(getState()).data === undefined) {
    dispatch(playlists.initiate(undefined, { subscribe: false }));
  }
};

/** Makes Library usable offline even if it was never opened online. */
export const cacheLibrary = (): AppThunk => dispatch => {
  dispatch(cacheListCards);
  dispatch(cachePlaylists);
};
