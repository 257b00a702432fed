import type { Job } from './job.js';

export const accountJobs: Job[] = [];
