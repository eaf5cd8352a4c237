import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  buildMenu,
  buildOption,
  CONFIRMED,
  EDIT_TOKEN,
  emitMenuChange,
  enterText,
  getButton,
  getHeading,
  NO_REPLY,
  openMenu,
  openShareLink,
  ORGANIZER_TOKEN,
  pressButton,
  queryButton,
  returnToForeground,
  runAction,
  serveEvent,
  server,
  SLUG,
  socket,
} from '@test/app';

async function addDish(label: string) {
  await enterText('Suggest a dish', label);
  await pressButton('Add dish');
}

describe('options', () => {
  it('shows the empty state without options', async () => {
    await openMenu('participant', { menu: { revision: 1, options: [] } });

    expect(getHeading('No dishes yet')).toBeOnTheScreen();
  });

  it.each([
    ['participant', EDIT_TOKEN],
    ['organizer', ORGANIZER_TOKEN],
  ] as const)('adds the dish of the %s with their token', async (role, token) => {
    server.setReply('POST /events/*/menu', { revision: 2, options: [buildOption('Pad thai')] });
    await openMenu(role);
    await addDish(' Pad  thai ');

    const body = { label: 'Pad thai' };
    expect(server.getRequests('POST /events/*/menu')).toMatchObject([{ token, body }]);
    expect(screen.getByLabelText('Pad thai, 0 votes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Suggest a dish')).toHaveDisplayValue('');
  });

  it.each([
    ['Enter a dish', ' '],
    ['Up to 60 characters', 'a'.repeat(61)],
    ['That’s already on the menu', 'SUSHI'],
  ])('refuses a label with "%s"', async (name, label) => {
    await openMenu('participant');
    await addDish(label);

    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });

  it('keeps the typed dish after a timeout', async () => {
    server.setReply('POST /events/*/menu', NO_REPLY);
    await openMenu('participant');
    await addDish('Ramen');
    await advanceClock(10_000);
    await pressButton('Not now');

    expect(screen.getByLabelText('Suggest a dish')).toHaveDisplayValue('Ramen');
  });

  it('disables Add dish at 20 options', async () => {
    const options = Array.from({ length: 20 }, (_, index) => buildOption(`Dish ${index}`));
    await openMenu('participant', { menu: { revision: 1, options } });

    expect(getButton('Add dish')).toBeDisabled();
    expect(screen.getByText('The menu is full')).toBeOnTheScreen();
  });

  it.each([
    ['participant', ['Delete Tacos']],
    ['organizer', ['Delete Sushi', 'Delete Tacos']],
  ] as const)('offers the %s %j', async (role, expected) => {
    await openMenu(role);
    await pressButton('Edit menu');

    expect(['Delete Sushi', 'Delete Tacos'].filter(queryButton)).toEqual(expected);
  });

  it('removes a deleted option', async () => {
    await openMenu('participant');
    server.setReply('DELETE /menu/*', null);
    server.setReply('GET /events/*/menu', { revision: 2, options: [buildOption('Sushi')] });
    await pressButton('Edit menu', 'Delete Tacos', 'Delete dish');

    expect(server.getRequests('DELETE /menu/*')).toMatchObject([
      { id: 'tacos', token: EDIT_TOKEN },
    ]);
    expect(screen.queryByText('Tacos')).toBeNull();
  });

  it.each([
    ['organizer', 1],
    ['participant', 0],
  ] as const)('shows the %s %i dietary totals', async (role, expectedCount) => {
    await openMenu(role);

    expect(screen.queryAllByText('1 nut allergy')).toHaveLength(expectedCount);
  });

  it('shows a viewer only the counts and a way to answer', async () => {
    await openShareLink();
    await pressButton('See results', 'View event', /^Menu/);

    expect(screen.getByLabelText('Sushi, 1 vote')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(['Add dish', 'Answer to vote'].filter(queryButton)).toEqual(['Answer to vote']);
  });

  it.each([
    ['stays open for a confirmed event', CONFIRMED, true],
    ['is read-only for a past event', { isPast: true }, false],
  ])('%s', async (_title, event, isOpen) => {
    await openMenu('participant', { event });

    expect(screen.getAllByRole('checkbox', { disabled: !isOpen })).toHaveLength(2);
    expect(queryButton('Add dish') !== null).toBe(isOpen);
  });
});

describe('live counts', () => {
  beforeEach(() => openMenu('participant'));

  it('shows the count from the newest socket message, in any order of arrival', async () => {
    await emitMenuChange(buildMenu({ revision: 3, sushiVoteCount: 3 }));
    await emitMenuChange(buildMenu({ revision: 2, sushiVoteCount: 2 }));

    expect(screen.getByLabelText('Sushi, 3 votes')).toBeOnTheScreen();
  });

  it('ignores a read that is older than a socket message', async () => {
    const releaseReplies = server.delayReplies('GET /events/*/menu');
    await returnToForeground();
    await emitMenuChange(buildMenu({ revision: 2, sushiVoteCount: 2 }));
    await runAction(releaseReplies);

    expect(screen.getByLabelText('Sushi, 2 votes')).toBeOnTheScreen();
  });

  it('keeps the last counts and says "Reconnecting" when the socket drops', async () => {
    await runAction(() => socket.failConnection());

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sushi, 1 vote' })).toBeEnabled();
  });

  it('rejoins, refetches and says "Live" when the socket reconnects', async () => {
    await runAction(() => socket.failConnection());
    serveEvent({ menu: buildMenu({ revision: 2, sushiVoteCount: 2 }) });
    await runAction(() => socket.connect());

    expect([...socket.joinedSlugs]).toEqual([SLUG]);
    expect(screen.getByLabelText('Sushi, 2 votes')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});
