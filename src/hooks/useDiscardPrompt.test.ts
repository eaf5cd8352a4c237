import { screen } from '@testing-library/react-native';

import {
  buildOwnResponse,
  CONFIRMED,
  device,
  enterText,
  getAnswerRadio,
  getButton,
  getHeading,
  openEvent,
  pressAnswer,
  pressBack,
  pressButton,
  publishEvent,
  queryButton,
  runAction,
  server,
  SHARE_URL,
} from '@test/app';

const PROMPT_TITLE = 'Discard your changes?';

async function editAnswer() {
  server.setReply('PUT /events/*/responses', buildOwnResponse());
  await openEvent('participant');
  await pressButton('Edit my answers');
  await pressAnswer('Sat 12 Jun', 'Yes');
}

describe('Back with unsaved edits', () => {
  it.each([
    ['Edit my answers', 'Your name'],
    ['Edit event', 'Title'],
    ['Guests and dietary needs', 'Note for the organiser'],
    [/^Menu/, 'Suggest a dish'],
  ])('asks first after %s', async (buttonName, fieldLabel) => {
    await openEvent('answeredOrganizer');
    await pressButton(buttonName);
    await enterText(fieldLabel, 'Something new');
    await pressBack();

    expect(getHeading(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('keeps the edits after Keep editing', async () => {
    await editAnswer();
    await pressBack();
    await pressButton('Keep editing');

    expect(getAnswerRadio('Sat 12 Jun', 'Yes')).toBeChecked();
  });

  it('still asks after the dates have changed', async () => {
    await editAnswer();
    await publishEvent({ event: { endDate: '2027-06-13' } });
    await pressBack();

    expect(getHeading(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('still asks after an earlier save that finished behind another screen', async () => {
    const releaseReplies = server.delayReplies('PUT /events/*/responses');
    await editAnswer();
    await pressButton('Submit', 'See results');
    await runAction(releaseReplies);
    await pressBack();
    await enterText('Your name', 'Samuel');
    await pressBack();

    expect(getHeading(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('closes the prompt when the save in flight succeeds', async () => {
    const releaseReplies = server.delayReplies('PUT /events/*/responses');
    await editAnswer();
    await pressButton('Submit');
    await pressBack();
    await runAction(releaseReplies);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(getHeading('Results')).toBeOnTheScreen();
  });
});

it('opens an incoming link only once the edits are discarded', async () => {
  await editAnswer();
  await runAction(() => device.links.openUrl(SHARE_URL));
  await pressButton('Discard');

  expect(getButton('Leave')).toBeOnTheScreen();
});

it.each([
  ['the edit is undone', () => pressAnswer('Sat 12 Jun', 'Yes')],
  ['the form has become read-only', () => publishEvent({ event: CONFIRMED })],
])('goes back without a prompt once %s', async (_condition, changeForm) => {
  await editAnswer();
  await changeForm();
  await pressBack();

  expect(getButton('Leave')).toBeOnTheScreen();
});

it.each([
  ['sheet', 'Confirm date', 'Close sheet'],
  ['dialog', 'Delete event', 'Cancel'],
])('closes only the %s on Back', async (_overlay, openButtonName, closeButtonName) => {
  await openEvent('organizer');
  await pressButton(openButtonName);
  await pressBack(closeButtonName);

  expect(queryButton(closeButtonName)).toBeNull();
  expect(getButton('Edit event')).toBeOnTheScreen();
});
