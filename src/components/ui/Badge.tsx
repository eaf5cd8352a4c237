import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { CONTROL_FONT_SCALE, Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <Row style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 8 : 14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 5, minHeight: 26, paddingHorizontal: 10, borderRadius: radii.full },
});
