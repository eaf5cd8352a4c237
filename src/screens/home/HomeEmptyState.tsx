import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CoverFan } from './CoverFan';
import type { HomeSection } from './homeSections';

interface HomeEmptyStateProps {
  section: HomeSection;
  hasEvents: boolean;
}

export function HomeEmptyState({ section, hasEvents }: HomeEmptyStateProps): ReactNode {
  const navigation = useAppNavigation();

  if (section === 'past') {
    return (
      <EmptyState
        icon="time-outline"
        title="No past plans"
        message="Events move here once their dates have gone by."
      />
    );
  }
  return (
    <EmptyState
      illustration={<CoverFan />}
      title={hasEvents ? 'Nothing coming up' : 'No plans yet'}
      message="Pick some dates, share one link and see which evening suits everyone."
    >
      <Button label="Create event" onPress={() => navigation.navigate('CreateEvent')} />
    </EmptyState>
  );
}
