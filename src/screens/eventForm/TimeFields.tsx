import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TimePickerSheet } from '@/components/TimePickerSheet';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useAppSelector } from '@/store/hooks';
import { formatTimeOfDay } from '@/utils/calendarDates';
import { getZoneCity } from '@/utils/timeZones';

import type { EventFormValues } from './eventFormSchema';
import { TimeZoneList } from './TimeZoneList';

export function TimeFields({ disabled }: { disabled: boolean }): ReactNode {
  const { control } = useFormContext<EventFormValues>();
  const time = useController({ control, name: 'meetTime' });
  const zone = useController({ control, name: 'tz' });
  const is12HourClock = useAppSelector((state) => state.settings.is12HourClock);
  const [openSheet, setOpenSheet] = useState<'time' | 'zone' | null>(null);

  function selectZone(zoneName: string): void {
    zone.field.onChange(zoneName);
    setOpenSheet(null);
  }

  return (
    <Row wrap style={styles.fields}>
      <PickerField
        label="Time"
        icon="time-outline"
        value={formatTimeOfDay(time.field.value, is12HourClock)}
        disabled={disabled}
        style={styles.time}
        onPress={() => setOpenSheet('time')}
      />
      <PickerField
        label="Time zone"
        icon="globe-outline"
        value={getZoneCity(zone.field.value)}
        error={zone.fieldState.error?.message}
        disabled={disabled}
        style={styles.zone}
        onPress={() => setOpenSheet('zone')}
      />
      <TimePickerSheet
        title="Time"
        value={time.field.value}
        isOpen={openSheet === 'time'}
        onChange={time.field.onChange}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        title="Time zone"
        subtitle="Everyone sees the time in their own zone."
        isFullHeight
        isOpen={openSheet === 'zone'}
        onClose={() => setOpenSheet(null)}
      >
        <TimeZoneList selectedZone={zone.field.value} onSelect={selectZone} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start', gap: 10 },
  time: { minWidth: 124 },
  zone: { flexGrow: 1, flexBasis: 140 },
});
