import { getQuickRanges } from './quickRanges';

it.each([
  ['2027-06-01', 'This weekend', '2027-06-04', '2027-06-06'],
  ['2027-06-06', 'This weekend', '2027-06-06', '2027-06-06'],
  ['2027-06-06', 'Next week', '2027-06-07', '2027-06-13'],
  ['2027-06-07', 'Next week', '2027-06-14', '2027-06-20'],
])('on %s, gives "%s" as %s to %s', (today, label, startDate, endDate) => {
  expect(getQuickRanges(today)).toContainEqual({ label, range: { startDate, endDate } });
});
