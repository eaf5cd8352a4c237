import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/connectionSlice';

/** The reason shown beside a write that is disabled while offline. */
export const OFFLINE_NOTE = 'Needs connection';

/** True without a network, and while the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
