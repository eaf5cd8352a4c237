import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface VoteState {
  hasVoted: boolean;
  voteCount: number;
}

const initialState: Record<string, VoteState> = {};

/** What each menu option shows, by option ID, until the server has replied to its vote. */
export const pendingVotesSlice = createSlice({
  name: 'pendingVotes',
  initialState,
  reducers: {
    setPendingVote(state, { payload }: PayloadAction<{ optionId: string; vote: VoteState }>) {
      state[payload.optionId] = payload.vote;
    },
    removePendingVote(state, { payload: optionId }: PayloadAction<string>) {
      delete state[optionId];
    },
  },
});

export const { setPendingVote, removePendingVote } = pendingVotesSlice.actions;
