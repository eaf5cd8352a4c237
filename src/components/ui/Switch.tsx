import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.track }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.compact, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
