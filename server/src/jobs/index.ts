import { accountJobs } from './accounts.js';
import { foodlistJobs } from './foodlists.js';
import type { Job } from './job.js';
import { menuJobs } from './menus.js';
import { notificationJobs } from './notifications.js';
import { priceJobs } from './prices.js';
import { restaurantJobs } from './restaurants.js';
import { retentionJobs } from './retention.js';

export const jobs: Job[] = [
  ...accountJobs,
  ...foodlistJobs,
  ...menuJobs,
  ...notificationJobs,
  ...priceJobs,
  ...restaurantJobs,
  ...retentionJobs,
];
