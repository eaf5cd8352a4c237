import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { formatClockTime } from '@/utils/localTime';

export interface TimePickerProps {
  /** HH:mm */
  value: string;
  is12HourClock: boolean;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface TimePickerAdapter {
  /** A dialog opens when it mounts and reports one value. An inline picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<TimePickerProps>;
}

// In the local zone, a clock change skips an hour, and Hermes keeps its offset after a zone change.
const PICKER_ZONE = 'UTC';

export const timePicker: TimePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidTimePicker }
    : { presentation: 'inline', Picker: IosTimePicker };

function AndroidTimePicker({ value, is12HourClock, onChange, onDismiss }: TimePickerProps): null {
  // The library's component reopens its dialog, and so resets it, whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(value),
      timeZoneName: PICKER_ZONE,
      is24Hour: !is12HourClock,
      onValueChange: (_event, date) => onChange(formatTime(date)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimePicker({ value, is12HourClock, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTime(value)}
      timeZoneName={PICKER_ZONE}
      // On iOS only the locale selects the clock format.
      locale={is12HourClock ? 'en-US' : 'en-GB'}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

function parseTime(time: string): Date {
  return DateTime.fromISO(time, { zone: PICKER_ZONE }).toJSDate();
}

function formatTime(date: Date): string {
  return formatClockTime(DateTime.fromJSDate(date, { zone: PICKER_ZONE }), false);
}
