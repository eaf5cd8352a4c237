import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  Availability: { BUSY: 'busy', FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/New_York' }] }));

const getEventById = Calendar.ExpoCalendarEvent.get as jest.Mock;
const getCalendars = Calendar.getCalendars as jest.Mock;
const getDefaultCalendar = Calendar.getDefaultCalendarSync as jest.Mock;
const listEvents = Calendar.listEvents as jest.Mock;

const ENTRY = {
  title: 'Team dinner',
  location: 'Harbour Grill',
  notes: 'https://supperday.example/e/abcde12345',
  startDate: new Date('2027-06-10T17:00:00Z'),
  endDate: new Date('2027-06-10T19:00:00Z'),
  timeZone: 'Europe/Berlin',
};

function buildCalendar(id: string, overrides = {}) {
  const createEvent = jest.fn(async () => ({ id: `entry-in-${id}` }));
  return { id, allowsModifications: true, createEvent, ...overrides };
}

function buildEvent(overrides = {}) {
  return {
    id: 'stored-entry',
    title: 'Choir',
    startDate: '2027-06-10T16:00:00.000Z',
    endDate: '2027-06-10T18:00:00.000Z',
    allDay: false,
    availability: 'busy',
    status: 'confirmed',
    update: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => {
  getEventById.mockRejectedValue(new Error('Event not found'));
  getCalendars.mockResolvedValue([buildCalendar('default')]);
  listEvents.mockResolvedValue([]);
  getDefaultCalendar.mockImplementation(() => {
    if (Platform.OS === 'android') {
      throw new Error('getDefaultCalendar is not available on android');
    }
    return { id: 'default' };
  });
});

it.each([true, false])('resolves requestPermission to granted=%s', async (granted) => {
  (Calendar.requestCalendarPermissions as jest.Mock).mockResolvedValue({ granted });

  expect(await calendar.requestPermission()).toBe(granted);
});

describe('saveEntry', () => {
  it('creates the entry in the default calendar', async () => {
    const platformFields = Platform.OS === 'android' ? { isPrimary: true } : {};
    const defaultCalendar = buildCalendar('default', platformFields);
    getCalendars.mockResolvedValue([buildCalendar('work'), defaultCalendar]);

    expect(await calendar.saveEntry(ENTRY, null)).toBe('entry-in-default');
    expect(defaultCalendar.createEvent).toHaveBeenCalledWith(ENTRY);
  });

  it.each([{ allowsModifications: false }, { isVisible: false }])(
    'skips a default calendar with %j',
    async (overrides) => {
      const defaultCalendar = buildCalendar('default', { isPrimary: true, ...overrides });
      getCalendars.mockResolvedValue([defaultCalendar, buildCalendar('work')]);

      expect(await calendar.saveEntry(ENTRY, null)).toBe('entry-in-work');
    },
  );

  it('resolves to null if no calendar is writable', async () => {
    getCalendars.mockResolvedValue([buildCalendar('shared', { allowsModifications: false })]);
    listEvents.mockResolvedValue([buildEvent({ notes: ENTRY.notes })]);

    expect(await calendar.saveEntry(ENTRY, null)).toBeNull();
  });

  it('updates the entry with the known ID', async () => {
    const storedEvent = buildEvent();
    getEventById.mockResolvedValue(storedEvent);

    expect(await calendar.saveEntry(ENTRY, 'stored-entry')).toBe('stored-entry');
    expect(storedEvent.update).toHaveBeenCalledWith(ENTRY);
  });

  it('updates the entry with the same link after its ID has changed', async () => {
    const storedEvent = buildEvent({ notes: ENTRY.notes });
    listEvents.mockResolvedValue([buildEvent({ id: 'other-entry' }), storedEvent]);

    expect(await calendar.saveEntry(ENTRY, 'id-before-sync')).toBe('stored-entry');
    expect(storedEvent.update).toHaveBeenCalledWith(ENTRY);
  });

  it('creates a new entry after the user has deleted the old one', async () => {
    expect(await calendar.saveEntry(ENTRY, 'deleted-entry')).toBe('entry-in-default');
  });

  it('keeps the instants and uses UTC for a zone that the phone does not know', async () => {
    const defaultCalendar = buildCalendar('default');
    getCalendars.mockResolvedValue([defaultCalendar]);

    await calendar.saveEntry({ ...ENTRY, timeZone: 'Europe/New_City' }, null);

    expect(defaultCalendar.createEvent).toHaveBeenCalledWith({ ...ENTRY, timeZone: 'UTC' });
  });
});

describe('listBusyPeriods', () => {
  function listPeriodsWithEvent(overrides = {}) {
    listEvents.mockResolvedValue([buildEvent(overrides)]);
    return calendar.listBusyPeriods(ENTRY.startDate, ENTRY.endDate);
  }

  it('returns the ID, title and instants of a busy entry', async () => {
    expect(await listPeriodsWithEvent()).toEqual([
      {
        id: 'stored-entry',
        title: 'Choir',
        startDate: new Date('2027-06-10T16:00:00Z'),
        endDate: new Date('2027-06-10T18:00:00Z'),
      },
    ]);
  });

  it.each([
    { availability: 'free' },
    { status: 'canceled' },
    { allDay: true, availability: 'notSupported' },
  ])('leaves out an entry with %j', async (overrides) => {
    expect(await listPeriodsWithEvent(overrides)).toEqual([]);
  });

  it('gives an untitled entry an empty title', async () => {
    expect(await listPeriodsWithEvent({ title: null })).toMatchObject([{ title: '' }]);
  });

  it('spans an all-day entry from local midnight to local midnight', async () => {
    const nativeTime = Platform.OS === 'android' ? '00:00:00.000Z' : '04:00:00.000Z';

    const periods = await listPeriodsWithEvent({
      allDay: true,
      startDate: `2027-06-10T${nativeTime}`,
      endDate: `2027-06-11T${nativeTime}`,
    });

    expect(periods).toMatchObject([
      {
        startDate: new Date('2027-06-10T00:00-04:00'),
        endDate: new Date('2027-06-11T00:00-04:00'),
      },
    ]);
  });
});
