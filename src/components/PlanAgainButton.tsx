import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { Button } from './ui/Button';

interface PlanAgainButtonProps {
  slug: string;
  isCompact?: boolean;
}

/** Starts a new event with the details of a past one. */
export function PlanAgainButton({ slug, isCompact }: PlanAgainButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      fill
      label="Plan again"
      isCompact={isCompact}
      onPress={() => navigation.navigate('CreateEvent', { templateSlug: slug })}
    />
  );
}
