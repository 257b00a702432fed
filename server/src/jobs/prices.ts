import {
  REFRESH_REFERENCE_PRICES_JOB,
  refreshReferencePrices,
} from '../modules/prices/reference-prices.js';
import { refreshAgedMeals } from '../modules/prices/refresh-aged-meals.js';
import type { Job } from './job.js';

export const priceJobs: Job[] = [
  {
    name: 'expire_verified_prices',
    schedule: '10 3 * * *',
    isBatch: true,
    run: (_payload, _dependencies, signal) => refreshAgedMeals(signal),
  },
  {
    name: REFRESH_REFERENCE_PRICES_JOB,
    schedule: '*/10 * * * *',
    run: refreshReferencePrices,
  },
];
