import type { NotificationContent } from '../realtime/schemas.js';
import { getQuietHoursEnd, type QuietHours } from './quiet-hours.js';

const DAILY_NOTIFICATION_CAP = 3;

interface WaitingNotification {
  id: string;
  /** Null if the user would no longer get it: its toggle is off, its list or restaurant is gone, or its vote is void. */
  content: NotificationContent | null;
}

export interface WaitingRecipient extends QuietHours {
  userId: string;
  /** In the last 24 hours. */
  sentCount: number;
  /** Oldest first. */
  notifications: WaitingNotification[];
}

/** Exactly one of the three times is set. */
export interface Delivery extends WaitingNotification {
  userId: string;
  queuedUntil?: Date;
  sentAt?: Date;
  droppedAt?: Date;
}

/** Sends each recipient's notifications up to the cap and drops the rest. In quiet hours it queues them all. */
export function planDeliveries(
  recipients: WaitingRecipient[],
  now: Date,
): Delivery[] {
  return recipients.flatMap(({ userId, notifications, ...recipient }) => {
    const queuedUntil = getQuietHoursEnd(recipient, now);
    let { sentCount } = recipient;
    return notifications.map(notification => {
      if (queuedUntil) {
        return { ...notification, userId, queuedUntil };
      }
      if (!notification.content || sentCount >= DAILY_NOTIFICATION_CAP) {
        return { ...notification, userId, droppedAt: now };
      }
      sentCount += 1;
      return { ...notification, userId, sentAt: now };
    });
  });
}
