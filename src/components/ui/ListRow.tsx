import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Disables the row and replaces its description. */
  disabledReason?: string;
  onPress?(): void;
}

/** A row of a ListCard. Its children are shown at the trailing edge. */
export function ListRow({
  icon,
  label,
  description,
  isDestructive = false,
  disabledReason,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const enabledColor = isDestructive ? 'no' : 'text';
  const color = disabledReason ? 'textMuted' : enabledColor;
  const caption = disabledReason ?? description;

  const content = (
    <Row gap="medium" style={styles.row}>
      <Icon name={icon} size={22} color={color} />
      <Column fill style={styles.text}>
        <Text color={color}>{label}</Text>
        {caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      disabled={disabledReason !== undefined}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row },
  text: { paddingVertical: spacing.small },
});
