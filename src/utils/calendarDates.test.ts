import { countDates, formatDateRange, formatRelativeDate, getToday } from './calendarDates';

it.each([
  ['2027-06-10', '2027-06-10', 1],
  ['2027-03-01', '2027-03-31', 31],
  ['2028-02-28', '2028-03-01', 3],
])('counts %s to %s as %i dates', (startDate, endDate, expected) => {
  expect(countDates({ startDate, endDate })).toBe(expected);
});

it.each([
  ['2027-06-10', '2027-06-10', 'Thu 10 Jun'],
  ['2027-06-30', '2027-07-02', 'Wed 30 Jun – Fri 2 Jul'],
  ['2027-12-31', '2028-01-01', 'Fri 31 Dec – Sat 1 Jan 2028'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  ['2027-05-29', '3 days ago'],
  ['2027-06-01', 'today'],
  ['2027-06-02', 'tomorrow'],
  ['2027-06-15', 'in 14 days'],
])('describes %s as "%s" on 1 June', (date, expected) => {
  expect(formatRelativeDate(date, '2027-06-01')).toBe(expected);
});

it.each([
  ['Pacific/Pago_Pago', '2027-05-31'],
  ['Pacific/Kiritimati', '2027-06-02'],
])('gives today in %s as %s', (zone, expected) => {
  expect(getToday(zone)).toBe(expected);
});
