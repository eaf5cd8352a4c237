import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { FieldError } from './Field';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FooterProps extends PropsWithChildren {
  /** Why the action is disabled. */
  note?: string | false;
  error?: string;
  isTransparent?: boolean;
}

/** A screen's pinned actions. */
export function Footer({ note, error, isTransparent = false, children }: FooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  };

  return (
    <Column
      gap="small"
      style={[
        styles.footer,
        !isTransparent && surfaceStyle,
        { paddingBottom: Math.max(insets.bottom, spacing.medium) },
      ]}
    >
      {error && <FieldError message={error} />}
      {note && (
        <Text variant="caption" color="textMuted" align="center">
          {note}
        </Text>
      )}
      {children && <Row style={styles.actions}>{children}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
  actions: { gap: 10 },
});
