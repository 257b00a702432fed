import { removeVotedOutItems } from '../modules/foodlists/vote-removal.js';
import type { Job } from './job.js';

export const foodlistJobs: Job[] = [
  {
    name: 'remove_voted_out_items',
    schedule: '20 3 * * *',
    isBatch: true,
    run: removeVotedOutItems,
  },
];
