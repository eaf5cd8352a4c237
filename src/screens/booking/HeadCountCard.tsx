import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MAX_EXTRA_SEAT_COUNT } from '@/constants/limits';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import type { HeadCount } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { updateEvent } from '@/store/thunks/events';
import { formatHeadCount, formatTableSize } from '@/utils/attendance';

interface HeadCountCardProps {
  data: EventData;
  headCount: HeadCount;
}

export function HeadCountCard({ data, headCount }: HeadCountCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { runRequest, isPending } = useRequest();
  const seatsCaption = data.ownResponse
    ? 'For people who didn’t answer.'
    : 'You didn’t answer, so add one for yourself.';

  function saveExtraSeats(extraSeatCount: number): Promise<void> {
    return runRequest(() => dispatch(updateEvent(data.event.slug, { extraSeatCount })));
  }

  return (
    <Card gap="large">
      <Column gap="tiny">
        <Text variant="display" role="heading">
          {formatTableSize(headCount)}
        </Text>
        <Text color="textMuted">{formatHeadCount(headCount)}</Text>
      </Column>
      <Divider />
      <SectionHeading title="Extra seats" caption={isOffline ? OFFLINE_NOTE : seatsCaption}>
        <Stepper
          unit="extra seats"
          value={headCount.extraSeatCount}
          maxValue={MAX_EXTRA_SEAT_COUNT}
          disabled={isOffline || isPending}
          onChange={saveExtraSeats}
        />
      </SectionHeading>
    </Card>
  );
}
