import { describe, expect, it } from 'vitest';
import { setCurrentTime, useTestDatabase } from '../../test/database.js';
import { createUser } from '../../test/factories.js';
import { restoreListItem } from '../../test/foodlist-edits.js';
import {
  createListedRestaurant,
  createPublishedList,
  createVote,
  createVotes,
} from '../../test/foodlist-factories.js';
import { getFoodlist } from '../foodlists/read-foodlists.js';
import { listEditableItems } from '../foodlists/vote-queries.js';
import { removeVotedOutItems } from '../foodlists/vote-removal.js';

useTestDatabase();

async function countVisibleItems(listId: string) {
  return (await getFoodlist(listId, { viewer: null, publicUrl: '' })).itemCount;
}

describe('removal by down-votes', () => {
  it.each([
    { upvoteCount: 0, downvoteCount: 4, expectedItemCount: 1 },
    { upvoteCount: 0, downvoteCount: 5, expectedItemCount: 0 },
    { upvoteCount: 4, downvoteCount: 5, expectedItemCount: 0 },
    { upvoteCount: 5, downvoteCount: 5, expectedItemCount: 1 },
  ])(
    'leaves $expectedItemCount item at $downvoteCount down-votes and $upvoteCount up-votes',
    async ({ upvoteCount, downvoteCount, expectedItemCount }) => {
      const { item } = await createListedRestaurant();

      await createVotes(item, { count: upvoteCount, value: 1 });
      await createVotes(item, { count: downvoteCount, value: -1 });

      expect(await countVisibleItems(item.listId)).toBe(expectedItemCount);
    },
  );

  it('Acceptance check 7: a down-vote from a 3-day-old account leaves the removal count unchanged', async () => {
    const { item } = await createListedRestaurant();
    await createVotes(item, { count: 4, value: -1 });

    await createVotes(item, { count: 1, value: -1, accountAgeDays: 3 });

    expect(await listEditableItems(item.listId)).toMatchObject([
      { downvoteCount: 5, eligibleDownvoteCount: 4, removedAt: null },
    ]);
  });

  it('removes the item in the nightly job once the fifth voter turns 7 days old', async () => {
    setCurrentTime('2027-01-04T12:00:00Z');
    const { item } = await createListedRestaurant();
    await createVotes(item, { count: 4, value: -1 });
    await createVotes(item, { count: 1, value: -1, accountAgeDays: 3 });

    setCurrentTime('2027-01-08T11:59:59Z');
    await removeVotedOutItems();
    expect(await countVisibleItems(item.listId)).toBe(1);

    setCurrentTime('2027-01-08T12:00:00Z');
    await removeVotedOutItems();
    expect(await countVisibleItems(item.listId)).toBe(0);
  });

  it('removes the item when a withdrawn up-vote breaks a tie', async () => {
    const { item } = await createListedRestaurant();
    const user = await createUser();
    await createVote(item, user, 1);
    await createVotes(item, { count: 4, value: 1 });
    await createVotes(item, { count: 5, value: -1 });

    expect(await createVote(item, user, 0)).toMatchObject({
      isRemoved: true,
    });
  });

  it('does not count the down-vote of a banned user', async () => {
    const { item } = await createListedRestaurant();
    await createVote(item, await createUser({ bannedAt: new Date() }), -1);

    await createVotes(item, { count: 4, value: -1 });

    expect(await countVisibleItems(item.listId)).toBe(1);
  });

  it('leaves the restaurant on other lists', async () => {
    const { item, city, restaurant } = await createListedRestaurant();
    const otherList = await createPublishedList(city, [restaurant]);

    await createVotes(item, { count: 5, value: -1 });

    expect(await countVisibleItems(otherList.id)).toBe(1);
  });

  it('counts only newer down-votes after the team restores the item', async () => {
    setCurrentTime('2027-01-04T12:00:00Z');
    const { item } = await createListedRestaurant();
    await createVotes(item, { count: 5, value: -1 });
    await restoreListItem(item.listId, item.restaurantId);

    setCurrentTime('2027-01-05T12:00:00Z');
    await createVotes(item, { count: 4, value: -1 });
    await removeVotedOutItems();
    expect(await countVisibleItems(item.listId)).toBe(1);

    await createVotes(item, { count: 1, value: -1 });
    expect(await countVisibleItems(item.listId)).toBe(0);
  });
});
