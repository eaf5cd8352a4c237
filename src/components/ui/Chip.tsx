import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { CONTROL_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Applies while the chip is not selected. */
  variant?: ButtonVariant;
  trailingIcon?: IconName;
}

/** A small pill button, inverted while `aria-checked` or `aria-selected` is true. */
export function Chip({
  label,
  variant = 'surface',
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isSelected = props['aria-checked'] || props['aria-selected'];
  const { background, foreground } = BUTTON_COLORS[isSelected ? 'primary' : variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Text variant="label" color={foreground} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    minHeight: sizes.compact,
    paddingHorizontal: spacing.large,
    borderRadius: radii.full,
  },
});
