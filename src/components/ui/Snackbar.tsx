import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useSnackbar, useSnackbarContent } from '@/context/SnackbarContext';
import { useTheme } from '@/context/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Draws the current message just above its parent. */
export function Snackbar(): ReactNode {
  const { colors } = useTheme();
  const content = useSnackbarContent();
  const showSnackbar = useSnackbar();
  if (!content) {
    return null;
  }
  const { message, action } = content;

  function runAction(): void {
    showSnackbar(null);
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[
        styles.snackbar,
        { backgroundColor: colors.primary, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Text variant="label" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="label" color="star">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    bottom: '100%',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.medium,
    paddingHorizontal: spacing.large,
    borderRadius: radii.field,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 14 },
  action: { minHeight: sizes.compact, justifyContent: 'center' },
});
