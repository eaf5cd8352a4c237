import type { ReactNode } from 'react';

import type { EventDetails } from '@/services/api/generated';

import { Badge } from './ui/Badge';

export function StatusBadge({ event }: { event: EventDetails }): ReactNode {
  if (event.status === 'confirmed') {
    return <Badge label="Confirmed" tone="success" icon="checkmark-circle" />;
  }
  return event.isPast ? (
    <Badge label="Past" icon="time-outline" />
  ) : (
    <Badge label="Open" icon="ellipse" />
  );
}
