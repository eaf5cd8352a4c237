import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  isOffline: boolean;
  onRetry(): void;
}

/** Replaces content that could not be loaded and is not cached. */
export function ErrorState({ isOffline, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={
        isOffline
          ? 'This will load as soon as you’re connected again.'
          : 'Something went wrong on our side, or it took too long.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
