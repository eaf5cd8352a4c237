import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/services/api/api';
import type { ApiDependencies } from '@/services/api/baseApi';
import type { Device } from '@/services/device/device';
import type { TaskQueue } from '@/utils/taskQueue';

import { connectionSlice } from './slices/connectionSlice';
import { createFormSlice } from './slices/createFormSlice';
import { credentialsSlice } from './slices/credentialsSlice';
import { entriesSlice } from './slices/entriesSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { pendingVotesSlice } from './slices/pendingVotesSlice';
import { settingsSlice } from './slices/settingsSlice';

export const rootReducer = combineSlices(
  api,
  connectionSlice,
  createFormSlice,
  credentialsSlice,
  entriesSlice,
  notificationsSlice,
  pendingVotesSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies extends ApiDependencies {
  device: Device;
  /** Two overlapping replacements of the schedule would leave both sets of reminders. */
  reminderQueue: TaskQueue;
  /** Overlapping registrations could reach the server out of order. */
  registrationQueue: TaskQueue;
  /** Overlapping votes on one option could reach the server out of order. */
  getVoteQueue(optionId: string): TaskQueue;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
