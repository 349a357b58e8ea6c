import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the notices that were in the feed when Updates was last open. */
export const updatesSlice = createSlice({
  name: 'readNoticeIds',
  initialState: [] as string[],
  reducers: {
    noticesRead: (_state, { payload }: PayloadAction<string[]>) => payload,
  },
});

export const { noticesRead } = updatesSlice.actions;
export const selectReadNoticeIds = updatesSlice.selectSlice;
