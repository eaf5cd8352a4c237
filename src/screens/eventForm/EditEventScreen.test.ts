import { screen } from '@testing-library/react-native';

import {
  acceptEventUpdate,
  CONFIRMED,
  device,
  enterText,
  getButton,
  getHeading,
  openEvent,
  pressButton,
  pressControl,
  server,
} from '@test/app';

async function saveRange(firstDay: string, lastDay: string) {
  await openEvent('organizer');
  acceptEventUpdate({});
  await pressButton('Edit event', /^Dates:/, firstDay, lastDay, 'Done', 'Save');
}

it('shows the new title on Event after Save', async () => {
  await openEvent('organizer');
  await pressButton('Edit event');
  await enterText('Title', 'Summer party');
  acceptEventUpdate({ title: 'Summer party' });
  await pressButton('Save');

  expect(server.getBodies('PATCH /events/*')).toEqual([{ title: 'Summer party' }]);
  expect(getHeading('Summer party')).toBeOnTheScreen();
});

it('leaves the zone alone when a device in New York changes the range', async () => {
  device.timeZone = 'America/New_York';
  await saveRange('Thursday 10 June 2027', 'Monday 14 June 2027');

  expect(server.getBodies('PATCH /events/*')).toEqual([{ endDate: '2027-06-14' }]);
});

it('names the dates and counts the answers that a new range drops, before sending', async () => {
  await saveRange('Saturday 12 June 2027', 'Sunday 13 June 2027');

  expect(getHeading('Drop 4 answers?')).toBeOnTheScreen();
  expect(screen.getByText(/leaves out Thu 10 Jun, Fri 11 Jun\./)).toBeOnTheScreen();
  expect(server.getRequests('PATCH /events/*')).toEqual([]);
});

it('sends the new range once the warning is accepted', async () => {
  await saveRange('Friday 11 June 2027', 'Saturday 12 June 2027');
  await pressButton('Change dates');

  expect(server.getBodies('PATCH /events/*')).toEqual([{ startDate: '2027-06-11' }]);
});

it('locks the dates, time and zone of a confirmed event', async () => {
  await openEvent('organizer', { event: CONFIRMED });
  await pressButton('Edit event');

  [/^Dates:/, /^Time:/, /^Time zone:/].forEach((name) => expect(getButton(name)).toBeDisabled());
});

it('unconfirms and moves a dinner whose dates have passed in one request', async () => {
  const pastRange = { startDate: '2027-05-10', endDate: '2027-05-12', isPast: true };
  await openEvent('organizer', {
    event: { ...CONFIRMED, ...pastRange, confirmedDate: '2027-05-11' },
  });
  await pressButton('Unconfirm');
  await pressControl('radio', 'Next week');
  acceptEventUpdate({});
  await pressButton('Save');

  expect(server.getBodies('PATCH /events/*')).toMatchObject([
    { status: 'open', startDate: '2027-06-07', endDate: '2027-06-13' },
  ]);
});
