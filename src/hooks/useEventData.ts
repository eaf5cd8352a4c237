import { useMemo } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { api, REFETCH_OPTIONS } from '@/services/api/api';
import { getUnavailableCode, type UnavailableCode } from '@/services/api/errors';
import type { EventDetails, Menu, OwnResponse, Results } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsOrganizer, selectOwnResponse, selectResponseId } from '@/store/selectors';
import type { TimeDisplay } from '@/utils/localTime';
import { buildPollDates, type PollDate } from '@/utils/pollDates';
import { resolveZone } from '@/utils/timeZones';

/** Everything that a screen shows about one event. */
export interface EventData {
  event: EventDetails;
  results: Results;
  menu: Menu;
  ownResponse: OwnResponse | null;
  isOrganizer: boolean;
  display: TimeDisplay;
  dates: PollDate[];
  /** The first recommended date. */
  bestDate: PollDate | undefined;
  confirmedDate: PollDate | undefined;
  /** Whether this is cached data whose refetch failed. */
  hasRefreshFailed: boolean;
}

interface EventQuery {
  /** Undefined until every read has loaded, from the server or from the cache. */
  data: EventData | undefined;
  unavailableCode: UnavailableCode | null;
  hasError: boolean;
}

export function useEventData(slug: string): EventQuery {
  const deviceZone = useDevice().locale.getTimeZone();
  const is12HourClock = useAppSelector((state) => state.settings.is12HourClock);
  const isOrganizer = useAppSelector((state) => selectIsOrganizer(state, slug));
  const hasAnswered = useAppSelector((state) => selectResponseId(state, slug) !== null);
  const ownResponse = useAppSelector((state) => selectOwnResponse(state, slug) ?? null);
  const storedCode = useAppSelector((state) => state.entries[slug]?.unavailableCode ?? null);

  const eventQuery = api.useGetEventQuery({ slug }, REFETCH_OPTIONS);
  const resultsQuery = api.useGetResultsQuery({ slug }, REFETCH_OPTIONS);
  const menuQuery = api.useGetMenuQuery({ slug }, REFETCH_OPTIONS);
  const responseQuery = api.useGetOwnResponseQuery(
    { slug },
    { ...REFETCH_OPTIONS, skip: !hasAnswered },
  );
  const event = eventQuery.currentData;
  const results = resultsQuery.currentData;
  const menu = menuQuery.currentData;

  const poll = useMemo(() => {
    if (!event || !results) {
      return undefined;
    }
    const viewerZone = resolveZone(deviceZone, event.tz);
    const display = { eventZone: event.tz, viewerZone, is12HourClock };
    const dates = buildPollDates(event, results, display);
    const bestDate = dates.find(({ date }) => date === results.recommendedDates[0]);
    const confirmedDate = dates.find(({ isConfirmed }) => isConfirmed);
    return { event, results, display, dates, bestDate, confirmedDate };
  }, [event, results, deviceZone, is12HourClock]);

  const hasError = [eventQuery, resultsQuery, menuQuery, responseQuery].some(
    ({ isError }) => isError,
  );
  const isLoaded = poll && menu && (ownResponse || !hasAnswered);
  return {
    data: isLoaded
      ? { ...poll, menu, ownResponse, isOrganizer, hasRefreshFailed: hasError }
      : undefined,
    unavailableCode: getUnavailableCode(eventQuery.error) ?? storedCode,
    hasError,
  };
}
