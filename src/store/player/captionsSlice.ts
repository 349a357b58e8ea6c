import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@remanso/core/model/language';

export const CAPTION_SIZES = ['small', 'medium', 'large'] as const;

export interface CaptionChoice {
  /** Null while captions are off. */
  language: Language | null;
  size: (typeof CAPTION_SIZES)[number];
}

export const captionsSlice = createSlice({
  name: 'captions',
  initialState: { language: null, size: 'medium' } as CaptionChoice,
  reducers: {
    captionsChosen: (
      state,
      { payload }: PayloadAction<Partial<CaptionChoice>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { captionsChosen } = captionsSlice.actions;
export const selectCaptions = captionsSlice.selectSlice;
