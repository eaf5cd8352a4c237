import { screen } from '@testing-library/react-native';

import {
  acceptEventUpdate,
  buildEvent,
  CONFIRMED,
  getButton,
  getHeading,
  openEvent,
  ORGANIZER_TOKEN,
  pressButton,
  pressControl,
  publishEvent,
  server,
} from '@test/app';

it('lists the dates by rank, with the recommended date preselected', async () => {
  await openEvent('organizer');
  await pressButton('Confirm date');

  const [first, second, third] = screen.getAllByRole('radio');
  expect(first).toBeChecked();
  expect(first).toHaveAccessibleName(/^Fri 11 Jun.*Recommended, Score 4/);
  expect(second).toHaveAccessibleName(/^Thu 10 Jun.*Score 1/);
  expect(third).toHaveAccessibleName(/^Sat 12 Jun.*Score 0/);
});

it('marks a date before today as passed', async () => {
  const dates = buildEvent().dates.map((date, index) => ({ ...date, isPast: index === 0 }));
  await openEvent('organizer', { event: { dates } });
  await pressButton('Confirm date');

  expect(screen.getByRole('radio', { name: /Passed/ })).toHaveAccessibleName(/^Thu 10 Jun/);
});

it('prompts an organiser who has not answered', async () => {
  await openEvent('organizer');
  await pressButton('Confirm date');

  expect(screen.getByRole('alert', { name: /You haven’t answered/ })).toBeOnTheScreen();
});

it('confirms any chosen date with the organizer token', async () => {
  const body = { status: 'confirmed', confirmedDate: '2027-06-12' } as const;
  await openEvent('answeredOrganizer');
  await pressButton('Confirm date');
  await pressControl('radio', /^Sat 12 Jun/);
  acceptEventUpdate(body);
  await pressButton('Confirm Sat 12 Jun');

  expect(server.getRequests('PATCH /events/*')).toMatchObject([{ token: ORGANIZER_TOKEN, body }]);
  expect(getHeading('Sat 12 Jun, 19:00')).toBeOnTheScreen();
});

it('keeps the selection when a late answer changes the ranking', async () => {
  await openEvent('organizer');
  await pressButton('Confirm date');
  await publishEvent({ results: { rankedDates: ['2027-06-12', '2027-06-11', '2027-06-10'] } });

  expect(getButton('Confirm Fri 11 Jun')).toBeOnTheScreen();
});

it('returns to open after Unconfirm', async () => {
  await openEvent('organizer', { event: CONFIRMED });
  acceptEventUpdate({});
  await pressButton('Unconfirm', 'Unconfirm');

  expect(server.getBodies('PATCH /events/*')).toEqual([{ status: 'open' }]);
  expect(getButton('Confirm date')).toBeEnabled();
});
