import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon: IconName;
  tone?: Tone;
}

/** An inline message. Its children are actions, shown below it. */
export function Notice({ message, icon, tone = 'warning', children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <Column
      gap="medium"
      style={[
        styles.notice,
        Boolean(children) && styles.withActions,
        { backgroundColor: colors[background] },
      ]}
    >
      <Row accessible role="alert" aria-live="polite">
        <Icon name={icon} size={18} color={foreground} />
        <Column fill>
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.field },
  withActions: { paddingVertical: spacing.medium },
});
