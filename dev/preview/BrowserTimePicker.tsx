import type { ReactNode } from 'react';

import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { TimePickerProps } from '@/services/device/timePicker';

export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={value}
      style={{
        padding: spacing.gutter,
        border: 0,
        borderRadius: radii.field,
        font: `32px ${fonts.bold}`,
        color: colors.text,
        backgroundColor: colors.field,
        colorScheme: isDark ? 'dark' : 'light',
      }}
      // The value is empty while it is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
