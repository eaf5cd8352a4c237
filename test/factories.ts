import { DateTime, Interval } from 'luxon';

import type * as Api from '@/services/api/generated';

export const SLUG = 'k3x9q2m7ab';
export const SHARE_URL = `https://supperday.example/e/${SLUG}`;
export const EDIT_TOKEN = 'e'.repeat(64);
export const ORGANIZER_TOKEN = 'f'.repeat(64);

export const HEAD_COUNT: Api.HeadCount = {
  total: 9,
  attendingCount: 7,
  guestCount: 2,
  extraSeatCount: 0,
  maybeCount: 1,
};

/** The fields of an event that is confirmed for Friday 11 June. */
export const CONFIRMED = {
  status: 'confirmed',
  confirmedDate: '2027-06-11',
  headCount: HEAD_COUNT,
} as const;

/** By default, Thursday 10 to Saturday 12 June 2027 at 19:00 in Berlin. */
export function buildEvent(fields: Partial<Api.EventDetails> = {}): Api.EventDetails {
  const { startDate = '2027-06-10', endDate = '2027-06-12', tz = 'Europe/Berlin' } = fields;
  return {
    slug: SLUG,
    title: 'Team dinner',
    place: 'Harbour Grill',
    startDate,
    endDate,
    meetTime: '19:00',
    tz,
    organizerName: 'Maya',
    coverId: 'pizza',
    replyByDate: null,
    status: 'open',
    confirmedDate: null,
    isPast: false,
    isFull: false,
    responseCount: 2,
    headCount: null,
    shareUrl: SHARE_URL,
    revision: 1,
    dates: Interval.fromDateTimes(
      DateTime.fromISO(`${startDate}T19:00`, { zone: tz }),
      DateTime.fromISO(`${endDate}T20:00`, { zone: tz }),
    )
      .splitBy({ days: 1 })
      .map(({ start }) => ({
        date: start!.toISODate(),
        startsAt: start!.toISO({ suppressMilliseconds: true }),
        isPast: fields.isPast ?? false,
      })),
    ...fields,
  };
}

export function buildOwnResponse(fields: Partial<Api.OwnResponse> = {}): Api.OwnResponse {
  const answers = { '2027-06-10': 'maybe', '2027-06-11': 'yes' } as const;
  return { id: 'sam', name: 'Sam', answers, votedOptionIds: [], ...fields };
}

export function buildRow(name: string, fields: Partial<Api.ResultsRow> = {}): Api.ResultsRow {
  return { id: name.toLowerCase(), name, displayName: name, answers: {}, ...fields };
}

/** By default, the answers of Sam and Lena, which recommend Friday 11 June. */
export function buildResults(fields: Partial<Api.Results> = {}): Api.Results {
  return {
    revision: 1,
    dates: [
      { date: '2027-06-10', yesCount: 0, maybeCount: 1, noCount: 1, score: 1 },
      { date: '2027-06-11', yesCount: 2, maybeCount: 0, noCount: 0, score: 4 },
      { date: '2027-06-12', yesCount: 0, maybeCount: 0, noCount: 0, score: 0 },
    ],
    rankedDates: ['2027-06-11', '2027-06-10', '2027-06-12'],
    recommendedDates: ['2027-06-11'],
    responses: [
      buildRow('Sam', { answers: buildOwnResponse().answers }),
      buildRow('Lena', { answers: { '2027-06-10': 'no', '2027-06-11': 'yes' } }),
    ],
    ...fields,
  };
}

export function buildOption(label: string, voteCount = 0, addedBy = 'lena'): Api.MenuOptionTally {
  return { id: label.toLowerCase(), label, voteCount, addedBy };
}

/** Lena's Sushi, and Sam's Tacos. */
export function buildMenu({ revision = 1, sushiVoteCount = 1 } = {}): Api.Menu {
  return {
    revision,
    options: [buildOption('Sushi', sushiVoteCount), buildOption('Tacos', 0, 'sam')],
  };
}

export function buildAttendance(fields: Partial<Api.Attendance> = {}): Api.Attendance {
  return { guestCount: 0, dietaryNeeds: [], note: '', isAttending: null, ...fields };
}

export function buildBookingSummary(): Api.BookingSummary {
  const samAttendance = buildAttendance({
    guestCount: 2,
    dietaryNeeds: ['nut_allergy'],
    note: 'Step-free table, please',
  });
  return {
    revision: 1,
    headCount: HEAD_COUNT,
    dietaryTotals: [{ need: 'nut_allergy', count: 1 }],
    attendees: [
      { id: 'sam', name: 'Sam', displayName: 'Sam', status: 'attending', ...samAttendance },
      { id: 'lena', name: 'Lena', displayName: 'Lena', status: 'maybe', ...buildAttendance() },
    ],
  };
}

/** 31 dates from 10 June, and 100 people who answered yes to each. */
export function buildLargestEvent() {
  const event = buildEvent({ endDate: '2027-07-10', responseCount: 100 });
  const answers = Object.fromEntries(event.dates.map(({ date }) => [date, 'yes' as const]));
  const responses = Array.from({ length: 100 }, (_, index) =>
    buildRow(`Guest ${index + 1}`, { answers }),
  );
  return { event, results: buildResults({ responses }) };
}
