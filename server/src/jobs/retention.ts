import { deleteExpiredClientIds } from '../modules/client-mutations/retention-queries.js';
import { deleteExpiredRejectedPhotos } from '../modules/photos/photo-deletion.js';
import type { Job } from './job.js';

export const retentionJobs: Job[] = [
  {
    name: 'delete_expired_client_ids',
    schedule: '30 3 * * *',
    isBatch: true,
    run: deleteExpiredClientIds,
  },
  {
    name: 'delete_expired_rejected_photos',
    schedule: '35 3 * * *',
    isBatch: true,
    run: (_payload, { mediaStorage }) =>
      deleteExpiredRejectedPhotos(mediaStorage),
  },
];
