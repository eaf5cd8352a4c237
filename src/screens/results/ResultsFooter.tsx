import type { ReactNode } from 'react';

import { ConfirmDateButton } from '@/components/confirmDate/ConfirmDateButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { canAnswer, getAnswerActionLabel, isAcceptingAnswers } from '@/utils/eventStatus';

export function ResultsFooter({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { event, isOrganizer } = data;
  const params = { slug: event.slug };
  const hasAnswered = data.ownResponse !== null;
  const hasAnswerButton = canAnswer(event, hasAnswered);
  const hasConfirmButton = isOrganizer && isAcceptingAnswers(event);
  const isAnsweringNext = hasAnswerButton && !hasAnswered && !isOrganizer;

  return (
    <Footer note={isOffline && (hasAnswerButton || hasConfirmButton) && OFFLINE_NOTE}>
      {hasAnswerButton && (
        <Button
          fill
          label={getAnswerActionLabel(hasAnswered)}
          variant={isAnsweringNext ? 'primary' : 'secondary'}
          disabled={isOffline}
          onPress={() => navigation.navigate('Respond', params, { pop: true })}
        />
      )}
      {hasConfirmButton ? (
        <ConfirmDateButton data={data} />
      ) : (
        <Button
          fill
          label="View event"
          variant={isAnsweringNext ? 'secondary' : 'primary'}
          onPress={() => navigation.popTo('Event', params)}
        />
      )}
    </Footer>
  );
}
