import { api, pickNewerRevision } from '@/services/api/api';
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
      api.util.updateQueryData('getMenu', { slug }, (current) => pickNewerRevision(current, menu)),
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
 * Shows the opposite of `shownVote` at once. An option has one request in flight at a time. A tap
 * that a later one supersedes never rejects, so a retry always repeats the last state tapped.
 */
export function toggleVote(slug: string, optionId: string, shownVote: VoteState): AppThunk {
  return (dispatch, getState, { getVoteQueue }) => {
    const vote = invertVote(getState().pendingVotes[optionId] ?? shownVote);
    const isSuperseded = (): boolean => getState().pendingVotes[optionId] !== vote;
    dispatch(setPendingVote({ optionId, vote }));

    return getVoteQueue(optionId).enqueueTask(async () => {
      if (isSuperseded()) {
        return;
      }
      const [result] = await Promise.allSettled([
        dispatch(sendVote(slug, optionId, vote.hasVoted)),
      ]);
      if (isSuperseded()) {
        return;
      }
      dispatch(removePendingVote(optionId));
      if (result.status === 'rejected') {
        throw result.reason;
      }
    });
  };
}

function invertVote({ hasVoted, voteCount }: VoteState): VoteState {
  return { hasVoted: !hasVoted, voteCount: voteCount + (hasVoted ? -1 : 1) };
}

function sendVote(slug: string, optionId: string, hasVoted: boolean): AppThunk {
  return async (dispatch) => {
    const request = api.endpoints.setVote.initiate({ id: optionId, body: { hasVoted } });
    dispatch(applyMenuReply(slug, await dispatch(request)));
    // A read in flight can predate the vote, and would undo the update below.
    await dispatch(api.util.getRunningQueryThunk('getOwnResponse', { slug }));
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
