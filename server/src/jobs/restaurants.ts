import { z } from 'zod';
import {
  deleteOrphanedImages,
  IMAGE_CLEANUP_JOB,
} from '../modules/photos/photo-files.js';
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
];
