import { createSlice } from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'];

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChosen(state, { payload }) {
      state.appearance = payload;
    },
  },
});

export const { appearanceChosen } = preferencesSlice.actions;
