import { describe, expect, it } from 'vitest';
import { Notification } from '../../models/notification.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import { createUser } from '../../test/factories.js';
import { createVote } from '../../test/foodlist-factories.js';
import {
  countSentNotifications,
  useNotificationApp,
} from '../../test/notification-app.js';
import { unfollowFoodlists } from '../foodlists/follow-queries.js';
import {
  acknowledgeNotification,
  redeliverMissedNotifications,
} from './delivery.js';

const { dependencies, request, runJobsAt, setUpAuthor, setUpFollower } =
  useNotificationApp();

describe('the daily cap', () => {
  it('Acceptance check 8: a fourth notification in a day is not delivered', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);
    expect(await countSentNotifications(author)).toBe(3);

    await triggerUpvotes(1);

    expect(await countSentNotifications(author)).toBe(3);
  });

  it('Acceptance check 8: the cap holds for concurrent triggers', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();

    await triggerUpvotes(12);

    expect(await countSentNotifications(author)).toBe(3);
  });

  it('applies until 24 hours have passed', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);

    setCurrentTime('2027-03-13T11:59:59Z');
    await triggerUpvotes(1);
    expect(await countSentNotifications(author)).toBe(3);
  });

  it('does not deliver a dropped notification once the window has passed', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);

    setCurrentTime('2027-03-13T11:59:59Z');
    await triggerUpvotes(1);

    setCurrentTime('2027-03-13T12:00:00Z');
    await triggerUpvotes(1);
    expect(await countSentNotifications(author)).toBe(4);
  });

  it('applies to queued notifications when they are delivered', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(2);
    setCurrentTime('2027-03-12T23:00:00Z');
    await triggerUpvotes(3);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSentNotifications(author)).toBe(3);
  });

  it('applies to missed notifications on the day that the user opens the app', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    await triggerUpvotes(3);
    setCurrentTime('2027-03-14T12:00:00Z');
    await triggerUpvotes(3);

    setCurrentTime('2027-03-16T12:00:00Z');
    await redeliverMissedNotifications(author.id);
    await triggerUpvotes(1);

    expect(await countSentNotifications(author)).toBe(3);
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
    expect(await countSentNotifications(author)).toBe(0);

    await runJobsAt('2027-03-14T08:00:00-05:00');
    expect(await countSentNotifications(author)).toBe(1);
  });

  it('release queued notifications when the user turns them off', async () => {
    const { author, triggerUpvotes } = await setUpAuthor();
    setCurrentTime('2027-03-12T23:00:00Z');
    await triggerUpvotes(1);

    await request(author)
      .patch('/me/notification-settings')
      .send({ quietStart: '00:00', quietEnd: '00:00' })
      .expect(200);

    expect(await countSentNotifications(author)).toBe(1);
  });

  it("collapse a night's changes to one list into one notification", async () => {
    const { follower, addRestaurant } = await setUpFollower();
    setCurrentTime('2027-03-12T23:00:00Z');
    await addRestaurant();
    setCurrentTime('2027-03-13T01:00:00Z');
    await addRestaurant();

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSentNotifications(follower)).toBe(1);
  });

  it('drop a queued notification about a voter whom the user has since blocked', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createUser();
    setCurrentTime('2027-03-12T23:00:00Z');
    await createVote(item, voter, 1);
    await runDueJobs(dependencies);
    await request(author).put(`/users/${voter.id}/block`).expect(204);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSentNotifications(author)).toBe(0);
  });

  it('drop a queued notification about an up-vote that was withdrawn', async () => {
    const { author, item } = await setUpAuthor();
    const voter = await createUser();
    setCurrentTime('2027-03-12T23:00:00Z');
    await createVote(item, voter, 1);
    await runDueJobs(dependencies);
    await createVote(item, voter, 0);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSentNotifications(author)).toBe(0);
  });

  it('end for each user at their own time', async () => {
    const first = await setUpAuthor();
    const second = await setUpAuthor({ quietEnd: '09:30' });
    setCurrentTime('2027-03-12T23:00:00Z');
    await first.triggerUpvotes(1);
    await second.triggerUpvotes(1);

    await runJobsAt('2027-03-13T08:00:00Z');
    expect(await countSentNotifications(second.author)).toBe(0);

    await runJobsAt('2027-03-13T09:30:00Z');
    expect(await countSentNotifications(second.author)).toBe(1);
  });

  it('drop a queued notification about a list that the user unfollowed', async () => {
    const { follower, list, addRestaurant } = await setUpFollower();
    setCurrentTime('2027-03-12T23:00:00Z');
    await addRestaurant();
    await unfollowFoodlists(follower.id, [list.id]);

    await runJobsAt('2027-03-13T08:00:00Z');

    expect(await countSentNotifications(follower)).toBe(0);
  });
});
