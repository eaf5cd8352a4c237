import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.compact,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[props.disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size > sizes.control ? 32 : 22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.5 },
});
