import type { ReactNode } from 'react';

import { ConfirmDateButton } from '@/components/confirmDate/ConfirmDateButton';
import { PlanAgainButton } from '@/components/PlanAgainButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { canAnswer, getAnswerActionLabel } from '@/utils/eventStatus';

export function OpenEventFooter({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const offlineNote = useIsOffline() && OFFLINE_NOTE;
  const { event, isOrganizer } = data;
  const hasAnswered = data.ownResponse !== null;

  if (event.isPast) {
    return (
      <Footer>
        <PlanAgainButton slug={event.slug} />
      </Footer>
    );
  }
  if (isOrganizer) {
    return (
      <Footer note={offlineNote}>
        <ConfirmDateButton data={data} />
      </Footer>
    );
  }
  const note = canAnswer(event, hasAnswered) ? offlineNote : 'This event is full';
  return (
    <Footer note={note}>
      <Button
        fill
        label={getAnswerActionLabel(hasAnswered)}
        disabled={Boolean(note)}
        onPress={() => navigation.navigate('Respond', { slug: event.slug }, { pop: true })}
      />
    </Footer>
  );
}
