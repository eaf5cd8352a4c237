import { DateTime } from 'luxon';

import type { EventDetails } from '@/services/api/generated';
import { buildEvent, CONFIRMED } from '@test/factories';

import { planReminders } from './reminderSchedule';

function planForViewer(events: Partial<EventDetails>[], now: string, zone = 'Europe/Berlin') {
  return planReminders(
    events.map((fields) => ({ event: buildEvent(fields), isOrganizer: false, hasAnswered: false })),
    { reminderTime: '18:00', after: DateTime.fromISO(now, { zone }) },
  );
}

it.each([
  [1, '2027-06-12T17:59', 'Europe/Berlin'],
  [0, '2027-06-12T18:00', 'Europe/Berlin'],
  // At 18:00 in Los Angeles, the last date has ended in Berlin.
  [0, '2027-06-12T09:00', 'America/Los_Angeles'],
])('plans %i on the last date at %s in %s', (expectedCount, now, zone) => {
  expect(planForViewer([{}], now, zone)).toHaveLength(expectedCount);
});

it('keeps the local time across a change of the clocks', () => {
  const range = { startDate: '2027-03-27', endDate: '2027-03-28' };

  expect(planForViewer([range], '2027-03-27T09:00')).toMatchObject([
    { timestamp: Date.parse('2027-03-27T17:00Z') },
    { timestamp: Date.parse('2027-03-28T16:00Z') },
  ]);
});

it.each([
  ['confirmed', CONFIRMED],
  ['full', { isFull: true }],
])('plans none for a %s event', (_state, event) => {
  expect(planForViewer([event], '2027-06-01T09:00')).toEqual([]);
});

it('names the reply-by date', () => {
  const [reminder] = planForViewer([{ replyByDate: '2027-06-04' }], '2027-06-01T09:00');

  expect(reminder?.body).toBe('Answer Team dinner (reply by Fri 4 Jun)');
});

it('gives five events one reminder a day', () => {
  const events = [...'ABCDE'].map((title) => ({ title }));

  expect(planForViewer(events, '2027-06-12T09:00')).toMatchObject([
    { title: '5 plans are waiting for you', body: 'Answer A\nAnswer B\nAnswer C\nand 2 more' },
  ]);
});

it('stays within the 64 notifications that iOS keeps', () => {
  expect(planForViewer([{}], '2026-06-01T09:00').length).toBeLessThanOrEqual(64);
});
