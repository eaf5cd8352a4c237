import type { EventData } from '@/hooks/useEventData';
import type { MenuOptionTally } from '@/services/api/generated';
import { isEventExpired } from '@/utils/eventStatus';

export function canDeleteOption(
  { event, isOrganizer, ownResponse }: EventData,
  option: MenuOptionTally,
): boolean {
  return !isEventExpired(event) && (isOrganizer || option.addedBy === ownResponse?.id);
}
