import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/useFormSubmission';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import type { EventDetails } from '@/services/api/generated';
import { EXPIRED_NOTE, isEventExpired } from '@/utils/eventStatus';

import { Button } from './ui/Button';
import { Footer } from './ui/Footer';

interface SaveFooterProps {
  submission: FormSubmission;
  /** The event that the form changes, if it exists already. */
  event?: EventDetails;
}

export function SaveFooter({ submission, event }: SaveFooterProps): ReactNode {
  const offlineNote = useIsOffline() && OFFLINE_NOTE;
  const note = event && isEventExpired(event) ? EXPIRED_NOTE : offlineNote;
  // The invalid field can be scrolled out of view.
  const error = submission.hasFieldErrors ? 'Check the highlighted fields' : undefined;

  return (
    <Footer note={note} error={error}>
      <Button
        fill
        label="Save"
        disabled={Boolean(note)}
        isLoading={submission.isSaving}
        onPress={submission.submitForm}
      />
    </Footer>
  );
}
