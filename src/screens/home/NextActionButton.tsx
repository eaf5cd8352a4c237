import type { ReactNode } from 'react';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { ConfirmDateButton } from '@/components/confirmDate/ConfirmDateButton';
import { PlanAgainButton } from '@/components/PlanAgainButton';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';

interface NextScreen {
  label: string;
  screen: 'Share' | 'Respond' | 'Menu' | 'Results';
}

export function NextActionButton({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const { event, confirmedDate, isOrganizer } = data;

  if (event.isPast) {
    return <PlanAgainButton slug={event.slug} isCompact />;
  }
  if (confirmedDate) {
    return <AddToCalendarButton event={event} confirmedDate={confirmedDate} isCompact />;
  }
  if (isOrganizer && event.responseCount > (data.ownResponse ? 1 : 0)) {
    return <ConfirmDateButton data={data} isCompact />;
  }
  const { label, screen } = getNextScreen(data);
  const openScreen = (): void => navigation.navigate(screen, { slug: event.slug });
  return <Button fill isCompact label={label} onPress={openScreen} />;
}

function getNextScreen({ isOrganizer, ownResponse, menu }: EventData): NextScreen {
  if (isOrganizer) {
    return { label: 'Invite your group', screen: 'Share' };
  }
  // A change of range can leave a response with no answers.
  if (!ownResponse || Object.keys(ownResponse.answers).length === 0) {
    return { label: 'Add my answers', screen: 'Respond' };
  }
  if (menu.options.length > 0 && ownResponse.votedOptionIds.length === 0) {
    return { label: 'Vote on the menu', screen: 'Menu' };
  }
  return { label: 'See results', screen: 'Results' };
}
