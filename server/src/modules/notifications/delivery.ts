import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { Notification } from '../../models/notification.js';
import { getDateDaysAgo } from '../../time.js';
import { publishUserEvents } from '../realtime/events.js';
import { lockUsers } from '../users/lock-users.js';
import { planDeliveries } from './plan-deliveries.js';
import { listWaitingRecipients, saveDeliveries } from './queries.js';

export const DELIVER_NOTIFICATIONS_JOB = 'deliver_notifications';

/** The most recipients in one job, which bounds how long it holds their locks and delays a shutdown. */
export const RECIPIENT_BATCH_SIZE = 500;
/** A missed notification that is older than this is not redelivered. */
const MISSED_MAX_AGE_DAYS = 7;

/** Enqueues the job for the earliest queued notification. That job enqueues the next. */
async function scheduleQueuedDelivery(transaction: Transaction): Promise<void> {
  const runAt = await Notification.min<Date | null, Notification>(
    'queuedUntil',
    { transaction },
  );
  if (runAt) {
    const jobKey = `${DELIVER_NOTIFICATIONS_JOB}:${runAt.toISOString()}`;
    await enqueueJob(
      DELIVER_NOTIFICATIONS_JOB,
      {},
      { transaction, runAt, jobKey },
    );
  }
}

/** Sends, queues or drops each waiting notification. The caller has locked the users, which makes the cap hold. */
export async function deliverNotifications(
  userIds: string[],
  transaction: Transaction,
): Promise<void> {
  const now = new Date();
  const recipients = await listWaitingRecipients(userIds, transaction);
  if (recipients.length === 0) {
    return;
  }
  const deliveries = planDeliveries(recipients, now);
  await saveDeliveries(deliveries, transaction);
  await publishUserEvents(
    deliveries.flatMap(({ userId, sentAt, content }) =>
      sentAt && content
        ? { userId, event: { type: 'notification', notification: content } }
        : [],
    ),
    transaction,
  );
  if (deliveries.some(delivery => delivery.queuedUntil)) {
    await scheduleQueuedDelivery(transaction);
  }
}

/** Delivers to one batch of the users whose quiet hours have ended, and enqueues the next batch. */
export function deliverQueuedNotifications(): Promise<void> {
  return runInTransaction(async transaction => {
    const notifications = await Notification.findAll({
      attributes: ['userId'],
      where: { queuedUntil: { [Op.lte]: new Date() } },
      order: ['queuedUntil'],
      limit: RECIPIENT_BATCH_SIZE,
      raw: true,
      transaction,
    });
    const userIds = notifications.map(({ userId }) => userId);
    await lockUsers(userIds, transaction);
    await deliverNotifications(userIds, transaction);
    await scheduleQueuedDelivery(transaction);
  });
}

/** Redelivers unacknowledged notifications. Quiet hours and the cap apply as of now, when the user sees it. */
export function redeliverMissedNotifications(userId: string): Promise<void> {
  const sentAt = { [Op.gt]: getDateDaysAgo(MISSED_MAX_AGE_DAYS) };
  return runInTransaction(async transaction => {
    await lockUsers([userId], transaction);
    await Notification.update(
      { sentAt: null },
      {
        where: { userId, sentAt, receivedAt: null, droppedAt: null },
        transaction,
      },
    );
    await deliverNotifications([userId], transaction);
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
