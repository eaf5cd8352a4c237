import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import type { EventData } from '@/hooks/useEventData';
import { canAnswer, EXPIRED_NOTE, isEventExpired } from '@/utils/eventStatus';

import { AddOptionFooter } from './AddOptionFooter';

interface MenuFooterProps {
  data: EventData;
  onAnswer(): void;
  onOptionAdded(): void;
}

export function MenuFooter({ data, onAnswer, onOptionAdded }: MenuFooterProps): ReactNode {
  const { event, isOrganizer, ownResponse } = data;

  if (isEventExpired(event)) {
    return <Footer note={EXPIRED_NOTE} />;
  }
  if (isOrganizer || ownResponse) {
    return <AddOptionFooter data={data} onAdded={onOptionAdded} />;
  }
  if (!canAnswer(event, false)) {
    return <Footer note="Only people who answered can vote or suggest a dish" />;
  }
  return (
    <Footer>
      <Button fill label="Answer to vote" onPress={onAnswer} />
    </Footer>
  );
}
