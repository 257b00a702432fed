import { z } from 'zod';
import { refreshCityStatistics } from '../modules/city-statistics/statistics.js';
import {
  deleteOrphanedImages,
  IMAGE_CLEANUP_JOB,
} from '../modules/photos/photo-files.js';
import { renewDateDependentHours } from '../modules/restaurants/renew-hours.js';
import type { Job } from './job.js';

const cleanupPayloadSchema = z.object({ photoIds: z.array(z.guid()) });

export const restaurantJobs: Job[] = [
  {
    name: IMAGE_CLEANUP_JOB,
    run: (payload, { mediaStorage }) =>
      deleteOrphanedImages(
        cleanupPayloadSchema.parse(payload).photoIds,
        mediaStorage,
      ),
  },
  {
    name: 'renew_date_dependent_hours',
    schedule: '40 3 * * *',
    isBatch: true,
    run: (_payload, _dependencies, signal) => renewDateDependentHours(signal),
  },
  {
    name: 'refresh_city_statistics',
    schedule: '*/10 * * * *',
    isBatch: true,
    run: refreshCityStatistics,
  },
];
