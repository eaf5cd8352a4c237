import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onClose(isConfirmed: boolean): void;
}

/** An overlay and not a Modal, because iOS cannot present one while a sheet is still closing. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: DialogProps): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose(false);
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}
      onAccessibilityEscape={() => onClose(false)}
    >
      <Card gap="gutter" style={styles.card}>
        <ScrollView contentContainerStyle={styles.text} alwaysBounceVertical={false}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <Column gap="small">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button label={cancelLabel} variant="field" onPress={() => onClose(false)} />
        </Column>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.section },
  card: { width: '100%', maxWidth: 360, maxHeight: '85%' },
  text: { gap: spacing.small },
});
