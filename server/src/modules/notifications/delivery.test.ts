import { Op } from 'sequelize';
import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import { Notification } from '../../models/notification.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import {
  createMember,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import {
  createListedRestaurant,
  createVote,
  createVotes,
  NO_ITEM_FIELDS,
} from '../../test/foodlist-factories.js';
import { getDateDaysAgo } from '../../time.js';
import { updateFoodlist } from '../foodlists/edit-foodlists.js';
import { addListItem } from '../foodlists/edit-items.js';
import { followFoodlist, unfollowFoodlists } from '../foodlists/follows.js';
import { castVote } from '../votes/votes.js';
import {
  acknowledgeNotification,
  deleteExpiredListNotifications,
  redeliverMissedNotifications,
} from './delivery.js';
import { notifyListFollowers } from './triggers.js';

const { dependencies, request } = useTestApp();

beforeEach(() => setCurrentTime('2027-03-12T12:00:00Z'));

function countSent(member: { id: string }) {
  return Notification.count({
    where: { userId: member.id, sentAt: { [Op.ne]: null } },
  });
}

async function runJobsAt(time: string) {
  setCurrentTime(time);
  await runDueJobs(dependencies);
}

/** A member who added a listed restaurant. Each `triggerUpvotes` call runs its jobs concurrently. */
async function setUpAuthor(settings = {}) {
  const author = await createMember(settings);
  const listed = await createListedRestaurant({
    restaurantFields: { createdBy: author.id },
  });
  async function triggerUpvotes(count: number) {
    await createVotes(listed.item, { count, value: 1 });
    await runDueJobs(dependencies);
  }
  return { ...listed, author, triggerUpvotes };
}

async function setUpFollower(settings = {}) {
  const follower = await createMember(settings);
  const listed = await createListedRestaurant();
  await runDueJobs(dependencies);
  await followFoodlist(follower.id, listed.list.id);
  async function addRestaurant() {
    await addListItem(
      listed.list.id,
      (await createRestaurant(listed.city)).id,
      NO_ITEM_FIELDS,
    );
    await runDueJobs(dependencies);
  }
  return { ...listed, follower, addRestaurant };
}

describe('the daily cap', () => {
  it('Acceptance check 8: a fourth notification in a day is not delivered', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);
    expect(await countSent(author)).toBe(3);

    await triggerUpvotes(1);

    expect(await countSent(author)).toBe(3);
  });

  it('Acceptance check 8: the cap holds for concurrent triggers', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();

    await triggerUpvotes(12);

    expect(await countSent(author)).toBe(3);
  });

  it('is a rolling 24 hours, and a dropped notification stays dropped', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);

    setCurrentTime('2027-03-13T11:59:59Z');
    await triggerUpvotes(1);
    expect(await countSent(author)).toBe(3);

    setCurrentTime('2027-03-13T12:00:00Z');
    await triggerUpvotes(1);
    expect(await countSent(author)).toBe(4);
  });

  it('applies to queued notifications when they are delivered', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(2);
    setCurrentTime('2027-03-12T23:00:00Z');
    await triggerUpvotes(3);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSent(author)).toBe(3);
  });

  it('applies to missed notifications on the day that the member opens the app', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);
    setCurrentTime('2027-03-14T12:00:00Z');
    await triggerUpvotes(3);

    setCurrentTime('2027-03-16T12:00:00Z');
    await redeliverMissedNotifications(author.id);
    await triggerUpvotes(1);

    expect(await countSent(author)).toBe(3);
  });

  it('does not send an acknowledged notification again', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(1);
    const notification = (await Notification.findOne())!;
    await acknowledgeNotification(notification.id);

    setCurrentTime('2027-03-12T15:00:00Z');
    await redeliverMissedNotifications(author.id);

    expect((await notification.reload()).sentAt).toEqual(
      new Date('2027-03-12T12:00:00Z'),
    );
  });
});

