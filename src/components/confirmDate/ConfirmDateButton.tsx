import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDevice } from '@/context/DeviceContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { updateEvent } from '@/store/thunks/events';

import { ConfirmDateSheet } from './ConfirmDateSheet';

interface ConfirmDateButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  data: EventData;
}

/** Opens the Confirm date sheet, and shows the Event screen once a date is confirmed. */
export function ConfirmDateButton({ data, ...buttonProps }: ConfirmDateButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { haptics } = useDevice();
  const { runRequest, isPending } = useRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { slug } = data.event;

  async function confirmDate(confirmedDate: string): Promise<void> {
    setIsSheetOpen(false);
    await runRequest(async () => {
      await dispatch(updateEvent(slug, { status: 'confirmed', confirmedDate }));
      haptics.playSuccess();
      navigation.navigate('Event', { slug }, { pop: true });
    });
  }

  return (
    <>
      <Button
        fill
        label="Confirm date"
        disabled={isOffline}
        isLoading={isPending}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <ConfirmDateSheet
        data={data}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={confirmDate}
      />
    </>
  );
}
