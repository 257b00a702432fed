import type { RestaurantDetail } from '../../api/restaurants';
import { summarizeMenu } from '../../domain';
import { getArtwork, type Artwork } from '../../theme';

/** The category's artwork. With no category, a typical meal shows best what the restaurant serves. */
export function getRestaurantArtwork(restaurant: RestaurantDetail): Artwork {
  const dishKind =
    restaurant.category === 'other'
      ? summarizeMenu(restaurant.meals)?.typicalMeal.illustration
      : null;
  return getArtwork(restaurant, dishKind);
}
