import { Op } from 'sequelize';
import { beforeEach, expect, test } from 'vitest';
import { Follow } from '../../models/follow.js';
import { Notification } from '../../models/notification.js';
import { User } from '../../models/user.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import { useNotificationApp } from '../../test/notification-app.js';
import { RECIPIENT_BATCH_SIZE } from './delivery.js';
import { notifyListFollowers } from './triggers.js';

const { dependencies, runJobsAt, setUpFollower } = useNotificationApp();

const FOLLOWER_COUNT = RECIPIENT_BATCH_SIZE + 10;

let fixture: Awaited<ReturnType<typeof setUpFollower>>;

function countSent() {
  return Notification.count({ where: { sentAt: { [Op.ne]: null } } });
}

beforeEach(async () => {
  fixture = await setUpFollower();
  const users = await User.bulkCreate(
    Array.from({ length: FOLLOWER_COUNT - 1 }, (_, index) => ({
      username: `follower${index}`,
    })),
  );
  await Follow.bulkCreate(
    users.map(user => ({
      followerId: user.id,
      targetType: 'list',
      targetId: fixture.list.id,
    })),
  );
});

test('one job notifies one batch of followers', async () => {
  await fixture.addRestaurant();

  expect(await countSent()).toBe(RECIPIENT_BATCH_SIZE);
});

test('the next job notifies the remaining followers', async () => {
  await fixture.addRestaurant();

  await runDueJobs(dependencies);

  expect(await countSent()).toBe(FOLLOWER_COUNT);
});

test('a batch that runs again after a kill notifies no user twice', async () => {
  await fixture.addRestaurant();

  await notifyListFollowers({ listId: fixture.list.id, changedAt: new Date() });
  await runDueJobs(dependencies);

  expect(await Notification.count()).toBe(FOLLOWER_COUNT);
});

test('queued notifications are delivered one batch at a time', async () => {
  setCurrentTime('2027-03-12T23:00:00Z');
  await fixture.addRestaurant();
  await runDueJobs(dependencies);

  await runJobsAt('2027-03-13T08:00:00Z');
  expect(await countSent()).toBe(RECIPIENT_BATCH_SIZE);

  await runDueJobs(dependencies);
  expect(await countSent()).toBe(FOLLOWER_COUNT);
});
