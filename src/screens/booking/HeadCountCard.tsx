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
import type { HeadCount } from '@/services/api/generated';
import { formatHeadCount, formatTableSize } from '@/utils/attendance';

import { useExtraSeats } from './useExtraSeats';

interface HeadCountCardProps {
  data: EventData;
  headCount: HeadCount;
}

export function HeadCountCard({ data, headCount }: HeadCountCardProps): ReactNode {
  const isOffline = useIsOffline();
  const { seatCount, saveSeatCount } = useExtraSeats(data.event.slug, headCount.extraSeatCount);
  const seatsCaption = data.ownResponse
    ? 'For people who didn’t answer.'
    : 'You didn’t answer, so add one for yourself.';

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
          value={seatCount}
          maxValue={MAX_EXTRA_SEAT_COUNT}
          disabled={isOffline}
          onChange={saveSeatCount}
        />
      </SectionHeading>
    </Card>
  );
}
