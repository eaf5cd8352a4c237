import { screen } from '@testing-library/react-native';

import {
  device,
  enterText,
  getButton,
  getHeading,
  LOST_REPLY,
  NO_REPLY,
  pickTime,
  pressBack,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  serveEvent,
  server,
  SERVER_ERROR,
  setAirplaneMode,
} from '@test/app';

async function fillTextFields() {
  await renderApp();
  await pressButton('Create event');
  await enterText('Title', 'Team dinner');
  await enterText('Place', 'Harbour Grill');
  await enterText('Your name', 'Maya');
}

async function fillForm() {
  await fillTextFields();
  await pressControl('radio', 'Next week');
}

function acceptCreation() {
  server.setReply('POST /events', serveEvent({ event: { responseCount: 0 } }));
}

beforeEach(acceptCreation);

describe('validation', () => {
  it('blocks Save with "Up to 31 days" for a 40-day range', async () => {
    await fillTextFields();
    await pressButton(/^Dates:/, 'Thursday 10 June 2027', 'Next month', 'Tuesday 20 July 2027');
    await pressButton('Done', 'Save');

    expect(screen.getByRole('alert', { name: 'Up to 31 days' })).toBeOnTheScreen();
    expect(server.getRequests('POST /events')).toEqual([]);
  });

  it('shows an error for each empty field', async () => {
    await renderApp();
    await pressButton('New event', 'Save');

    const errors = [/a title/, /a place/, /the dates/, /your name/];
    errors.forEach((name) => expect(screen.getByRole('alert', { name })).toBeOnTheScreen());
  });

  it('asks for a zone if the device has none', async () => {
    device.timeZone = 'Etc/Unknown';
    await fillForm();
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a time zone' })).toBeOnTheScreen();
  });

  it('says beside Save that a field is invalid', async () => {
    await fillTextFields();
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Check the highlighted fields' })).toBeOnTheScreen();
  });

  it('refuses a start date that passed while the form was open', async () => {
    await fillForm();
    jest.setSystemTime(new Date('2027-06-08T10:00Z'));
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'That date has passed' })).toBeOnTheScreen();
  });

  it('disables Save with "Needs connection" while offline', async () => {
    await fillForm();
    await setAirplaneMode(true);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('sends 19:00 and the device’s zone by default', async () => {
    await fillForm();
    await pressButton('Save');

    expect(server.getBodies('POST /events')).toMatchObject([
      {
        title: 'Team dinner',
        place: 'Harbour Grill',
        organizerName: 'Maya',
        startDate: '2027-06-07',
        endDate: '2027-06-13',
        meetTime: '19:00',
        tz: 'Europe/Berlin',
        replyByDate: null,
      },
    ]);
  });

  it('opens Share', async () => {
    await fillForm();
    await pressButton('Save');

    expect(screen.getByRole('img', { name: 'QR code of the link' })).toBeOnTheScreen();
  });

  it('sends the chosen cover, time, zone and reply-by date', async () => {
    await fillForm();
    await pressControl('radio', 'Ramen cover');
    await pickTime(/^Time:/, '20:30');
    await pressButton(/^Time zone:/);
    await enterText('Search', 'são paulo');
    await pressButton('Sao Paulo', 'Add a reply-by date', 'Friday 4 June 2027', 'Save');

    expect(server.getBodies('POST /events')).toMatchObject([
      { coverId: 'ramen', meetTime: '20:30', tz: 'America/Sao_Paulo', replyByDate: '2027-06-04' },
    ]);
  });

  it('lists the new event on Home after Back from Share', async () => {
    await fillForm();
    await pressButton('Save');
    await pressBack();

    expect(getButton(/Team dinner/)).toHaveTextContent(/Open/);
    expect(screen.getByText('0 answers')).toBeOnTheScreen();
  });
});

describe('a creation without a reply', () => {
  function countDistinctTokens() {
    return new Set(server.getRequests('POST /events').map(({ token }) => token)).size;
  }

  it('is retried with the same token', async () => {
    server.setReply('POST /events', LOST_REPLY);
    await fillForm();
    await pressButton('Save');
    acceptCreation();
    await pressButton('Try again');

    expect(getHeading('Invite your group')).toBeOnTheScreen();
    expect(countDistinctTokens()).toBe(1);
  });

  it('is completed once with the same token after a restart', async () => {
    server.setReply('POST /events', NO_REPLY);
    await fillForm();
    await pressButton('Save');
    acceptCreation();
    await restartApp();
    await restartApp();

    expect(screen.getByText('You’re organising')).toBeOnTheScreen();
    expect(server.getRequests('POST /events')).toHaveLength(2);
    expect(countDistinctTokens()).toBe(1);
  });

  it('is not sent again on reconnection while its form is open', async () => {
    server.setReply('POST /events', SERVER_ERROR);
    await fillForm();
    await pressButton('Save', 'Not now');
    await setAirplaneMode(true);
    await setAirplaneMode(false);

    expect(server.getRequests('POST /events')).toHaveLength(1);
  });

  it('is not sent again once it is discarded', async () => {
    server.setReply('POST /events', SERVER_ERROR);
    await fillForm();
    await pressButton('Save', 'Not now', 'Close', 'Discard');
    await restartApp();

    expect(server.getRequests('POST /events')).toHaveLength(1);
  });
});
