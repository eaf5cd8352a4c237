import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Card } from './Card';

/** A loading card: a heading, and a pulsing block for each of `blockHeights`. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = colors.secondary;

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Animated.View style={[styles.blocks, pulseStyle]}>
        <View style={[styles.block, styles.heading, { backgroundColor }]} />
        {blockHeights.map((height, index) => (
          <View key={index} style={[styles.block, { height, backgroundColor }]} />
        ))}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.medium },
  block: { borderRadius: radii.field },
  heading: { width: '55%', height: 24 },
});
