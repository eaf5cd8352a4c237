import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Field, FIELD_CONTROL_STYLE } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** An empty value shows "Choose". */
  value: string;
  icon: IconName;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  label,
  value,
  icon,
  error,
  disabled,
  style,
  onPress,
}: PickerFieldProps): ReactNode {
  const text = value || 'Choose';
  const color = disabled || !value ? 'textMuted' : 'text';
  return (
    <Field label={label} error={error} style={style}>
      <Touchable aria-label={`${label}: ${text}`} disabled={disabled} onPress={onPress}>
        <Row style={FIELD_CONTROL_STYLE}>
          <Text color={color} style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} color={color} />
        </Row>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
});
