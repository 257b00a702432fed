import { expireVerifiedPrices } from '../modules/prices/expire-verified-prices.js';
import type { Job } from './job.js';

export const priceJobs: Job[] = [
  {
    name: 'expire_verified_prices',
    schedule: '10 3 * * *',
    run: expireVerifiedPrices,
  },
];
