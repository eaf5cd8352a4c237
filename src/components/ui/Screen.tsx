import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type GradientName, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

import { Snackbar } from './Snackbar';

interface ScreenProps extends PropsWithChildren {
  backgroundColor?: 'background' | 'surface';
  gradient?: GradientName;
  /** For a screen whose top is dark in both themes. */
  hasLightStatusBar?: boolean;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** The content scrolls behind the floating tab bar, and the snackbar stays above it. */
  hasTabBar?: boolean;
}

export function Screen({
  backgroundColor = 'background',
  gradient,
  hasLightStatusBar = gradient === 'ticket',
  footer,
  hasTabBar = false,
  children,
}: ScreenProps): ReactNode {
  const { colors, gradients, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const isFocused = useIsFocused();
  // The keyboard covers the bottom inset, so the footer's padding for it slides behind.
  const keyboardOverlap = Math.max(insets.bottom - spacing.medium, 0);

  return (
    <View
      style={[styles.screen, { backgroundColor: colors[backgroundColor], paddingTop: insets.top }]}
    >
      {isFocused && <StatusBar style={isDark || hasLightStatusBar ? 'light' : 'dark'} />}
      {gradient && <LinearGradient {...gradients[gradient]} style={StyleSheet.absoluteFill} />}
      <View style={styles.screen}>{children}</View>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }} style={hasTabBar && styles.overlay}>
        {isFocused && <Snackbar />}
        {footer || (
          <View style={[styles.spacer, { height: hasTabBar ? tabBarHeight : insets.bottom }]} />
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  spacer: { pointerEvents: 'none' },
});
