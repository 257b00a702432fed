import { z } from 'zod';
import {
  readWebsite,
  saveReadingOutcome,
} from '../modules/menu-drafts/read-website.js';
import {
  READ_WEBSITE_JOB,
  requestDueReadings,
} from '../modules/menu-drafts/request-readings.js';
import type { Job } from './job.js';

const readWebsitePayloadSchema = z.object({
  restaurantId: z.guid(),
  offersRejectedMenu: z.boolean(),
});

export const menuJobs: Job[] = [
  {
    name: READ_WEBSITE_JOB,
    isBatch: true,
    async run(input, dependencies, signal) {
      const payload = readWebsitePayloadSchema.parse(input);
      try {
        await readWebsite(dependencies, payload, signal);
      } catch (error) {
        signal.throwIfAborted();
        // A retry would request the site again and fail the same way. If the database is down, saving throws and the job is retried.
        dependencies.logger.error(
          { err: error, ...payload },
          'reading a website failed',
        );
        await saveReadingOutcome(
          payload.restaurantId,
          'unreadable',
          'Something went wrong on our side.',
        );
      }
    },
  },
  {
    name: 'request_due_website_readings',
    schedule: '40 3 * * *',
    isBatch: true,
    run: requestDueReadings,
  },
];
