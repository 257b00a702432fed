import type { Job } from './job.js';

export const restaurantJobs: Job[] = [];
