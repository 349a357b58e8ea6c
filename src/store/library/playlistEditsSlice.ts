import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlaylistEdit } from '../../services/library/PlaylistService';

interface PendingEdit extends PlaylistEdit {
  editId: string;
}

/**
 * Item edits that await a response, oldest first. Screens apply them over the
 * cached playlists, so dropping a failed edit rolls back that edit alone.
 */
export const playlistEditsSlice = createSlice({
  name: 'playlistEdits',
  initialState: [] as PendingEdit[],
  reducers: {
    editStarted: (edits, { payload }: PayloadAction<PendingEdit>) => [
      ...edits,
      payload,
    ],
    editSettled: (edits, { payload }: PayloadAction<string>) =>
      edits.filter(({ editId }) => editId !== payload),
  },
  selectors: { selectPendingEdits: edits => edits },
});

export const { editStarted, editSettled } = playlistEditsSlice.actions;
export const { selectPendingEdits } = playlistEditsSlice.selectors;
