import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DietaryTotal } from '@/services/api/generated';
import { formatDietaryTotal, isAllergy } from '@/utils/attendance';

import { Badge } from './ui/Badge';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Row } from './ui/Stack';
import { Text } from './ui/Text';

/** For the organiser only. It renders nothing if `totals` is empty. */
export function DietaryTotalsCard({ totals }: { totals: DietaryTotal[] }): ReactNode {
  if (totals.length === 0) {
    return null;
  }
  return (
    <Card gap="medium" style={styles.card}>
      <Row wrap style={styles.heading}>
        <Text variant="subheading" role="heading">
          Dietary needs
        </Text>
        <Row gap="tiny">
          <Icon name="lock-closed-outline" size={14} color="textMuted" />
          <Text variant="detail" color="textMuted">
            Only you see this
          </Text>
        </Row>
      </Row>
      <Row wrap>
        {totals.map((total) =>
          isAllergy(total.need) ? (
            <Badge
              key={total.need}
              label={formatDietaryTotal(total)}
              tone="warning"
              icon="warning-outline"
            />
          ) : (
            <Badge key={total.need} label={formatDietaryTotal(total)} />
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16 },
  heading: { justifyContent: 'space-between' },
});
