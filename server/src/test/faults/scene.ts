import {
  createFoodlist,
  publishFoodlist,
} from '../../modules/foodlists/edit-foodlists.js';
import { addListItem } from '../../modules/foodlists/edit-items.js';
import { createCity, createRestaurant } from '../factories.js';

/** A city with `restaurantCount` restaurants, all on one published list. */
export async function createListedRestaurants(restaurantCount: number) {
  const city = await createCity();
  const list = await createFoodlist({
    title: 'Best tacos',
    official: true,
    fromThread: false,
    cityId: city.id,
    ownerId: null,
  });
  const restaurants = await Promise.all(
    Array.from({ length: restaurantCount }, () => createRestaurant(city)),
  );
  for (const restaurant of restaurants) {
    await addListItem(list.id, restaurant.id, {
      dishName: null,
      threadPrice: null,
    });
  }
  await publishFoodlist(list.id);
  return { city, list, restaurants };
}
