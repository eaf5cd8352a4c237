import { useRef, useState } from 'react';

import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { updateEvent } from '@/store/thunks/events';
import { TaskQueue } from '@/utils/taskQueue';

interface ExtraSeats {
  seatCount: number;
  saveSeatCount(seatCount: number): Promise<void>;
}

/** Shows each tap at once, and sends one request at a time, which ends on the last count tapped. */
export function useExtraSeats(slug: string, savedCount: number): ExtraSeats {
  const dispatch = useAppDispatch();
  const { runRequest } = useRequest();
  const [queue] = useState(() => new TaskQueue());
  const [unsavedCount, setUnsavedCount] = useState<number | null>(null);
  const tapCount = useRef(0);

  function saveSeatCount(extraSeatCount: number): Promise<void> {
    const tapNumber = ++tapCount.current;
    const isLastTap = (): boolean => tapNumber === tapCount.current;
    setUnsavedCount(extraSeatCount);

    return queue.enqueueTask(async () => {
      if (isLastTap()) {
        await runRequest(() => dispatch(updateEvent(slug, { extraSeatCount })));
      }
      if (isLastTap()) {
        setUnsavedCount(null);
      }
    });
  }

  return { seatCount: unsavedCount ?? savedCount, saveSeatCount };
}
