import { buildEvent, buildResults, buildRow } from '@test/factories';

import { buildReminderMessage } from './shareMessages';

it('says that replies were due once the reply-by date has passed', () => {
  const event = buildEvent({ replyByDate: '2027-05-28' });

  expect(buildReminderMessage(event, buildResults())).toContain('Replies were due Fri 28 May.');
});

it('does not count a response whose dates were all removed', () => {
  const responses = [buildRow('Sam', { answers: { '2027-06-10': 'yes' } }), buildRow('Lena')];

  expect(buildReminderMessage(buildEvent(), buildResults({ responses }))).toContain('1 person has');
});
