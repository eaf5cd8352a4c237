import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** A plural noun for the buttons' labels, such as `guests`. */
  unit: string;
  value: number;
  maxValue: number;
  disabled?: boolean;
  onChange(value: number): void;
}

export function Stepper({ unit, value, maxValue, disabled, onChange }: StepperProps): ReactNode {
  function changeValue(newValue: number): void {
    AccessibilityInfo.announceForAccessibility(String(newValue));
    onChange(newValue);
  }

  return (
    <Row gap="tiny">
      <IconButton
        icon="remove"
        label={`Fewer ${unit}`}
        variant="primary"
        disabled={disabled || value <= 0}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" aria-label={`${value} ${unit}`} style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${unit}`}
        variant="primary"
        disabled={disabled || value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
