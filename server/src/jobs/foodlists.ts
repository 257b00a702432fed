import { z } from 'zod';
import { NOTIFY_LIST_FOLLOWERS_JOB } from '../modules/foodlists/list-changes.js';
import { removeVotedOutItems } from '../modules/foodlists/vote-removal.js';
import {
  deleteExpiredListNotifications,
  DELIVER_NOTIFICATIONS_JOB,
  deliverNotifications,
} from '../modules/notifications/delivery.js';
import {
  listChangeSchema,
  notifyListFollowers,
  notifyUpvote,
  upvoteSchema,
} from '../modules/notifications/triggers.js';
import { NOTIFY_UPVOTE_JOB } from '../modules/votes/votes.js';
import type { Job } from './job.js';

const recipientSchema = z.object({ userId: z.string() });

export const foodlistJobs: Job[] = [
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
    run: payload => deliverNotifications(recipientSchema.parse(payload).userId),
  },
  {
    name: 'remove_voted_out_items',
    schedule: '20 3 * * *',
    isBatch: true,
    run: removeVotedOutItems,
  },
  {
    name: 'delete_expired_list_notifications',
    schedule: '25 3 * * *',
    isBatch: true,
    run: deleteExpiredListNotifications,
  },
];
