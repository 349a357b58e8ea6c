import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  ContentQuery,
  FilterName,
  Sort,
} from '@remanso/core/model/search';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';
import { storedPart } from '../persistence';

const MAX_RECENT = 8;

export type Choices = Pick<ContentQuery, FilterName | 'fresh'>;

interface ExploreState {
  text: string;
  choices: Choices;
  sort: Sort;
  recent: string[];
}

const initialState: ExploreState = {
  text: '',
  choices: {},
  sort: 'relevance',
  recent: [],
};

export const exploreSlice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    searchStarted: ({ recent }, { payload }: PayloadAction<Choices>) => ({
      ...initialState,
      recent,
      choices: payload,
    }),
    textChanged(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    filterToggled(
      { choices },
      {
        payload: { name, value },
      }: PayloadAction<{ name: FilterName; value: string }>,
    ) {
      const values = xor(choices[name], [value]);
      Object.assign(choices, {
        [name]: values.length > 0 ? values : undefined,
      });
    },
    freshRemoved({ choices }) {
      delete choices.fresh;
    },
    sortChosen(state, { payload }: PayloadAction<Sort>) {
      state.sort = payload;
    },
    searchKept(state) {
      const searches = [state.text.trim(), ...state.recent].filter(Boolean);
      state.recent = uniqBy(searches, text => text.toLowerCase()).slice(
        0,
        MAX_RECENT,
      );
    },
    recentReplaced(state, { payload }: PayloadAction<string[]>) {
      state.recent = payload;
    },
  },
});

export const {
  searchStarted,
  textChanged,
  filterToggled,
  freshRemoved,
  sortChosen,
  searchKept,
  recentReplaced,
} = exploreSlice.actions;

export const storedSearches = storedPart({
  name: 'searches',
  version: 1,
  kind: 'cache',
  select: (state): string[] => state.explore.recent,
  restore: recentReplaced,
});
