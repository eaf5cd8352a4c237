import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import type { EventData } from '@/hooks/useEventData';

import { Avatar } from './ui/Avatar';
import { Card } from './ui/Card';
import { Column } from './ui/Stack';
import { COMPACT_FONT_SCALE, Text } from './ui/Text';

export function OrganizerPill({ data }: { data: EventData }): ReactNode {
  return (
    <Card isRaised accessible gap="small" style={styles.pill}>
      <Avatar name={data.event.organizerName} />
      <Column style={styles.text}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {data.event.organizerName}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {data.isOrganizer ? 'You’re organising' : 'Organiser'}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    padding: 6,
    paddingRight: spacing.medium,
    borderRadius: radii.full,
  },
  text: { flexShrink: 1 },
});
