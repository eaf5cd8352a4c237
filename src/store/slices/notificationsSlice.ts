import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const notificationsStateSchema = z.object({
  permission: z.enum(['granted', 'denied', 'undetermined']),
  /** If true, the server sends reminders and notices, and this device sends neither. */
  isPushEnabled: z.boolean(),
  /** Epoch milliseconds of the scheduled reminders, and of today's if it has been delivered. */
  reminderTimestamps: z.array(z.number()),
});

type NotificationsState = z.infer<typeof notificationsStateSchema>;

const initialState: NotificationsState = {
  permission: 'undetermined',
  isPushEnabled: false,
  reminderTimestamps: [],
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    updateNotifications(state, action: PayloadAction<Partial<NotificationsState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsDeviceTheSender: (state) => state.permission === 'granted' && !state.isPushEnabled,
  },
});

export const { updateNotifications } = notificationsSlice.actions;
export const { selectIsDeviceTheSender } = notificationsSlice.selectors;
