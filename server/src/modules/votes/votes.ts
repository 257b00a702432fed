import type { Transaction } from 'sequelize';
import { enqueueJob } from '../../database/enqueue-job.js';
import { createNotFoundError } from '../../http/api-error.js';
import { Vote, type VoteValue } from '../../models/vote.js';
import { recountListVotes } from '../foodlists/vote-queries.js';
import {
  applyRemovalRule,
  meetsRemovalThreshold,
} from '../foodlists/vote-removal.js';
import {
  changeRestaurantAsUser,
  changeRestaurants,
} from '../restaurant-changes/change-restaurants.js';
import { incrementVoteCounts, upsertVote } from './queries.js';
import type { VoteResult } from './schemas.js';

export const NOTIFY_UPVOTE_JOB = 'notify_upvote';

interface VoteInput {
  userId: string;
  /** Null for a recommendation. */
  listId: string | null;
  restaurantId: string;
  value: VoteValue;
  /** Defaults to now. A vote that is older than the user's stored one changes nothing. */
  votedAt?: Date;
}

interface VoteChange {
  /** The surviving restaurant, if the requested one was merged into it. */
  restaurantId: string;
  previousValue: VoteValue;
  currentValue: VoteValue;
}

/** Stores a user's one vote on a restaurant for `listId`. For a list's vote use `castListVote`, which keeps its counts. */
export async function castVote(
  {
    userId,
    listId,
    restaurantId: requestedId,
    value,
    votedAt = new Date(),
  }: VoteInput,
  transaction: Transaction,
): Promise<VoteChange> {
  return changeRestaurantAsUser(
    requestedId,
    userId,
    transaction,
    async ({ id: restaurantId }) => {
      const stored = await upsertVote(
        { userId, listId, restaurantId, value, createdAt: votedAt },
        transaction,
      );
      const previousValue = stored?.previousValue ?? 0;
      const currentValue = stored?.savedValue ?? previousValue;

      if (currentValue === 1 && previousValue !== 1) {
        await enqueueJob(
          NOTIFY_UPVOTE_JOB,
          { voterId: userId, listId, restaurantId },
          { transaction },
        );
      }
      return { restaurantId, previousValue, currentValue };
    },
  );
}

/** Votes on an item of a published list, and applies the removal rule. */
export async function castListVote(
  input: VoteInput & { listId: string },
  transaction: Transaction,
): Promise<VoteResult> {
  const { listId } = input;
  const { restaurantId, previousValue, currentValue } = await castVote(
    input,
    transaction,
  );
  const getCountChange = (value: VoteValue) =>
    Number(currentValue === value) - Number(previousValue === value);
  const counts = await incrementVoteCounts(
    { listId, restaurantId },
    { upvoteCount: getCountChange(1), downvoteCount: getCountChange(-1) },
    transaction,
  );
  if (!counts) {
    throw createNotFoundError('list_item', `${listId}/${restaurantId}`);
  }
  // Eligible down-votes are a subset of all down-votes, so most votes need no further query.
  const isRemoved =
    meetsRemovalThreshold(counts) &&
    (await applyRemovalRule({ listId, restaurantId }, transaction));
  return {
    listId,
    restaurantId,
    netVotes: counts.upvoteCount - counts.downvoteCount,
    myVote: currentValue,
    isRemoved,
  };
}

/** Deletes a user's votes and recommendations, and corrects every count that included them. */
export async function deleteUserVotes(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const votes = await Vote.findAll({
    attributes: ['restaurantId'],
    where: { userId },
    transaction,
  });
  const restaurantIds = votes.map(vote => vote.restaurantId);
  await changeRestaurants(restaurantIds, transaction, async () => {
    await Vote.destroy({ where: { userId }, transaction });
    await recountListVotes(restaurantIds, transaction);
  });
}
