import { formatInstant } from './localTime';

function formatIn(viewerZone: string, startsAt: string, eventZone = 'Europe/Berlin') {
  return formatInstant(startsAt, { eventZone, viewerZone, is12HourClock: false });
}

it.each([
  ['2027-03-13T19:00:00+01:00', '13:00'],
  ['2027-03-14T19:00:00+01:00', '14:00'],
  ['2027-03-27T19:00:00+01:00', '14:00'],
  ['2027-03-28T19:00:00+02:00', '13:00'],
])('shows %s as %s in New York, whose clocks change before Berlin’s', (startsAt, expected) => {
  expect(formatIn('America/New_York', startsAt).time).toBe(expected);
});

describe.each(['2027-01-15', '2027-07-15'])('on %s', (today) => {
  it.each([
    ['skipped', '2027-03-28T03:30:00+02:00', '03:30', '01:30'],
    ['repeated', '2027-10-31T02:30:00+02:00', '02:30', '00:30'],
  ])('keeps the server’s instant for a %s time', (_kind, startsAt, berlinTime, utcTime) => {
    jest.setSystemTime(new Date(today));

    expect(formatIn('Europe/Berlin', startsAt).time).toBe(berlinTime);
    expect(formatIn('UTC', startsAt).time).toBe(utcTime);
  });
});

it.each([
  ['Asia/Tokyo', { day: 'Sat 1 Jan', time: '12:00', eventDay: 'Fri 31 Dec' }],
  ['America/Denver', { day: 'Fri 31 Dec', time: '20:00', eventDay: null }],
])('gives the event’s day in %s only if it differs', (zone, expected) => {
  expect(formatIn(zone, '2027-12-31T19:00:00-08:00', 'America/Los_Angeles')).toMatchObject(
    expected,
  );
});

// Whichever offset this runtime's zone data gives Vancouver, the other one disagrees with it.
it.each(['-07:00', '-08:00'])('trusts the offset %s in the event’s own zone', (offset) => {
  const zone = 'America/Vancouver';

  expect(formatIn(zone, `2027-12-10T19:00:00${offset}`, zone).time).toBe('19:00');
});

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
])('shows %s as %s on the 12-hour clock', (time, expected) => {
  const display = { eventZone: 'UTC', viewerZone: 'UTC', is12HourClock: true };

  expect(formatInstant(`2027-06-10T${time}:00Z`, display).time).toBe(expected);
});
