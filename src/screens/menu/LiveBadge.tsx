import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useAppSelector } from '@/store/hooks';

export function LiveBadge(): ReactNode {
  const isConnected = useAppSelector((state) => state.connection.isSocketConnected);
  return isConnected ? (
    <Badge label="Live" tone="success" icon="ellipse" />
  ) : (
    <Badge label="Reconnecting" tone="warning" icon="ellipse" />
  );
}
