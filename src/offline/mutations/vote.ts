import { applyVoteResult, sendVote } from '../../api/votes';
import type { VotePayload } from '../queueTypes';
import type { MutationHandler } from './types';

export const voteHandler: MutationHandler<VotePayload> = {
  changes: ['votes'],
  getReplacementKey: ({ listId, restaurantId }) => `${listId}:${restaurantId}`,
  async send(
    { listId, restaurantId, value },
    { clientId, createdAt, queryClient },
  ) {
    const result = await sendVote({
      clientId,
      listId,
      restaurantId,
      value,
      votedAt: createdAt,
    });
    applyVoteResult(queryClient, result);
    return {};
  },
};
