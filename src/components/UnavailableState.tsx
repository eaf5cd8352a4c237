import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { UnavailableCode } from '@/services/api/errors';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';

export const UNAVAILABLE_CONTENT: Record<
  UnavailableCode,
  { icon: IconName; title: string; message: string }
> = {
  event_not_found: {
    icon: 'search-outline',
    title: 'Event not found',
    message: 'Check that you have the whole link, or ask the organiser to send it again.',
  },
  event_removed: {
    icon: 'trash-outline',
    title: 'This event was removed',
    message: 'The organiser deleted it, along with its answers and menu.',
  },
};

export function UnavailableState({ code }: { code: UnavailableCode }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState {...UNAVAILABLE_CONTENT[code]}>
      <Button label="Go to your plans" onPress={() => navigation.popToTop()} />
    </EmptyState>
  );
}
