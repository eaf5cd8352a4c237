import { getZoneCity, resolveZone } from './timeZones';

it.each([null, '', 'Etc/Unknown', 'GMT+1', '+01:00'])('falls back from the zone %j', (zone) => {
  expect(resolveZone(zone, 'Europe/Berlin')).toBe('Europe/Berlin');
});

it.each(['UTC', 'Asia/Calcutta', 'Europe/Kyiv'])('accepts the zone %s', (zone) => {
  expect(resolveZone(zone, 'Europe/Berlin')).toBe(zone);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Europe/Kiev', 'Kyiv'],
  ['UTC', 'UTC'],
])('names %s as %s', (zone, expected) => {
  expect(getZoneCity(zone)).toBe(expected);
});
