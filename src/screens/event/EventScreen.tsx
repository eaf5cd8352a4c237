import type { ReactNode } from 'react';

import { EventLoader } from '@/components/EventLoader';
import type { RouteProps } from '@/constants/routes';

import { ConfirmedEvent } from './ConfirmedEvent';
import { OpenEvent } from './OpenEvent';

export function EventScreen({ route }: RouteProps<'Event'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} skeletonHeights={[76, 68, 80, 160]}>
      {(data) =>
        data.confirmedDate ? (
          <ConfirmedEvent data={data} confirmedDate={data.confirmedDate} />
        ) : (
          <OpenEvent data={data} />
        )
      }
    </EventLoader>
  );
}
