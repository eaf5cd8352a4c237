import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface TicketRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  caption: string;
  onPress?(): void;
}

export function TicketRow({ icon, title, caption, onPress, children }: TicketRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <Row gap="medium" style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.field }]}>
        <Icon name={icon} />
      </View>
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      <Row gap="tiny">
        {children}
        {onPress && <Icon name="chevron-forward" size={16} />}
      </Row>
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={`${title}, ${caption}`} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7 },
  icon: { padding: spacing.medium, borderRadius: radii.full },
});
