import { useDevice } from '@/context/DeviceContext';
import { buildConfirmationMessage, buildInvitationMessage } from '@/utils/shareMessages';

import type { EventData } from './useEventData';

/** Opens the share sheet with the invitation or, once there is one, the confirmed date. */
export function useShareEvent({
  event,
  confirmedDate,
  display,
}: EventData): () => Promise<unknown> {
  const { sharing } = useDevice();

  return () =>
    sharing.shareMessage(
      confirmedDate
        ? buildConfirmationMessage(event, confirmedDate, display.is12HourClock)
        : buildInvitationMessage(event),
    );
}
