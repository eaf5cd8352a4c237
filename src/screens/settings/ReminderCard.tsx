import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimePickerSheet } from '@/components/TimePickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import type { NotificationPermission } from '@/services/device/notifications';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settingsSlice';
import { requestNotificationPermission } from '@/store/thunks/notifications';
import { formatTimeOfDay } from '@/utils/calendarDates';

const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Not set up',
};

export function ReminderCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const { reminderOn, reminderTime, is12HourClock } = useAppSelector((state) => state.settings);
  const permission = useAppSelector((state) => state.notifications.permission);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeLabel = formatTimeOfDay(reminderTime, is12HourClock);
  // After one refusal, Android can ask again, so its permission is still undetermined.
  const isBlocked = permission === 'denied' || (reminderOn && permission !== 'granted');

  async function changeReminderOn(isOn: boolean): Promise<void> {
    if (isOn) {
      await dispatch(requestNotificationPermission());
    }
    dispatch(updateSettings({ reminderOn: isOn }));
  }

  return (
    <ListCard>
      <ListRow
        icon="alarm-outline"
        label="Daily reminder"
        description="Only when a plan is waiting for you"
      >
        <Switch label="Daily reminder" value={reminderOn} onChange={changeReminderOn} />
      </ListRow>
      <ListRow icon="time-outline" label="Time">
        <Chip
          label={timeLabel}
          aria-label={`Reminder time: ${timeLabel}`}
          variant="field"
          onPress={() => setIsPickerOpen(true)}
        />
        <TimePickerSheet
          title="Reminder time"
          value={reminderTime}
          isOpen={isPickerOpen}
          onChange={(time) => dispatch(updateSettings({ reminderTime: time }))}
          onClose={() => setIsPickerOpen(false)}
        />
      </ListRow>
      <View style={isBlocked && styles.blocked}>
        <ListRow icon="notifications-outline" label="Notifications">
          <Text variant="detail" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {PERMISSION_LABELS[permission]}
          </Text>
        </ListRow>
        {isBlocked && (
          <Notice
            icon="notifications-off-outline"
            message="Reminders are off — allow notifications"
          >
            <Button
              label="Open system settings"
              isCompact
              onPress={() => links.openSystemSettings()}
            />
          </Notice>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  blocked: { paddingBottom: spacing.large },
});
