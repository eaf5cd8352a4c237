import { screen } from '@testing-library/react-native';

import {
  buildMenu,
  buildRefusal,
  EDIT_TOKEN,
  emitMenuChange,
  LOST_REPLY,
  NO_REPLY,
  openMenu,
  pressButton,
  pressControl,
  returnToForeground,
  runAction,
  serveEvent,
  server,
  SERVER_ERROR,
} from '@test/app';

const VOTE_ROUTE = 'POST /menu/*/vote';
const MENU_WITH_VOTE = buildMenu({ revision: 2, sushiVoteCount: 2 });
const WITH_VOTE = { menu: MENU_WITH_VOTE, ownResponse: { votedOptionIds: ['sushi'] } };

async function tapSushi(tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    await pressControl('checkbox', /^Sushi/);
  }
}

function getOption(name: string) {
  return screen.getByRole('checkbox', { name });
}

beforeEach(async () => {
  server.setReply(VOTE_ROUTE, MENU_WITH_VOTE);
  await openMenu('answeredOrganizer');
});

it('sends hasVoted with the edit token', async () => {
  await tapSushi();

  expect(server.getRequests(VOTE_ROUTE)).toMatchObject([
    { id: 'sushi', token: EDIT_TOKEN, body: { hasVoted: true } },
  ]);
});

it('keeps a vote that the server accepts', async () => {
  await tapSushi();

  expect(getOption('Sushi, 2 votes')).toBeChecked();
});

it.each([
  ['nothing else happens', async () => {}],
  ['a refetch does not hold it yet', returnToForeground],
  ['its socket message arrives first', () => emitMenuChange(MENU_WITH_VOTE)],
])('counts a vote once before its reply when %s', async (_condition, interleave) => {
  server.delayReplies(VOTE_ROUTE);
  await tapSushi();
  await interleave();

  expect(getOption('Sushi, 2 votes')).toBeChecked();
});

it('keeps a vote when a read from before it arrives after its reply', async () => {
  const releaseReplies = server.delayReplies('GET /events/*/responses/me');
  await returnToForeground();
  serveEvent(WITH_VOTE);
  await tapSushi();
  await runAction(releaseReplies);

  expect(getOption('Sushi, 2 votes')).toBeChecked();
});

it('rolls a refused vote back with the server’s message', async () => {
  server.setReply(VOTE_ROUTE, buildRefusal('rate_limited'));
  await tapSushi();

  expect(getOption('Sushi, 1 vote')).not.toBeChecked();
  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
});

it.each([
  [2, false],
  [3, true],
])('ends %i rapid taps with hasVoted %s', async (tapCount, hasVoted) => {
  const releaseReplies = server.delayReplies(VOTE_ROUTE);
  await tapSushi(tapCount);
  expect(server.getRequests(VOTE_ROUTE)).toHaveLength(1);
  await runAction(releaseReplies);

  expect(server.getBodies(VOTE_ROUTE).at(-1)).toEqual({ hasVoted });
  expect(screen.getByRole('checkbox', { name: /^Sushi/, checked: hasVoted })).toBeOnTheScreen();
});

it('sends a vote while another option’s vote has no reply', async () => {
  server.setReply(VOTE_ROUTE, NO_REPLY, 'tacos');
  await pressControl('checkbox', /^Tacos/);
  await tapSushi();

  expect(server.getRequests(VOTE_ROUTE)).toMatchObject([{ id: 'tacos' }, { id: 'sushi' }]);
});

it('ends with one vote when a lost reply is retried', async () => {
  server.setReply(VOTE_ROUTE, LOST_REPLY);
  serveEvent(WITH_VOTE);
  await tapSushi();
  server.setReply(VOTE_ROUTE, MENU_WITH_VOTE);
  await pressButton('Try again');

  expect(server.getBodies(VOTE_ROUTE)).toEqual([{ hasVoted: true }, { hasVoted: true }]);
  expect(getOption('Sushi, 2 votes')).toBeChecked();
});

it('retries the last state tapped when the second of two rapid taps fails', async () => {
  const releaseReplies = server.delayReplies(VOTE_ROUTE);
  await tapSushi(2);
  server.setReply(VOTE_ROUTE, SERVER_ERROR);
  await runAction(releaseReplies);
  server.setReply(VOTE_ROUTE, buildMenu({ revision: 3 }));
  await pressButton('Try again');

  expect(server.getBodies(VOTE_ROUTE).at(-1)).toEqual({ hasVoted: false });
  expect(getOption('Sushi, 1 vote')).not.toBeChecked();
});
