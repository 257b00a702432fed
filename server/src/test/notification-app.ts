import { Op } from 'sequelize';
import { beforeEach } from 'vitest';
import { Notification } from '../models/notification.js';
import { followFoodlist } from '../modules/foodlists/follow-queries.js';
import { useTestApp } from './app.js';
import { setCurrentTime } from './database.js';
import { runDueJobs } from './due-jobs.js';
import { createRestaurant, createUser } from './factories.js';
import { addListItem } from './foodlist-edits.js';
import {
  createListedRestaurant,
  createVotes,
  NO_ITEM_FIELDS,
} from './foodlist-factories.js';

export function countSentNotifications(user: { id: string }) {
  return Notification.count({
    where: { userId: user.id, sentAt: { [Op.ne]: null } },
  });
}

/** `useTestApp` with the clock stopped at noon UTC, outside the default quiet hours. */
export function useNotificationApp() {
  const { dependencies, request } = useTestApp();

  beforeEach(() => setCurrentTime('2027-03-12T12:00:00Z'));

  async function runJobsAt(time: string) {
    setCurrentTime(time);
    await runDueJobs(dependencies);
  }

  /** A user who added a listed restaurant. Each `triggerUpvotes` call runs its jobs concurrently. */
  async function setUpAuthor(settings = {}) {
    const author = await createUser(settings);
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
    const follower = await createUser(settings);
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

  return { dependencies, request, runJobsAt, setUpAuthor, setUpFollower };
}