describe('quiet hours', () => {
  it('queue a notification across midnight and a daylight-saving change', async () => {
    const { author, triggerUpvotes } = await setUpAuthor({
      timeZone: 'America/Chicago',
    });
    setCurrentTime('2027-03-13T23:00:00-06:00');
    await triggerUpvotes(1);

    await runJobsAt('2027-03-14T07:59:00-05:00');
    expect(await countSent(author)).toBe(0);

    await runJobsAt('2027-03-14T08:00:00-05:00');
    expect(await countSent(author)).toBe(1);
  });

  it('release queued notifications when the member turns them off', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    setCurrentTime('2027-03-12T23:00:00Z');
    await triggerUpvotes(1);

    await request(author)
      .patch('/me/notification-settings')
      .send({ quietStart: '00:00', quietEnd: '00:00' })
      .expect(200);

    expect(await countSent(author)).toBe(1);
  });

  it("collapse a night's changes to one list into one notification", async () => {
    const { follower, addRestaurant } = await setUpFollower();
    setCurrentTime('2027-03-12T23:00:00Z');
    await addRestaurant();
    setCurrentTime('2027-03-13T01:00:00Z');
    await addRestaurant();

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSent(follower)).toBe(1);
  });

  it('drop a queued notification about a list that the member unfollowed', async () => {
    const { follower, list, addRestaurant } = await setUpFollower();
    setCurrentTime('2027-03-12T23:00:00Z');
    await addRestaurant();
    await unfollowFoodlists(follower.id, [list.id]);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSent(follower)).toBe(0);
  });
});

describe('list_changed', () => {
  it('goes to a follower when a restaurant is added', async () => {
    const { follower, addRestaurant } = await setUpFollower();

    await addRestaurant();

    expect(await countSent(follower)).toBe(1);
  });

  it('goes to a follower when a restaurant is voted out', async () => {
    const { follower, item } = await setUpFollower();

    await createVotes(item, { count: 5, value: -1 });
    await runDueJobs(dependencies);

    expect(await countSent(follower)).toBe(1);
  });

  it('is not sent for a new title', async () => {
    const { follower, list } = await setUpFollower();

    await updateFoodlist(list.id, {
      title: 'Better tacos',
      official: true,
      fromThread: false,
    });
    await runDueJobs(dependencies);

    expect(await countSent(follower)).toBe(0);
  });

  it('is not sent with its toggle off', async () => {
    const { follower, addRestaurant } = await setUpFollower({
      notifyListChanges: false,
    });

    await addRestaurant();

    expect(await countSent(follower)).toBe(0);
  });

  it('is sent once when its job is retried', async () => {
    const { follower, list, addRestaurant } = await setUpFollower();
    await addRestaurant();

    await notifyListFollowers({ listId: list.id, changedAt: new Date() });

    expect(await countSent(follower)).toBe(1);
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
  it('goes to a member who recommended the restaurant', async () => {
    const { restaurant, triggerUpvotes } = await setUpAuthor();
    const recommender = await createMember();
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

    expect(await countSent(recommender)).toBe(1);
  });

  it("goes only to the first of the members who reported the row's price", async () => {
    const { restaurant, triggerUpvotes } = await setUpAuthor();
    const members = [
      await createMember(),
      await createMember(),
      await createMember(),
    ];
    await createPrice(restaurant, {
      userId: members[0]!.id,
      price: '6.00',
      observedAt: getDateDaysAgo(3),
    });
    await createPrice(restaurant, {
      userId: members[1]!.id,
      price: '7.00',
      observedAt: getDateDaysAgo(2),
    });
    await createPrice(restaurant, {
      userId: members[2]!.id,
      price: '7.00',
      observedAt: getDateDaysAgo(1),
    });

    await triggerUpvotes(1);

    expect(await Promise.all(members.map(countSent))).toEqual([0, 1, 0]);
  });

  it('is sent once per voter', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createMember();

    for (const value of [1, 0, 1] as const) {
      await createVote(item, voter, value);
      await runDueJobs(dependencies);
    }

    expect(await countSent(author)).toBe(1);
  });

  it("is not sent for the member's own vote", async () => {
    const { author, item } = await setUpAuthor();

    await createVote(item, author, 1);
    await runDueJobs(dependencies);

    expect(await countSent(author)).toBe(0);
  });

  it('is not sent for a blocked voter', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createMember();
    await Block.create({ blockerId: author.id, blockedId: voter.id });

    await createVote(item, voter, 1);
    await runDueJobs(dependencies);

    expect(await countSent(author)).toBe(0);
  });

  it('is not sent with its toggle off', async () => {
    const { author, triggerUpvotes } = await setUpAuthor({
      notifyUpvotes: false,
    });

    await triggerUpvotes(1);

    expect(await countSent(author)).toBe(0);
  });
});
