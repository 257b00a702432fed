import type { Request } from 'express';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { parseInput } from '../../../http/validation.js';
import { MenuDraft } from '../../../models/menu-draft.js';
import { Restaurant } from '../../../models/restaurant.js';
import {
  READING_STATUSES,
  WebsiteReading,
} from '../../../models/website-reading.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { listCityWebsites } from '../../../modules/city-statistics/statistics.js';
import { READING_STATUS_TEXTS } from '../../../modules/menu-drafts/reading-texts.js';
import {
  requestCityReadings,
  requestRestaurantReading,
} from '../../../modules/menu-drafts/request-readings.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { findPage, readListQuery } from '../paging.js';
import { definePage, readIdParameter, type ConsoleRoute } from '../route.js';
import { reviewRoutes } from './review-routes.js';
import { uploadRoutes } from './upload-routes.js';

const statusQuerySchema = z.object({
  status: z.enum(READING_STATUSES).optional().catch(undefined),
});

function readCity(request: Request) {
  return getCity(parseInput(cityIdSchema, request.params.cityId));
}

function defineDraftList(
  path: string,
  status: 'pending' | 'published',
): ConsoleRoute {
  return definePage(path, 'menus/drafts', async ({ request }) => ({
    status,
    page: await findPage(
      MenuDraft,
      {
        where: { status },
        include: {
          model: Restaurant.scope('active'),
          as: 'restaurant',
          required: true,
          include: ['city'],
        },
        order: [
          status === 'pending' ? ['createdAt', 'ASC'] : ['reviewedAt', 'DESC'],
          'id',
        ],
      },
      readListQuery(request).page,
    ),
  }));
}

export const menuRoutes: ConsoleRoute[] = [
  defineDraftList('/menus', 'pending'),
  defineDraftList('/menus/published', 'published'),
  definePage('/menus/websites', 'menus/websites', async () => ({
    cities: await listCityWebsites(),
    READING_STATUS_TEXTS,
  })),
  definePage(
    '/menus/websites/:cityId',
    'menus/city-websites',
    async ({ request }) => {
      const city = await readCity(request);
      const { status } = parseInput(statusQuerySchema, request.query);
      const [websites] = await listCityWebsites(city.id);
      const page = await findPage(
        WebsiteReading,
        {
          where: status && { status },
          include: {
            model: Restaurant.scope('active'),
            as: 'restaurant',
            where: { cityId: city.id },
          },
          order: [['restaurant', 'searchText', 'ASC'], 'restaurantId'],
        },
        readListQuery(request).page,
      );
      return { city, websites, status, page, READING_STATUS_TEXTS };
    },
  ),
  defineForm(
    '/menus/websites/:cityId/read',
    null,
    async ({ request, runAction }) => {
      const city = await readCity(request);
      return runAction(async transaction => {
        const count = await requestCityReadings(city.id, transaction);
        return { type: 'websites_queued', detail: `${count} in ${city.name}` };
      });
    },
  ),
  definePage(
    '/restaurants/:id/menus',
    'menus/restaurant',
    async ({ request }) => {
      const restaurantId = readIdParameter(request);
      const restaurant = await Restaurant.findByPk(restaurantId, {
        include: 'city',
      });
      if (!restaurant) throw createNotFoundError('restaurant', restaurantId);
      const [reading, page] = await Promise.all([
        WebsiteReading.findByPk(restaurantId),
        findPage(
          MenuDraft,
          { where: { restaurantId }, order: [['createdAt', 'DESC'], 'id'] },
          readListQuery(request).page,
        ),
      ]);
      return {
        restaurant,
        city: restaurant.city,
        reading,
        page,
        READING_STATUS_TEXTS,
      };
    },
  ),
  defineForm(
    '/restaurants/:id/read-website',
    SUBJECTS.restaurant,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const restaurantId = readIdParameter(request);
        if (!(await requestRestaurantReading(restaurantId, transaction))) {
          throw new ApiError(
            422,
            'website_missing',
            `Restaurant "${restaurantId}" is not active or has no website`,
          );
        }
        return { type: 'websites_queued', restaurantId };
      }),
  ),
  ...uploadRoutes,
  ...reviewRoutes,
];
