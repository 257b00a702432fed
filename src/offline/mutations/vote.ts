import { applyVoteResult, sendVote } from '../../api/votes';
import type { VotePayload } from '../queueTypes';
import { getClientTimes } from './clientTimes';
import type { MutationHandler } from './types';

export const voteHandler: MutationHandler<VotePayload> = {
  changes: ['votes'],
  getReplacementKey: ({ listId, restaurantId }) => `${listId}:${restaurantId}`,
  async send({ listId, restaurantId, value }, context) {
    const { observedAt: votedAt, sentAt } = getClientTimes(context);
    const { clientId, queryClient } = context;
    const result = await sendVote({
      clientId,
      listId,
      restaurantId,
      value,
      votedAt,
      sentAt,
    });
    applyVoteResult(queryClient, result);
    return {};
  },
};
