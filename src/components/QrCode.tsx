import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label, size }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors.qrCodeSurface;
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { backgroundColor }]}>
      <QRCode value={value} size={size} color={colors.qrCode} backgroundColor={backgroundColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: spacing.small, borderRadius: radii.cell },
});
