import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useAppSelector } from '@/store/hooks';

import { Button } from './ui/Button';
import { Sheet, type SheetControls } from './ui/Sheet';

interface TimePickerSheetProps extends SheetControls {
  title: string;
  /** HH:mm */
  value: string;
  onChange(value: string): void;
}

/** Shows the device's time picker: in a sheet, unless the picker is a dialog of its own. */
export function TimePickerSheet({
  title,
  value,
  isOpen,
  onChange,
  onClose,
}: TimePickerSheetProps): ReactNode {
  const { Picker, presentation } = useDevice().timePicker;
  const is12HourClock = useAppSelector((state) => state.settings.is12HourClock);
  const pickerProps = { value, is12HourClock, onDismiss: onClose };

  function changeAndClose(time: string): void {
    onClose();
    onChange(time);
  }

  if (presentation === 'dialog') {
    return isOpen && <Picker {...pickerProps} onChange={changeAndClose} />;
  }
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={onChange} />
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
