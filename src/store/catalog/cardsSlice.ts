import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { CatalogService } from '../../services/catalog/CatalogService';

const MAX_CARDS = 800;

/** The cards seen most lately, so that any list or detail can draw at once. */
interface CardsState {
  /** Newest first. */
  ids: string[];
  byId: Record<string, ContentCard>;
}

const remember = (draft: CardsState, cards: ContentCard[]): CardsState => {
  const state = original(draft)!;
  const news = new Map(
    cards
      .filter(card => !isEqual(card, state.byId[card.id]))
      .map(card => [card.id, card]),
  );
  if (news.size === 0) {
    return state;
  }
  const ids = uniq([...cards.map(card => card.id), ...state.ids]).slice(
    0,
    MAX_CARDS,
  );
  return {
    ids,
    byId: Object.fromEntries(
      ids.map(id => [id, news.get(id) ?? state.byId[id]!]),
    ),
  };
};

const cardOf = (item: ContentItem): ContentCard =>
  omit(item, ['description', 'bodyHtml', 'timelines', 'lessons']);

const { search, firstPage, item, cards } = CatalogService.endpoints;

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: { ids: [], byId: {} } as CardsState,
  reducers: {
    cardsReceived: (state, { payload }: PayloadAction<ContentCard[]>) =>
      remember(state, payload),
    /** Moves the cached cards among `payload` to the front once one of them is near eviction. */
    cardsRetained(draft, { payload }: PayloadAction<string[]>) {
      const { ids, byId } = original(draft)!;
      if (intersection(ids.slice(MAX_CARDS / 2), payload).length > 0) {
        draft.ids = uniq([...payload.filter(id => byId[id]), ...ids]);
      }
    },
    cardsRestored: (_state, { payload }: PayloadAction<CardsState>) => payload,
  },
  extraReducers: builder =>
    builder
      .addMatcher(search.matchFulfilled, (state, { payload }) =>
        remember(state, payload.pages.at(-1)?.items ?? []),
      )
      .addMatcher(
        isAnyOf(firstPage.matchFulfilled, cards.matchFulfilled),
        (state, { payload }) => remember(state, payload.items),
      )
      .addMatcher(item.matchFulfilled, (state, { payload }) =>
        remember(state, [cardOf(payload), ...payload.lessons]),
      ),
  selectors: {
    selectCard: (state, id: string) => state.byId[id],
  },
});

export const { cardsReceived, cardsRetained, cardsRestored } =
  cardsSlice.actions;
export const { selectCard } = cardsSlice.selectors;
