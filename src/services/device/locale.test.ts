import * as Localization from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const getCalendars = Localization.getCalendars as jest.Mock;

it.each(['Europe/Berlin', 'GMT+1', null])('returns the zone %s as reported', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(locale.getTimeZone()).toBe(timeZone);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday=%s to the index %s', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(locale.getFirstWeekday()).toBe(expectedIndex);
});
