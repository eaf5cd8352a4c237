import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  buildLargestEvent,
  buildOwnResponse,
  device,
  enterText,
  getAnswerRadio,
  openShareLink,
  pressAnswer,
  pressButton,
  server,
} from '@test/app';

import { AnswerToggle } from './AnswerToggle';

jest.mock('./AnswerToggle', () => ({ AnswerToggle: jest.fn() }));

const ActualAnswerToggle = jest.requireActual('./AnswerToggle').AnswerToggle;
const onRowRender = jest.fn();

// A date row renders its toggle whenever it renders.
jest.mocked(AnswerToggle).mockImplementation((props) => (
  <Profiler id={props.dateLabel} onRender={onRowRender}>
    <ActualAnswerToggle {...props} />
  </Profiler>
));

describe('answering', () => {
  it('shows each date as an unanswered radio group that is named by its date', async () => {
    await openShareLink();

    for (const day of ['Thu 10 Jun', 'Fri 11 Jun', 'Sat 12 Jun']) {
      expect(screen.getByLabelText(day)).toHaveProp('role', 'radiogroup');
    }
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(9);
  });

  it('plays a haptic on choosing an answer', async () => {
    await openShareLink();
    await pressAnswer('Thu 10 Jun', 'Yes');

    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  it('clears every answer from Set all', async () => {
    await openShareLink();
    await pressAnswer('Thu 10 Jun', 'Yes');
    await pressButton('Set all', 'Clear');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('re-renders one of 31 date rows for each tap', async () => {
    await openShareLink(buildLargestEvent());
    onRowRender.mockClear();
    await pressAnswer('Fri 11 Jun', 'Yes');
    await pressAnswer('Sat 12 Jun', 'No');

    expect(onRowRender.mock.calls.map(([day]) => day)).toEqual(['Fri 11 Jun', 'Sat 12 Jun']);
  });
});

describe('time zones', () => {
  it.each([
    ['America/Los_Angeles', 'Thu 10 Jun', /^Thu 10 Jun, 10:00/],
    ['Asia/Tokyo', 'Fri 11 Jun', /^Fri 11 Jun, 02:00.*Thu 10 Jun in Berlin/],
  ])('in %s, shows local time and sends the event’s date', async (zone, day, expectedLabel) => {
    device.timeZone = zone;
    server.setReply('PUT /events/*/responses', buildOwnResponse());
    await openShareLink();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    await enterText('Your name', 'Sam');
    await pressAnswer(day, 'Yes');
    await pressButton('Submit');

    const [body] = server.getBodies('PUT /events/*/responses');
    expect(body).toHaveProperty('answers', { '2027-06-10': 'yes' });
  });

  it.each(['Etc/Unknown', null])('uses the event’s zone if the device reports %s', async (zone) => {
    device.timeZone = zone;
    await openShareLink();

    expect(screen.getByText(/Berlin time/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Thu 10 Jun, 19:00/)).toBeOnTheScreen();
  });
});

describe('Check my calendar', () => {
  beforeEach(() => {
    const [startDate, endDate] = [new Date('2027-06-11T18:00Z'), new Date('2027-06-11T20:00Z')];
    device.calendar.busyPeriods = [{ id: 'choir', title: 'Choir', startDate, endDate }];
  });

  it('sets only the clashing date to no', async () => {
    await openShareLink();
    await pressButton('Check my calendar', 'Set to no');

    expect(getAnswerRadio('Fri 11 Jun', 'No')).toBeChecked();
    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
  });

  it('only marks the clashing date if the offer is declined', async () => {
    await openShareLink();
    await pressButton('Check my calendar', 'Leave as is');

    expect(screen.getByLabelText(/^Fri 11 Jun.*Busy: Choir/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('sends no calendar data with the answers', async () => {
    server.setReply('PUT /events/*/responses', buildOwnResponse());
    await openShareLink();
    await enterText('Your name', 'Sam');
    await pressButton('Check my calendar', 'Set to no', 'Submit');

    expect(server.getRequests('PUT /events/*/responses')).toHaveLength(1);
    expect(JSON.stringify(server.requests)).not.toMatch(/choir/i);
  });

  it('says so if nothing clashes', async () => {
    device.calendar.busyPeriods = [];
    await openShareLink();
    await pressButton('Check my calendar');

    expect(screen.getByText('Nothing in your calendar clashes')).toBeOnTheScreen();
  });

  it('leads to the system settings if permission is denied', async () => {
    device.calendar.isPermissionGranted = false;
    await openShareLink();
    await pressButton('Check my calendar', 'Open system settings');

    expect(device.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
