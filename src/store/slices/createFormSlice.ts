import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** While Create Event is open, only its Save sends the pending creation: it may yet be discarded. */
export const createFormSlice = createSlice({
  name: 'createForm',
  initialState: { isOpen: false },
  reducers: {
    setCreateFormOpen(state, action: PayloadAction<boolean>) {
      state.isOpen = action.payload;
    },
  },
});

export const { setCreateFormOpen } = createFormSlice.actions;
