import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
}

const BORDER_WIDTH = 1.5;

/** The size and padding of a control inside a Field. */
export const FIELD_CONTROL_STYLE = {
  minHeight: sizes.control - 2 * BORDER_WIDTH,
  paddingHorizontal: 14,
};

/** A label, a tinted box around a control, and the control's error. */
export function Field({ label, error, isFocused, style, children }: FieldProps): ReactNode {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.field;
  const borderColor = error ? colors.no : validBorderColor;

  return (
    <Column style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Column style={[styles.box, { backgroundColor: colors.field, borderColor }]}>
        {children}
      </Column>
      {error && <FieldError message={error} />}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row gap="tiny" accessible role="alert">
      <Icon name="alert-circle" size={16} color="no" />
      <Text variant="label" color="no" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { borderWidth: BORDER_WIDTH, borderRadius: radii.field, overflow: 'hidden' },
  errorText: { flexShrink: 1 },
});
