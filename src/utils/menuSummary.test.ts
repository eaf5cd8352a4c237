import { buildOption } from '@test/factories';

import { formatMenuSummary } from './menuSummary';

it.each([
  [[], 'No dishes yet'],
  [[0, 0], 'No votes yet'],
  [[1, 3], 'Dish 2 leads'],
  [[2, 1, 2], '2 dishes tie'],
])('summarises the vote counts %j as "%s"', (voteCounts, expected) => {
  const options = voteCounts.map((voteCount, index) => buildOption(`Dish ${index + 1}`, voteCount));

  expect(formatMenuSummary({ revision: 1, options })).toBe(expected);
});
