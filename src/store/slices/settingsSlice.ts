import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  defaultName: z.string(),
  is12HourClock: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  reminderOn: false,
  reminderTime: '18:00',
  defaultName: '',
  is12HourClock: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
    /** The first name that a person submits becomes their default. */
    initializeDefaultName(state, action: PayloadAction<string>) {
      state.defaultName ||= action.payload;
    },
  },
});

export const { updateSettings, initializeDefaultName } = settingsSlice.actions;
