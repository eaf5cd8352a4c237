import { api } from '@/services/api/api';
import { replaceDeviceId } from '@/services/storage/credentialStorage';
import type { AppThunk } from '@/store/rootReducer';
import { updateCredentials } from '@/store/slices/credentialsSlice';
import { updateNotifications } from '@/store/slices/notificationsSlice';
import { settingsSlice, updateSettings } from '@/store/slices/settingsSlice';

import { forgetEvent, savePendingCreation } from './credentials';

/** Removes every token, cached read, setting and reminder. Events and responses stay on the server. */
export function forgetDevice(): AppThunk {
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
    for (const slug of Object.keys(getState().entries)) {
      await dispatch(forgetEvent(slug));
    }
    dispatch(api.util.resetApiState());
    await reminderQueue.enqueueTask(() => device.notifications.replaceReminders([]));
  };
}
