import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Column } from './Stack';

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  const { colors } = useTheme();
  return <Column style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card, boxShadow: shadows.card },
});
