import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Column } from './Stack';

/** A tinted area inside a card. */
export function Panel({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  const { colors } = useTheme();
  return <Column style={[styles.panel, { backgroundColor: colors.field }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 14, paddingVertical: spacing.medium, borderRadius: radii.field },
});
