import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { CONTROL_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'secondary', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  field: { background: 'field', foreground: 'text' },
  destructive: { background: 'noSurface', foreground: 'no' },
  translucent: { background: 'onCoverSurface', foreground: 'onCover' },
  disabled: { background: 'secondary', foreground: 'textMuted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  fill = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && styles.fill,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.tiny,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.compact },
  fill: { flex: 1, paddingHorizontal: spacing.tiny },
  label: { flexShrink: 1 },
});
