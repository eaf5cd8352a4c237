/** Sample events, one for each state, created through the real API. */
import type { DateTime } from 'luxon';

import type { Answer, AttendanceInput, EventCreate } from '@/services/api/generated';
import { addDays, type DateRange, formatIsoDate } from '@/utils/calendarDates';
import type { EventLink } from '@/utils/eventLinks';

import type { ApiClient, CreatedEvent, CreatedResponse } from '../ApiClient';

/** Resolves to the link with which a device takes its part in the event. */
type DemoFactory = (api: ApiClient, now: DateTime) => Promise<EventLink>;

const ANSWERS_BY_LETTER: Record<string, Answer> = { y: 'yes', m: 'maybe', n: 'no' };

// `letters` has one answer for each date, and "-" for none.
const PEOPLE: { name: string; letters: string; attendance?: Partial<AttendanceInput> }[] = [
  { name: 'Maya', letters: 'ymyyn' },
  { name: 'Sam', letters: 'nyyym', attendance: { guestCount: 1 } },
  { name: 'Priya', letters: 'm-yyy', attendance: { dietaryNeeds: ['vegetarian'] } },
  { name: 'Jonas', letters: 'ynmyn', attendance: { guestCount: 1, note: 'We may be late' } },
  { name: 'Ana', letters: 'nmyy-', attendance: { dietaryNeeds: ['vegetarian', 'gluten_free'] } },
  { name: 'Leo', letters: '-ynyy', attendance: { dietaryNeeds: ['nut_allergy'] } },
  { name: 'Sam', letters: 'mnymm' },
  { name: 'Noor', letters: 'nymyy' },
];

const VOTE_COUNTS = {
  Sushi: 6,
  'Wood-fired pizza': 4,
  'Thai green curry': 3,
  'Tapas to share': 1,
  Burgers: 0,
};

export const DEMO_EVENTS = {
  'Open, as its organiser': async (api, now) => (await createDinner(api, now)).organizerLink,

  'Open, not yet answered': async (api, now) => {
    const { event } = await createDinner(api, now, {
      replyByDate: formatIsoDate(now.plus({ days: 7 })),
    });
    return { slug: event.slug, tokens: {} };
  },

  'No answers yet': async (api, now) => {
    const event = await api.createEvent({
      ...getRange(now, 3),
      title: 'Taco night',
      coverId: 'tacos',
    });
    return { slug: event.slug, tokens: { organizerToken: event.token } };
  },

  'Confirmed, as its organiser': async (api, now) => {
    const { event, organizerLink } = await createDinner(api, now, {
      title: 'Launch party',
      coverId: 'pasta',
    });
    await api.confirmEvent(event, addDays(event.startDate, 3));
    return organizerLink;
  },

  'Confirmed, in another zone': async (api, now) => {
    const { event, participantLink } = await createDinner(api, now, {
      title: 'Ana’s birthday',
      place: 'Kiku Sushi Bar',
      organizerName: 'Ana',
      coverId: 'sushi',
      tz: 'America/Los_Angeles',
    });
    await api.confirmEvent(event, addDays(event.startDate, 3));
    return participantLink;
  },

  'Full, 31 dates and 100 people': async (api, now) => {
    const event = await api.createEvent({
      ...getRange(now, 31),
      title: 'The whole company’s long-awaited end-of-quarter celebration',
      place: 'The Old Customs House Brasserie and Oyster Bar, 12–14 Harbour Quay, Second Floor',
      coverId: 'ramen',
    });
    const name = 'Maximiliana Wolfeschlegelstein';
    await api.createResponse(event, { name });
    await api.createResponse(event, { name });
    await api.createResponses(event, 98);
    return { slug: event.slug, tokens: { organizerToken: event.token } };
  },

  Past: async (api, now) => {
    // The API refuses past dates. These zones are 25 hours apart, so the move ends the event's day.
    const date = formatIsoDate(now.setZone('Pacific/Pago_Pago'));
    const event = await api.createEvent({
      title: 'Book club',
      coverId: 'dessert',
      startDate: date,
      endDate: date,
      tz: 'Pacific/Pago_Pago',
    });
    await api.createResponses(event, 4);
    await api.updateEvent(event, { tz: 'Pacific/Kiritimati' });
    return { slug: event.slug, tokens: { organizerToken: event.token } };
  },

  Removed: async (api, now) => {
    const event = await api.createEvent(getRange(now, 3));
    await api.deleteEvent(event);
    return { slug: event.slug, tokens: {} };
  },
} satisfies Record<string, DemoFactory>;

interface Dinner {
  event: CreatedEvent;
  organizerLink: EventLink;
  participantLink: EventLink;
}

/** Creates an event with five dates, eight responses and a menu. Both links are the first person's. */
async function createDinner(
  api: ApiClient,
  now: DateTime,
  overrides: Partial<EventCreate> = {},
): Promise<Dinner> {
  const event = await api.createEvent({ ...getRange(now, 5), ...overrides });
  const responses: CreatedResponse[] = [];
  for (const { name, letters, attendance = {} } of PEOPLE) {
    const response = await api.createResponse(event, {
      name,
      answers: parseAnswers(event, letters),
    });
    await api.saveAttendance(response, attendance);
    responses.push(response);
  }
  for (const [label, voteCount] of Object.entries(VOTE_COUNTS)) {
    const option = await api.createOption(event, event, label);
    // The first person votes only for the most popular options.
    const voters =
      voteCount > 3 ? responses.slice(0, voteCount) : responses.slice(1, voteCount + 1);
    await Promise.all(voters.map((voter) => api.setVote(option, voter)));
  }
  const editToken = responses[0]?.token;
  return {
    event,
    organizerLink: { slug: event.slug, tokens: { editToken, organizerToken: event.token } },
    participantLink: { slug: event.slug, tokens: { editToken } },
  };
}

function parseAnswers(event: CreatedEvent, letters: string): Record<string, Answer> {
  const pairs = event.dates.map(({ date }, index) => [
    date,
    ANSWERS_BY_LETTER[letters.charAt(index)],
  ]);
  return Object.fromEntries(pairs.filter(([, answer]) => answer));
}

function getRange(now: DateTime, dateCount: number): DateRange {
  const startDate = formatIsoDate(now.plus({ days: 11 }));
  return { startDate, endDate: addDays(startDate, dateCount - 1) };
}
