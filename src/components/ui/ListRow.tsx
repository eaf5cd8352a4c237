import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row, WRAPPING_FILL_STYLE } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 96;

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
  // With large text, the trailing control wraps below the label.
  const flexBasis = MIN_TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const caption = disabledReason ?? description;

  const content = (
    <Row wrap gap="medium" style={styles.row}>
      <Icon name={icon} size={22} color={color} />
      <Column style={[styles.text, { flexBasis }]}>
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
  row: { minHeight: sizes.row, alignContent: 'center', justifyContent: 'flex-end', rowGap: 0 },
  text: { ...WRAPPING_FILL_STYLE, paddingVertical: spacing.small },
});
