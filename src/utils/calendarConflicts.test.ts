import { buildEvent } from '@test/factories';

import { findConflicts } from './calendarConflicts';

it.each([
  ['10T18:00', '10T19:00', []],
  ['10T18:00', '10T19:01', ['2027-06-10']],
  ['10T20:59', '10T22:00', ['2027-06-10']],
  ['10T21:00', '10T22:00', []],
  ['11T00:00', '13T00:00', ['2027-06-11', '2027-06-12']],
])('finds that June %s to %s clashes with dinner at 19:00 on %j', (start, end, expected) => {
  const startDate = new Date(`2027-06-${start}+02:00`);
  const endDate = new Date(`2027-06-${end}+02:00`);

  const conflicts = findConflicts(buildEvent().dates, [{ id: '1', title: '', startDate, endDate }]);

  expect([...conflicts.keys()]).toEqual(expected);
});
