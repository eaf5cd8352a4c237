import { fireEvent, screen, within } from '@testing-library/react-native';
import { type ComponentProps, Profiler, useId } from 'react';

import {
  acceptEventUpdate,
  buildLargestEvent,
  buildResults,
  buildRow,
  CONFIRMED,
  emitResultsChange,
  getButton,
  getHeading,
  NO_REPLY,
  openResults,
  openShareLink,
  pressButton,
  publishEvent,
  pullToRefresh,
  returnToForeground,
  runAction,
  serveEvent,
  server,
  waitUntilIdle,
} from '@test/app';

import { ResponseRow } from './ResponseRow';

jest.mock('./ResponseRow', () => ({ ResponseRow: jest.fn() }));

const ActualResponseRow = jest.requireActual('./ResponseRow').ResponseRow;
const onRowRender = jest.fn();

/** The profiler's ID is unique to a mounted row, and stays the same when the list recycles it. */
function ProfiledResponseRow(props: ComponentProps<typeof ResponseRow>) {
  return (
    <Profiler id={useId()} onRender={onRowRender}>
      <ActualResponseRow {...props} />
    </Profiler>
  );
}

jest.mocked(ResponseRow).mockImplementation(ProfiledResponseRow);

const WITH_NOOR = { results: { responses: [...buildResults().responses, buildRow('Noor')] } };

/** Finds containers too, which `getAllByRole` skips because they are not focusable. */
function getContainersByRole(role: string) {
  return screen.root.findAll(({ type, props }) => typeof type === 'string' && props.role === role);
}

describe('grid', () => {
  it('has a column header for each date', async () => {
    await openResults('organizer');

    expect(getContainersByRole('columnheader')).toHaveLength(3);
  });

  it('labels the recommended date', async () => {
    await openResults('organizer');

    expect(getButton(/Recommended/)).toHaveAccessibleName(/^Fri 11 Jun/);
  });

  it('has a row header for each person', async () => {
    await openResults('participant');

    const headers = getContainersByRole('rowheader');
    const names = headers.flatMap((header) => within(header).queryAllByRole('button'));
    expect(names).toHaveLength(2);
    expect(names[0]).toHaveAccessibleName('Sam (you)');
    expect(names[1]).toHaveAccessibleName('Lena');
  });

  it('gives yes, maybe, no and unanswered each a label and its own symbol', async () => {
    await openResults('organizer');

    const names = [/Sam, Fri.*Yes/, /Sam, Thu.*Maybe/, /Lena, Thu.*No$/, /Sam, Sat.*No answer/];
    const symbols = names.map((name) => {
      const cell = within(screen.getByRole('cell', { name }));
      return cell.getByText(/./, { includeHiddenElements: true }).children.join('');
    });
    expect(new Set(symbols).size).toBe(4);
  });

  it('shows the counts and the score of each date', async () => {
    await openResults('organizer');

    for (const name of ['Thu 10 Jun: 1 maybe', 'Fri 11 Jun: 2 yes', 'Fri 11 Jun: score 4']) {
      expect(screen.getByRole('cell', { name })).toBeOnTheScreen();
    }
  });

  it('keeps "(2)" apart from a long name', async () => {
    const name = 'W'.repeat(30);
    const duplicateRow = buildRow(name, { id: 'duplicate', displayName: `${name} (2)` });
    const responses = [buildRow('李'), buildRow('Jo'), buildRow(name), duplicateRow];
    await openResults('organizer', { results: { responses } });

    for (const text of ['李', 'Jo', '(2)']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a whole name on a tap', async () => {
    const name = 'W'.repeat(30);
    const responses = [buildRow(name, { displayName: `${name} (2)` })];
    await openResults('organizer', { results: { responses } });
    await pressButton(`${name} (2)`);

    expect(screen.getByText(`${name} (2)`)).toBeOnTheScreen();
  });

  it('lists who said what when a date is tapped', async () => {
    await openResults('organizer', WITH_NOOR);
    await pressButton(/^Thu 10 Jun/);

    expect(screen.getByLabelText('Maybe')).toHaveTextContent(/Sam/);
    expect(screen.getByLabelText('No')).toHaveTextContent(/Lena/);
    expect(screen.getByLabelText('No answer')).toHaveTextContent(/Noor/);
  });

  it('shows the empty state without responses', async () => {
    await openResults('organizer', { results: { responses: [], recommendedDates: [] } });

    expect(getHeading('No answers yet — share the link')).toBeOnTheScreen();
  });

  it('is open to a viewer who has not answered', async () => {
    await openShareLink();
    await pressButton('See results');

    expect(getButton('Lena')).toBeOnTheScreen();
    expect(getButton('Add my answers')).toBeEnabled();
  });

  it('mounts at most 25 rows of 31 × 100 while it scrolls to the last', async () => {
    onRowRender.mockClear();
    await openResults('organizer', buildLargestEvent());
    fireEvent.scroll(screen.getByLabelText('Guest 1'), {
      nativeEvent: { contentOffset: { x: 0, y: 90 * 44 } },
    });
    await waitUntilIdle();

    const mountedRowIds = new Set(onRowRender.mock.calls.map(([id]) => id));
    expect(screen.getByLabelText('Guest 100')).toBeOnTheScreen();
    expect(mountedRowIds.size).toBeLessThanOrEqual(25);
  });
});

describe('refreshing', () => {
  it.each([
    ['a socket message', () => emitResultsChange()],
    ['a pull', pullToRefresh],
    ['a return to the foreground', returnToForeground],
  ])('shows a new row after %s', async (_trigger, triggerRefresh) => {
    await openResults('organizer');
    serveEvent(WITH_NOOR, 2);
    await triggerRefresh();

    expect(getButton('Noor')).toBeOnTheScreen();
  });

  it('shows a row that is announced while an older read is in flight', async () => {
    await openResults('organizer');
    const releaseReplies = server.delayReplies('GET /events/*/results');
    await publishEvent({}, 2);
    await publishEvent(WITH_NOOR, 3);
    await runAction(releaseReplies);

    expect(getButton('Noor')).toBeOnTheScreen();
  });

  it('shows a new row while an unrelated request has no reply', async () => {
    await openResults('organizer');
    server.setReply('GET /events/*/menu', NO_REPLY);
    await returnToForeground();
    await publishEvent(WITH_NOOR);

    expect(getButton('Noor')).toBeOnTheScreen();
  });

  it('sends no request for a revision that it already holds', async () => {
    await openResults('organizer');
    const requestCount = server.requests.length;
    await emitResultsChange(1);

    expect(server.requests).toHaveLength(requestCount);
  });

  it('ignores a read that is older than the confirmation', async () => {
    await openResults('organizer');
    const releaseOlderReply = server.delayReplies('GET /events/*');
    await pullToRefresh();
    server.delayReplies('GET /events/*');
    acceptEventUpdate(CONFIRMED);
    await pressButton('Confirm date', 'Confirm Fri 11 Jun');
    await runAction(releaseOlderReply);

    expect(getHeading('Fri 11 Jun, 19:00')).toBeOnTheScreen();
  });
});
