import { createRecommendation } from '../../api/restaurants';
import type { Payload } from '../queueTypes';
import { sendWithRestaurantId } from './newRestaurant';
import type { MutationHandler } from './types';

export const recommendationHandler: MutationHandler<Payload<'recommendation'>> =
  {
    changes: ['recommendations'],
    getReplacementKey: ({ restaurant }) =>
      restaurant.type === 'existing' ? restaurant.id : restaurant.clientId,
    send: payload =>
      sendWithRestaurantId(payload, async restaurantId => ({
        result: { recommendation: await createRecommendation(restaurantId) },
      })),
  };
