import { NOTIFY_LIST_FOLLOWERS_JOB } from '../modules/foodlists/list-changes.js';
import {
  deleteExpiredListNotifications,
  DELIVER_NOTIFICATIONS_JOB,
  deliverQueuedNotifications,
} from '../modules/notifications/delivery.js';
import {
  listChangeSchema,
  notifyListFollowers,
  notifyUpvote,
  upvoteSchema,
} from '../modules/notifications/triggers.js';
import { NOTIFY_UPVOTE_JOB } from '../modules/votes/votes.js';
import type { Job } from './job.js';

export const notificationJobs: Job[] = [
  {
    name: NOTIFY_LIST_FOLLOWERS_JOB,
    isBatch: true,
    run: payload => notifyListFollowers(listChangeSchema.parse(payload)),
  },
  {
    name: NOTIFY_UPVOTE_JOB,
    run: payload => notifyUpvote(upvoteSchema.parse(payload)),
  },
  {
    name: DELIVER_NOTIFICATIONS_JOB,
    isBatch: true,
    run: deliverQueuedNotifications,
  },
  {
    name: 'delete_expired_list_notifications',
    schedule: '25 3 * * *',
    isBatch: true,
    run: deleteExpiredListNotifications,
  },
];
