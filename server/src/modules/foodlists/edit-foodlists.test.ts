import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { expectDerivedDataToMatchSources } from '../../test/consistency.js';
import { useTestDatabase } from '../../test/database.js';
import {
  createCity,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import {
  addListItem,
  deleteListItem,
  moveListItem,
  publishFoodlist,
  unpublishFoodlist,
  updateFoodlist,
  updateListItem,
} from '../../test/foodlist-edits.js';
import {
  createDraftList,
  createListedRestaurant,
  createPublishedList,
  createVote,
  createVotes,
  NO_ITEM_FIELDS,
} from '../../test/foodlist-factories.js';
import { deleteUserVotes } from '../votes/votes.js';
import { followFoodlist, unfollowAllFoodlists } from './follow-queries.js';
import { moveListItemsAndVotes } from './move-list-items.js';
import { getFoodlist } from './read-foodlists.js';

useTestDatabase();

function getList(list: { id: string }) {
  return getFoodlist(list.id, { viewer: null, publicUrl: '' });
}

describe('editing a list', () => {
  it('rejects to publish a list with no restaurants', async () => {
    const list = await createDraftList(await createCity());

    await expect(publishFoodlist(list.id)).rejects.toMatchObject({
      code: 'foodlist_empty',
    });
  });

  it('rejects to publish a list whose only restaurant has been removed', async () => {
    const { list, restaurant } = await createListedRestaurant();
    await unpublishFoodlist(list.id);
    await restaurant.update({ status: 'removed' });

    await expect(publishFoodlist(list.id)).rejects.toMatchObject({
      code: 'foodlist_empty',
    });
  });

  it.each([
    [-1, ['B', 'A', 'C']],
    [0, ['B', 'A', 'C']],
    [2, ['A', 'C', 'B']],
    [9, ['A', 'C', 'B']],
  ])('moves the middle item to index %i', async (index, expected) => {
    const city = await createCity();
    const restaurants = await Promise.all(
      ['A', 'B', 'C'].map(name => createRestaurant(city, { name })),
    );
    const list = await createPublishedList(city, restaurants);

    await moveListItem(list.id, restaurants[1]!.id, index);

    expect(
      (await getList(list)).items.map(item => item.restaurant.name),
    ).toEqual(expected);
  });

  it('rejects a restaurant that is already on the list', async () => {
    const { list, restaurant } = await createListedRestaurant();

    await expect(
      addListItem(list.id, restaurant.id, NO_ITEM_FIELDS),
    ).rejects.toMatchObject({ code: 'duplicate_list_item' });
  });

  it('rejects a restaurant of another city', async () => {
    const { list } = await createListedRestaurant();
    const other = await createRestaurant(await createCity());

    await expect(
      addListItem(list.id, other.id, NO_ITEM_FIELDS),
    ).rejects.toMatchObject({ code: 'restaurant_not_listable' });
  });

  it('rejects a thread price on a list that is not from a thread', async () => {
    const { list, restaurant } = await createListedRestaurant();

    await expect(
      updateListItem(list.id, restaurant.id, {
        dishName: null,
        threadPrice: '5',
      }),
    ).rejects.toThrow('threadPrice');
  });

  it('keeps fromThread while an item has a thread price', async () => {
    const { list, restaurant } = await createListedRestaurant({
      listFields: { fromThread: true },
    });
    await updateListItem(list.id, restaurant.id, {
      dishName: null,
      threadPrice: '5',
    });

    await expect(
      updateFoodlist(list.id, {
        title: 'Tacos',
        official: true,
        fromThread: false,
      }),
    ).rejects.toMatchObject({ code: 'foodlist_has_thread_prices' });
  });

  it('restores the votes of a restaurant that is added again', async () => {
    const { list, restaurant, item } = await createListedRestaurant();
    await createVotes(item, { count: 2, value: 1 });
    await deleteListItem(list.id, restaurant.id);

    await addListItem(list.id, restaurant.id, NO_ITEM_FIELDS);

    expect((await getList(list)).items).toMatchObject([{ netVotes: 2 }]);
  });
});

describe('deleteUserVotes and unfollowAllFoodlists', () => {
  it('corrects the vote, follower and Local favourites counts', async () => {
    const { list, item } = await createListedRestaurant();
    const deletedUser = await createUser();
    for (const user of [deletedUser, await createUser()]) {
      await createVote(item, user, 1);
      await followFoodlist(user.id, list.id);
    }

    await runInTransaction(async transaction => {
      await deleteUserVotes(deletedUser.id, transaction);
      await unfollowAllFoodlists(deletedUser.id, transaction);
    });

    expect(await getList(list)).toMatchObject({
      followerCount: 1,
      items: [{ netVotes: 1 }],
    });
    await expectDerivedDataToMatchSources();
  });
});

describe('moveListItemsAndVotes', () => {
  it('puts the surviving restaurant in place of the duplicate, with its votes', async () => {
    const { city, list, item } = await createListedRestaurant();
    const survivor = await createRestaurant(city);
    await createVotes(item, { count: 2, value: 1 });

    await runInTransaction(transaction =>
      moveListItemsAndVotes(item.restaurantId, survivor.id, transaction),
    );

    expect((await getList(list)).items).toMatchObject([
      { restaurant: { id: survivor.id }, netVotes: 2 },
    ]);
  });

  it("keeps a user's later vote when both restaurants are on the list", async () => {
    const { city, list, item } = await createListedRestaurant();
    const survivor = await createRestaurant(city);
    await addListItem(list.id, survivor.id, NO_ITEM_FIELDS);
    const user = await createUser();
    await createVote({ ...item, restaurantId: survivor.id }, user, -1);
    await createVote(item, user, 1);

    await runInTransaction(transaction =>
      moveListItemsAndVotes(item.restaurantId, survivor.id, transaction),
    );

    expect((await getList(list)).items).toMatchObject([
      { restaurant: { id: survivor.id }, netVotes: 1 },
    ]);
  });
});
