import type { Menu, MenuOptionTally } from '@/services/api/generated';

import { formatCount } from './text';

/** Returns the options that have a vote, most votes first. */
export function rankVotedOptions(menu: Menu): MenuOptionTally[] {
  return menu.options
    .filter((option) => option.voteCount > 0)
    .sort((first, second) => second.voteCount - first.voteCount);
}

/** `Sushi leads`, or with `includesVoteCount`, `Sushi leads with 6 votes`. */
export function formatMenuSummary(menu: Menu, { includesVoteCount = false } = {}): string {
  const rankedOptions = rankVotedOptions(menu);
  const [leader] = rankedOptions;
  if (!leader) {
    return menu.options.length === 0 ? 'No dishes yet' : 'No votes yet';
  }
  const tiedCount = rankedOptions.filter(({ voteCount }) => voteCount === leader.voteCount).length;
  const summary = tiedCount > 1 ? `${tiedCount} dishes tie` : `${leader.label} leads`;
  return includesVoteCount ? `${summary} with ${formatCount(leader.voteCount, 'vote')}` : summary;
}
