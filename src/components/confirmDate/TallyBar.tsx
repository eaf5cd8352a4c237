import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { DateTally } from '@/services/api/generated';

interface TallyBarProps {
  tally: DateTally;
  responseCount: number;
}

export function TallyBar({ tally, responseCount }: TallyBarProps): ReactNode {
  const { colors } = useTheme();
  const { yesCount, maybeCount, noCount } = tally;
  const segments = [
    { color: colors.yesBar, count: yesCount },
    { color: colors.maybeBar, count: maybeCount },
    { color: colors.noBar, count: noCount },
    // With no responses, the unanswered segment fills the bar.
    { color: colors.track, count: Math.max(responseCount, 1) - yesCount - maybeCount - noCount },
  ];

  return (
    <View style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ color, count }) => (
          <View key={color} style={[styles.segment, { flex: count, backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 6, borderRadius: radii.full },
});
