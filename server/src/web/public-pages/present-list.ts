import { getDirectionsUrl } from '../../domain/restaurant-links.js';
import { SHARE_PATH_SEGMENTS } from '../../domain/share-paths.js';
import type { CityResponse } from '../../modules/cities/city-response.js';
import type {
  FoodlistItem,
  FoodlistResponse,
} from '../../modules/foodlists/schemas.js';
import { formatDay, presentLegend, presentPrice } from './present-prices.js';

const PREVIEW_NAME_COUNT = 3;

function presentItem(
  { restaurant, meal, thread }: FoodlistItem,
  city: CityResponse,
) {
  const price = thread
    ? { currentPrice: thread.price, label: 'said_in_thread' as const }
    : meal;
  return {
    name: restaurant.name,
    address: restaurant.address,
    path: `/${SHARE_PATH_SEGMENTS.restaurant}/${restaurant.id}`,
    dishName: (thread ?? meal)?.dishName,
    price: price && presentPrice(price, city),
    appleMapsUrl: getDirectionsUrl({ ...restaurant, city }, 'apple'),
    googleMapsUrl: getDirectionsUrl({ ...restaurant, city }, 'google'),
  };
}

/** It claims that locals love the places only if each has more up-votes than down-votes. */
function formatSummary({ items, city }: FoodlistResponse): string {
  const count = `${items.length} ${items.length === 1 ? 'place' : 'places'}`;
  return items.length > 0 && items.every(item => item.netVotes > 0)
    ? `${count} that locals love in ${city.name}`
    : `${count} in ${city.name}`;
}

/** The data of `views/public-pages/list.eta`. */
export function presentListPage(list: FoodlistResponse) {
  const items = list.items.map(item => presentItem(item, list.city));
  const summary = formatSummary(list);
  const previewNames = items
    .slice(0, PREVIEW_NAME_COUNT)
    .map(item => item.name);
  return {
    title: list.title,
    description: [summary, ...previewNames].join(' · '),
    official: list.official,
    summary,
    threadUrl: list.threadPost?.url,
    threadDay: list.threadPost?.postedOn && formatDay(list.threadPost.postedOn),
    items,
    legend: presentLegend(items.flatMap(item => item.price?.label ?? [])),
  };
}
