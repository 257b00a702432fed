import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import { Notification } from '../../models/notification.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import { createUser, createPrice } from '../../test/factories.js';
import { updateFoodlist } from '../../test/foodlist-edits.js';
import { createVote, createVotes } from '../../test/foodlist-factories.js';
import {
  countSentNotifications,
  useNotificationApp,
} from '../../test/notification-app.js';
import { getDateDaysAgo } from '../../time.js';
import { castVote } from '../votes/votes.js';
import { deleteExpiredListNotifications } from './delivery.js';
import { notifyListFollowers } from './triggers.js';

const { dependencies, setUpAuthor, setUpFollower } = useNotificationApp();

function acknowledgeAll() {
  return Notification.update({ receivedAt: new Date() }, { where: {} });
}

describe('list_changed', () => {
  it('is sent to a follower when a restaurant is added', async () => {
    const { follower, addRestaurant } = await setUpFollower();

    await addRestaurant();

    expect(await countSentNotifications(follower)).toBe(1);
  });

  it('is sent to a follower when a restaurant is voted out', async () => {
    const { follower, item } = await setUpFollower();

    await createVotes(item, { count: 5, value: -1 });
    await runDueJobs(dependencies);

    expect(await countSentNotifications(follower)).toBe(1);
  });

  it('is not sent for a new title', async () => {
    const { follower, list } = await setUpFollower();

    await updateFoodlist(list.id, {
      title: 'Better tacos',
      official: true,
      fromThread: false,
    });
    await runDueJobs(dependencies);

    expect(await countSentNotifications(follower)).toBe(0);
  });

  it('is not sent with its toggle off', async () => {
    const { follower, addRestaurant } = await setUpFollower({
      notifyListChanges: false,
    });

    await addRestaurant();

    expect(await countSentNotifications(follower)).toBe(0);
  });

  it('is sent once when its job is retried', async () => {
    const { follower, list, addRestaurant } = await setUpFollower();
    await addRestaurant();

    await notifyListFollowers({ listId: list.id, changedAt: new Date() });

    expect(await countSentNotifications(follower)).toBe(1);
  });

  it('leaves room in the cap for an up-vote after three edits in an hour', async () => {
    const { follower, item, restaurant, addRestaurant } = await setUpFollower();
    await restaurant.update({ createdBy: follower.id });
    for (const time of ['12:00', '12:20', '12:59']) {
      setCurrentTime(`2027-03-12T${time}:00Z`);
      await addRestaurant();
      await acknowledgeAll();
    }

    await createVotes(item, { count: 1, value: 1 });
    await runDueJobs(dependencies);

    expect(
      await Notification.findAll({
        where: { droppedAt: null },
        order: ['type'],
      }),
    ).toMatchObject([{ type: 'list_changed' }, { type: 'upvote' }]);
  });

  it('is sent again for a change an hour after one that was received', async () => {
    const { follower, addRestaurant } = await setUpFollower();
    await addRestaurant();
    await acknowledgeAll();

    setCurrentTime('2027-03-12T13:00:00Z');
    await addRestaurant();

    expect(await countSentNotifications(follower)).toBe(2);
  });

  it('replaces one that no phone received', async () => {
    const { addRestaurant } = await setUpFollower();
    await addRestaurant();

    setCurrentTime('2027-03-18T12:00:00Z');
    await addRestaurant();

    expect(await Notification.findAll()).toMatchObject([
      { sentAt: new Date() },
    ]);
  });

  it('is deleted after a week', async () => {
    const { addRestaurant } = await setUpFollower();
    await addRestaurant();

    setCurrentTime('2027-03-20T12:00:00Z');
    await deleteExpiredListNotifications();

    expect(await Notification.count()).toBe(0);
  });
});

describe('upvote', () => {
  it('is sent to a user who recommended the restaurant', async () => {
    const { restaurant, triggerUpvotes } = await setUpAuthor();
    const recommender = await createUser();
    await runInTransaction(transaction =>
      castVote(
        {
          userId: recommender.id,
          listId: null,
          restaurantId: restaurant.id,
          value: 1,
        },
        transaction,
      ),
    );

    await triggerUpvotes(1);

    expect(await countSentNotifications(recommender)).toBe(1);
  });

  it("is sent only to the first of the users who reported the row's price", async () => {
    const { restaurant, triggerUpvotes } = await setUpAuthor();
    const users = [await createUser(), await createUser(), await createUser()];
    await createPrice(restaurant, {
      userId: users[0]!.id,
      price: '6.00',
      observedAt: getDateDaysAgo(3),
    });
    await createPrice(restaurant, {
      userId: users[1]!.id,
      price: '7.00',
      observedAt: getDateDaysAgo(2),
    });
    await createPrice(restaurant, {
      userId: users[2]!.id,
      price: '7.00',
      observedAt: getDateDaysAgo(1),
    });

    await triggerUpvotes(1);

    expect(await Promise.all(users.map(countSentNotifications))).toEqual([
      0, 1, 0,
    ]);
  });

  it('is sent once per voter', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createUser();

    for (const value of [1, 0, 1] as const) {
      await createVote(item, voter, value);
      await runDueJobs(dependencies);
    }

    expect(await countSentNotifications(author)).toBe(1);
  });

  it("is not sent for the user's own vote", async () => {
    const { author, item } = await setUpAuthor();

    await createVote(item, author, 1);
    await runDueJobs(dependencies);

    expect(await countSentNotifications(author)).toBe(0);
  });

  it('is not sent for a blocked voter', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createUser();
    await Block.create({ blockerId: author.id, blockedId: voter.id });

    await createVote(item, voter, 1);
    await runDueJobs(dependencies);

    expect(await countSentNotifications(author)).toBe(0);
  });

  it('is not sent with its toggle off', async () => {
    const { author, triggerUpvotes } = await setUpAuthor({
      notifyUpvotes: false,
    });

    await triggerUpvotes(1);

    expect(await countSentNotifications(author)).toBe(0);
  });
});
