import { api } from '@/services/api/api';
import { replaceDeviceId } from '@/services/storage/credentialStorage';
import type { AppThunk } from '@/store/rootReducer';
import { updateCredentials } from '@/store/slices/credentialsSlice';
import { updateNotifications } from '@/store/slices/notificationsSlice';
import { settingsSlice, updateSettings } from '@/store/slices/settingsSlice';

import { forgetEvent, savePendingCreation } from './credentials';

/** Removes every token, cached read, setting and reminder. Events and responses stay on the server. */
export function forgetDevice(): AppThunk {
  // In the queue, so that no registration reaches the server after the device is unregistered.
  return (dispatch, _getState, { registrationQueue }) =>
    registrationQueue.enqueueTask(() => dispatch(unregisterAndClearDevice()));
}

function unregisterAndClearDevice(): AppThunk {
  return async (dispatch, getState, { device, reminderQueue }) => {
    const { error } = await dispatch(api.endpoints.unregisterDevice.initiate());
    // Without its ID, the device could never stop the server's notifications.
    if (error && getState().notifications.isPushEnabled) {
      throw error;
    }
    dispatch(updateCredentials({ deviceId: await replaceDeviceId(device.secureStorage) }));
    dispatch(updateNotifications({ isPushEnabled: false }));
    dispatch(updateSettings(settingsSlice.getInitialState()));
    await dispatch(savePendingCreation(null));
    const { entries, credentials } = getState();
    for (const slug of Object.keys({ ...entries, ...credentials.tokensBySlug })) {
      await dispatch(forgetEvent(slug));
    }
    dispatch(api.util.resetApiState());
    await reminderQueue.enqueueTask(() => device.notifications.replaceReminders([]));
  };
}
