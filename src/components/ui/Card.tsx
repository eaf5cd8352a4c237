import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Column } from './Stack';

interface CardProps extends ComponentProps<typeof Column> {
  /** For a card that overlaps another. In the dark theme a shadow alone does not separate them. */
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isRaised ? colors.surfaceRaised : colors.surface;
  return <Column style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card, boxShadow: shadows.card },
});
