/** Reads that need a token. Their replies are never written to the device's storage. */
import { skipToken } from '@reduxjs/toolkit/query';

import { api, REFETCH_OPTIONS } from '@/services/api/api';
import type { Attendance, BookingSummary } from '@/services/api/generated';

import type { EventData } from './useEventData';

export interface PrivateRead<Reply> {
  /** Undefined while loading, and if this device has no right to it. */
  currentData?: Reply;
  isError: boolean;
  refetch(): unknown;
}

export function useBookingSummary({ event, isOrganizer }: EventData): PrivateRead<BookingSummary> {
  const argument = isOrganizer ? { slug: event.slug } : skipToken;
  return api.useGetBookingSummaryQuery(argument, REFETCH_OPTIONS);
}

export function useAttendance({ ownResponse }: EventData): PrivateRead<Attendance> {
  const argument = ownResponse ? { id: ownResponse.id } : skipToken;
  return api.useGetAttendanceQuery(argument, REFETCH_OPTIONS);
}
