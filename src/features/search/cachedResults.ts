import type { QueryClient } from '@tanstack/react-query';
import type { FoodlistDetails } from '../../api/foodlists';
import type { RestaurantDetail } from '../../api/restaurants';
import type { City } from '../../api/types';
import { filterByQuery, getDistanceMeters } from '../../domain';
import { formatCategory } from '../../format';
import type { Coordinates } from '../../services';
import type {
  DishResult,
  GroupedResults,
  ListResult,
  RestaurantResult,
} from './resultTypes';

/** A card does not name its city, so its distance from the center decides. */
const CITY_RADIUS_METERS = 50_000;
// On Hermes, `localeCompare` constructs a collator for each comparison.
const nameCollator = new Intl.Collator('en');

type CachedRestaurant = RestaurantResult &
  Partial<
    Pick<RestaurantDetail, 'meals' | 'otherNames' | 'cuisines' | 'diets'>
  >;

/** Every object within `data`. Results are recognised by their shape, so each query that holds cards is searched. */
function listObjects(data: unknown): object[] {
  return typeof data === 'object' && data !== null
    ? [data, ...Object.values(data).flatMap(listObjects)]
    : [];
}

function isRestaurant(value: object): value is CachedRestaurant {
  return 'category' in value && 'netVotes' in value && 'status' in value;
}

function isDish(value: object): value is DishResult {
  return 'restaurant' in value && 'meal' in value && value.meal !== null;
}

function isFoodlist(value: object): value is FoodlistDetails {
  return 'followerCount' in value && 'itemCount' in value;
}

function getDistance({ lat, lng }: RestaurantResult, origin: Coordinates) {
  return lat === null || lng === null
    ? 0
    : getDistanceMeters(origin, { lat, lng });
}

/** The objects of the cached responses, oldest response first, without those whose prices are in another currency. */
function listCachedObjects(queryClient: QueryClient, city: City): object[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .map(query => listObjects(query.state.data))
    .filter(objects =>
      objects.every(
        value => !('currency' in value) || value.currency === city.currency,
      ),
    )
    .flat();
}

/** What the phone holds of `city`, with the newest version of each row. */
export function listCachedResults(queryClient: QueryClient, city: City) {
  const restaurants = new Map<string, CachedRestaurant>();
  const dishes = new Map<string, DishResult>();
  const lists = new Map<string, ListResult>();
  for (const value of listCachedObjects(queryClient, city)) {
    if (isRestaurant(value)) {
      const mealCount = value.meals?.length ?? value.mealCount;
      const known = restaurants.get(value.id);
      restaurants.set(value.id, {
        ...known,
        ...value,
        mealCount: mealCount ?? known?.mealCount,
      });
      value.meals?.forEach(meal =>
        dishes.set(meal.id, { restaurant: value, meal }),
      );
    } else if (isDish(value)) {
      dishes.set(value.meal.id, value);
    } else if (isFoodlist(value) && value.city.id === city.id) {
      const { id, title, official, itemCount } = value;
      lists.set(id, { id, title, official, restaurantCount: itemCount });
    }
  }
  const isListed = (restaurant: CachedRestaurant) =>
    restaurant.status !== 'removed' &&
    getDistance(restaurant, city) <= CITY_RADIUS_METERS;
  return {
    restaurants: [...restaurants.values()].filter(isListed),
    dishes: [...dishes.values()].flatMap(({ restaurant: { id }, meal }) => {
      const restaurant = restaurants.get(id);
      return restaurant && isListed(restaurant) ? [{ restaurant, meal }] : [];
    }),
    lists: [...lists.values()],
  };
}

function getRestaurantText(restaurant: CachedRestaurant): string {
  const { name, otherNames, cuisine, cuisines, diets, address } = restaurant;
  return [
    name,
    otherNames,
    formatCategory(restaurant),
    cuisine,
    cuisines,
    diets,
    address,
  ]
    .flat()
    .join(' ');
}

/** The matches among `cached`: restaurants nearest first, and dishes cheapest first with meals before the rest. */
export function searchCachedResults(
  cached: ReturnType<typeof listCachedResults>,
  query: string,
  position: Coordinates | null,
): GroupedResults {
  const getExclusionOrder = ({ meal }: DishResult) =>
    Number(meal.exclusionReason !== null);
  return {
    restaurants: filterByQuery(
      cached.restaurants,
      query,
      getRestaurantText,
    ).sort((a, b) =>
      position
        ? getDistance(a, position) - getDistance(b, position)
        : nameCollator.compare(a.name, b.name),
    ),
    dishes: filterByQuery(
      cached.dishes,
      query,
      dish => dish.meal.dishName,
    ).sort(
      (a, b) =>
        getExclusionOrder(a) - getExclusionOrder(b) ||
        Number(a.meal.currentPrice) - Number(b.meal.currentPrice),
    ),
    lists: filterByQuery(cached.lists, query, list => list.title),
  };
}
