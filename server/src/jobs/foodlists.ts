import type { Job } from './job.js';

export const foodlistJobs: Job[] = [];
