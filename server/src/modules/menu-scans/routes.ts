import { z } from 'zod';
import { ApiError } from '../../http/api-error.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { cityIdSchema } from '../cities/city-response.js';
import { getCity } from '../cities/get-city.js';
import { scanMenu } from './scan-menu.js';
import { menuScanSchema } from './schemas.js';

export const MAX_SCANS_PER_HOUR = 30;

export const menuScanRoutes = [
  defineRoute({
    method: 'post',
    path: '/menu-scans',
    operationId: 'scanMenu',
    summary: 'Read the dishes and prices of a menu photo. Nothing is stored.',
    access: 'user',
    rateLimit: defineRateLimit({
      name: 'menu-scans',
      points: MAX_SCANS_PER_HOUR,
      durationSeconds: 3600,
    }),
    hasPhoto: true,
    body: z.object({ cityId: cityIdSchema }),
    response: menuScanSchema,
    async handle({ body, photo, dependencies, response }) {
      // A user who cancels frees the worker for the next scan.
      const cancellation = new AbortController();
      response.once('close', () => cancellation.abort());
      const city = await getCity(body.cityId);
      try {
        return {
          lines: await scanMenu(dependencies.textRecognizer, {
            photo,
            city,
            signal: cancellation.signal,
          }),
        };
      } catch (error) {
        throw cancellation.signal.aborted
          ? new ApiError(
              499,
              'request_cancelled',
              'The client closed the connection',
            )
          : error;
      }
    },
  }),
];
