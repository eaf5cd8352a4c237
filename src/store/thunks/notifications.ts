import { DateTime } from 'luxon';

import { api } from '@/services/api/api';
import type { DeviceRegistration } from '@/services/api/generated';
import type { NotificationPermission } from '@/services/device/notifications';
import type { AppThunk, RootState } from '@/store/rootReducer';
import { selectCurrentEvents } from '@/store/selectors';
import { updateEntry } from '@/store/slices/entriesSlice';
import { selectIsDeviceTheSender, updateNotifications } from '@/store/slices/notificationsSlice';
import { buildConfirmationNotice } from '@/utils/notificationContent';
import { findConfirmedDate } from '@/utils/pollDates';
import { planReminders } from '@/utils/reminderSchedule';
import { resolveZone } from '@/utils/timeZones';

export function readNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(updateNotifications({ permission: await device.notifications.getPermission() }));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { device }) => {
    const permission = await device.notifications.requestPermission();
    dispatch(updateNotifications({ permission }));
    return permission;
  };
}

/** A string that changes whenever `syncNotifications` could give a different result. */
export function selectNotificationInputKey(state: RootState): string {
  const events = selectCurrentEvents(state).map(({ event }) => [
    event.title,
    event.place,
    event.endDate,
    event.replyByDate,
    findConfirmedDate(event)?.startsAt,
  ]);
  return JSON.stringify([state.notifications.permission, selectRegistration(state), events]);
}

/** Brings the server's registration, the scheduled reminders and the notices up to date. */
export function syncNotifications(): AppThunk {
  return async (dispatch, _getState, { reminderQueue, registrationQueue }) => {
    // Local notifications do not wait for the network: they use the last registration's reply.
    const syncLocalNotifications = (): Promise<void> =>
      reminderQueue.enqueueTask(async () => {
        await dispatch(announceConfirmations());
        await dispatch(scheduleReminders());
      });
    await syncLocalNotifications();
    await registrationQueue.enqueueTask(async () => {
      const hasSenderChanged = await dispatch(registerDevice());
      if (hasSenderChanged) {
        await syncLocalNotifications();
      }
    });
  };
}

/** Resolves to whether `isPushEnabled` changed. If the request fails, the last reply still holds. */
function registerDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    const { permission, isPushEnabled } = getState().notifications;
    const needsPush = permission === 'granted' && selectCurrentEvents(getState()).length > 0;
    const pushToken = needsPush ? await device.notifications.getPushToken() : null;
    if (pushToken === null && !isPushEnabled) {
      return false;
    }
    const tz = resolveZone(device.locale.getTimeZone(), 'UTC');
    const deviceRegistration = { ...selectRegistration(getState()), pushToken, tz };
    const { data } = await dispatch(api.endpoints.registerDevice.initiate({ deviceRegistration }));
    if (!data || data.pushEnabled === isPushEnabled) {
      return false;
    }
    dispatch(updateNotifications({ isPushEnabled: data.pushEnabled }));
    return true;
  };
}

function selectRegistration(state: RootState): Omit<DeviceRegistration, 'pushToken' | 'tz'> {
  const { reminderOn, reminderTime, is12HourClock } = state.settings;
  return {
    reminderOn,
    reminderTime,
    is12HourClock,
    events: selectCurrentEvents(state).map(({ event, isOrganizer, hasAnswered }) => ({
      slug: event.slug,
      role: isOrganizer ? 'organizer' : 'participant',
      hasAnswered,
    })),
  };
}

function scheduleReminders(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    const now = DateTime.now().setZone(resolveZone(device.locale.getTimeZone(), 'system'));
    const deliveredToday = state.notifications.reminderTimestamps.filter(
      (timestamp) => timestamp >= now.startOf('day').toMillis() && timestamp <= now.toMillis(),
    );
    const isEnabled = state.settings.reminderOn && selectIsDeviceTheSender(state);
    const reminders = planReminders(isEnabled ? selectCurrentEvents(state) : [], {
      reminderTime: state.settings.reminderTime,
      // Moving the time later must not give a second reminder today.
      after: deliveredToday.length > 0 ? now.endOf('day') : now,
    });
    await device.notifications.replaceReminders(reminders);
    const reminderTimestamps = [...deliveredToday, ...reminders.map(({ timestamp }) => timestamp)];
    dispatch(updateNotifications({ reminderTimestamps }));
  };
}

function announceConfirmations(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    for (const { event, isOrganizer, hasAnswered } of selectCurrentEvents(state)) {
      const startsAt = findConfirmedDate(event)?.startsAt;
      const confirmation = `${startsAt} ${event.place}`;
      if (!startsAt || state.entries[event.slug]?.announcedConfirmation === confirmation) {
        continue;
      }
      // Recorded even if the server is the sender, so that a change of sender repeats no notice.
      dispatch(updateEntry({ slug: event.slug, announcedConfirmation: confirmation }));
      if (hasAnswered && !isOrganizer && selectIsDeviceTheSender(state)) {
        const notice = buildConfirmationNotice(event, startsAt, {
          eventZone: event.tz,
          viewerZone: resolveZone(device.locale.getTimeZone(), event.tz),
          is12HourClock: state.settings.is12HourClock,
        });
        await device.notifications.showNotification(notice);
      }
    }
  };
}
