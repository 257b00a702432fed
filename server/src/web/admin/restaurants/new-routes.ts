import { z } from 'zod';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { addTeamRestaurant } from '../../../modules/restaurants/add-restaurant.js';
import { inspectDraft } from '../../../modules/restaurants/restaurant-draft.js';
import { defineForm } from '../form-guards/define-form.js';
import { parseForm } from '../forms.js';
import { definePage } from '../route.js';
import { defineDetailsFormSchema, DETAILS_OPTIONS } from './details-form.js';
import { listCityOptions } from './read-restaurants.js';

const cityFormSchema = z.object({ cityId: cityIdSchema });

const newRestaurantPage = definePage(
  '/restaurants/new',
  'restaurants/new',
  async () => ({ ...DETAILS_OPTIONS, cityOptions: await listCityOptions() }),
);

export const newRestaurantRoutes = [
  newRestaurantPage,
  defineForm(
    '/restaurants/new',
    null,
    async ({ request, actor, runAction }) => {
      const city = await getCity(parseForm(cityFormSchema, request).cityId);
      const { position, ...details } = parseForm(
        defineDetailsFormSchema(city.countryCode),
        request,
      );
      const draft = await inspectDraft(
        { ...details, ...position, cityId: city.id },
        actor,
      );
      const outcome = await runAction(async transaction => {
        const restaurantId = await addTeamRestaurant(
          draft,
          details,
          actor.id,
          transaction,
        );
        return {
          type: 'restaurant_added',
          restaurantId,
          location: `/admin/restaurants/${restaurantId}`,
        };
      });
      return draft.chainAttributes.isSuspectedChain
        ? {
            ...outcome,
            notice: 'Added, but not listed yet: it looks like a chain',
          }
        : outcome;
    },
    newRestaurantPage,
  ),
];
