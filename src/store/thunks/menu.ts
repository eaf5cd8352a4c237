import { api, pickNewerMenu } from '@/services/api/api';
import { hasErrorCode } from '@/services/api/errors';
import type { Menu } from '@/services/api/generated';
import type { AppThunk } from '@/store/rootReducer';
import {
  removePendingVote,
  setPendingVote,
  type VoteState,
} from '@/store/slices/pendingVotesSlice';

import { invalidateEvent } from './invalidation';

export function cacheMenu(slug: string, menu: Menu): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.updateQueryData('getMenu', { slug }, (current) => pickNewerMenu(current, menu)),
    );
  };
}

export function addMenuOption(slug: string, label: string): AppThunk {
  return async (dispatch) => {
    const request = api.endpoints.addMenuOption.initiate({ slug, menuOptionInput: { label } });
    dispatch(applyMenuReply(slug, await dispatch(request)));
  };
}

export function deleteMenuOption(slug: string, optionId: string): AppThunk {
  return async (dispatch) => {
    const { error } = await dispatch(api.endpoints.deleteMenuOption.initiate({ id: optionId }));
    dispatch(invalidateEvent(slug));
    if (error && !hasErrorCode(error, 'menu_option_not_found')) {
      throw error;
    }
  };
}

/**
 * Shows the opposite of `shownVote` at once. An option has one request in flight at a time, which
 * is repeated until the server holds the last state tapped.
 */
export function toggleVote(slug: string, optionId: string, shownVote: VoteState): AppThunk {
  return async (dispatch, getState) => {
    const getPendingVote = (): VoteState | undefined => getState().pendingVotes[optionId];
    const isRequestInFlight = getPendingVote() !== undefined;
    dispatch(setPendingVote({ optionId, vote: invertVote(getPendingVote() ?? shownVote) }));
    if (isRequestInFlight) {
      return;
    }
    try {
      let hasVoted = shownVote.hasVoted;
      while (getPendingVote()?.hasVoted === !hasVoted) {
        hasVoted = !hasVoted;
        await dispatch(sendVote(slug, optionId, hasVoted));
      }
    } finally {
      dispatch(removePendingVote(optionId));
    }
  };
}

function invertVote({ hasVoted, voteCount }: VoteState): VoteState {
  return { hasVoted: !hasVoted, voteCount: voteCount + (hasVoted ? -1 : 1) };
}

function sendVote(slug: string, optionId: string, hasVoted: boolean): AppThunk {
  return async (dispatch) => {
    const request = api.endpoints.setVote.initiate({ id: optionId, body: { hasVoted } });
    dispatch(applyMenuReply(slug, await dispatch(request)));
    dispatch(
      api.util.updateQueryData('getOwnResponse', { slug }, (response) => {
        const otherIds = response.votedOptionIds.filter((id) => id !== optionId);
        response.votedOptionIds = hasVoted ? [...otherIds, optionId] : otherIds;
      }),
    );
  };
}

/** Caches the reply's menu. After an error the cache may be out of date, so it is refetched. */
function applyMenuReply(slug: string, reply: { data?: Menu; error?: unknown }): AppThunk<void> {
  return (dispatch) => {
    if (!reply.data) {
      dispatch(invalidateEvent(slug));
      throw reply.error;
    }
    dispatch(cacheMenu(slug, reply.data));
  };
}
