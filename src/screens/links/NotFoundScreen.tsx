import type { ReactNode } from 'react';

import { StackScreen } from '@/components/ui/StackScreen';
import { UnavailableState } from '@/components/UnavailableState';

/** For a link whose slug is malformed. */
export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen>
      <UnavailableState code="event_not_found" />
    </StackScreen>
  );
}
