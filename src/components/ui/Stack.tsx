import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Fills a line of a `Row wrap`. With `flexShrink` too, Yoga ignores its width and never wraps. */
export const WRAPPING_FILL_STYLE = { flexGrow: 1, maxWidth: '100%' } as const;

/** Lays its children out vertically. */
export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Lays its children out horizontally, centred on one line. */
export function Row({ gap = 'small', wrap, style, ...props }: RowProps): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
