import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { Notification } from '../../models/notification.js';
import { User } from '../../models/user.js';
import { DAY_MS, getDateDaysAgo } from '../../time.js';
import { publishEvent } from '../realtime/events.js';
import { listWaitingNotifications } from './queries.js';
import { getQuietHoursEnd } from './quiet-hours.js';

export const DELIVER_NOTIFICATIONS_JOB = 'deliver_notifications';

const DAILY_NOTIFICATION_CAP = 3;
/** A missed notification that is older than this is not redelivered. */
const MISSED_MAX_AGE_DAYS = 7;

/** Serializes deliveries to one user, which makes the cap hold for concurrent triggers. */
function lockRecipient(
  userId: string,
  transaction: Transaction,
): Promise<User | null> {
  return User.findByPk(userId, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
}

async function deliverWaitingNotifications(
  user: User,
  transaction: Transaction,
): Promise<void> {
  const notifications = await listWaitingNotifications(user, transaction);
  if (notifications.length === 0) {
    return;
  }
  const now = new Date();
  const userId = user.id;

  const queuedUntil = getQuietHoursEnd(user, now);
  if (queuedUntil) {
    await Notification.update(
      { queuedUntil },
      { where: { id: notifications.map(({ id }) => id) }, transaction },
    );
    await enqueueJob(
      DELIVER_NOTIFICATIONS_JOB,
      { userId },
      {
        transaction,
        runAt: queuedUntil,
        jobKey: `${DELIVER_NOTIFICATIONS_JOB}:${userId}`,
      },
    );
    return;
  }

  let sentCount = await Notification.count({
    where: {
      userId,
      droppedAt: null,
      sentAt: { [Op.gt]: new Date(now.getTime() - DAY_MS) },
    },
    transaction,
  });
  for (const { id, content } of notifications) {
    if (content && sentCount < DAILY_NOTIFICATION_CAP) {
      sentCount += 1;
      await Notification.update(
        { sentAt: now, queuedUntil: null },
        { where: { id }, transaction },
      );
      await publishEvent(
        { userId },
        { type: 'notification', notification: content },
        transaction,
      );
    } else {
      await Notification.update(
        { droppedAt: now, queuedUntil: null },
        { where: { id }, transaction },
      );
    }
  }
}

/** Sends the user's waiting notifications up to the cap and drops the rest. In quiet hours it queues them all. */
export function deliverNotifications(userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    const user = await lockRecipient(userId, transaction);
    if (user) {
      await deliverWaitingNotifications(user, transaction);
    }
  });
}

/** Redelivers unacknowledged notifications. Quiet hours and the cap apply as of now, when the user sees it. */
export function redeliverMissedNotifications(userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    const user = await lockRecipient(userId, transaction);
    if (user) {
      const sentAt = { [Op.gt]: getDateDaysAgo(MISSED_MAX_AGE_DAYS) };
      await Notification.update(
        { sentAt: null },
        {
          where: { userId, sentAt, receivedAt: null, droppedAt: null },
          transaction,
        },
      );
      await deliverWaitingNotifications(user, transaction);
    }
  });
}

export async function acknowledgeNotification(
  notificationId: string,
): Promise<void> {
  await Notification.update(
    { receivedAt: new Date() },
    { where: { id: notificationId } },
  );
}

/** Up-vote rows stay, because they record which voters a user was notified of. */
export async function deleteExpiredListNotifications(): Promise<void> {
  const cutoff = { [Op.lt]: getDateDaysAgo(MISSED_MAX_AGE_DAYS) };
  await Notification.destroy({
    where: {
      type: 'list_changed',
      [Op.or]: [{ sentAt: cutoff }, { droppedAt: cutoff }],
    },
  });
}
