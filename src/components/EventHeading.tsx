import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';
import type { EventDetails } from '@/services/api/generated';

import { Cover } from './Cover';
import { Column, Row, WRAPPING_FILL_STYLE } from './ui/Stack';
import { Text } from './ui/Text';

/** An event's cover, title and place. Its child is an action, which wraps below a long title. */
export function EventHeading({
  event,
  children,
}: PropsWithChildren<{ event: EventDetails }>): ReactNode {
  return (
    <Row wrap>
      <Row gap="medium" style={WRAPPING_FILL_STYLE}>
        <Cover coverId={event.coverId} style={styles.cover} />
        <Column style={styles.text}>
          <Text variant="heading" role="heading">
            {event.title}
          </Text>
          <Text variant="detail" color="textMuted">
            {event.place}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { width: 58, height: 58, borderRadius: radii.field },
  text: { flexShrink: 1 },
});
