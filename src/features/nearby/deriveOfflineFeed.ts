import type {
  NearbyFilters,
  NearbyOverview,
  RestaurantSummary,
} from '../../api/nearby';
import type { CachedFeed } from '../../api/nearbyCache';
import { removeRepeats } from './feedRows';
import { isMealMatch } from './filters/filters';
import { MAX_DRIFT_METERS, measureDistance } from './measureDistance';

/** The rows of one cached list, loaded with `params`, that pass `filters`. Opening hours are checked when rows render. */
function filterItems(
  items: RestaurantSummary[],
  { params }: NearbyOverview,
  filters: NearbyFilters,
): RestaurantSummary[] {
  const { category, radiusMeters = Infinity } = filters;
  const needsMeal =
    filters.maxPrice || filters.verifiedOnly || filters.vegetarianOnly;
  return (
    items
      .filter(
        ({ restaurant, meal }) =>
          (meal ? isMealMatch(meal, filters) : !needsMeal) &&
          [undefined, params.category, restaurant.category].includes(
            category,
          ) &&
          measureDistance(params, restaurant) <= radiusMeters,
      )
      // The count was for the other list's filters.
      .map(item => ({ ...item, moreMealCount: 0 }))
  );
}

/**
 * A list for `filters`, which were never requested, from the rows of the `feeds` that were. `feeds` is newest first, and
 * the newest version of a row takes precedence. Undefined if there are no feeds.
 */
export function deriveOfflineFeed(
  feeds: CachedFeed[],
  filters: NearbyFilters,
): CachedFeed | undefined {
  const [newest] = feeds;
  if (!newest) {
    return undefined;
  }
  const { params } = newest.overview;
  const sources = feeds
    .filter(
      feed => measureDistance(feed.overview.params, params) <= MAX_DRIFT_METERS,
    )
    .reverse();
  const mergeItems = (getItems: (feed: CachedFeed) => RestaurantSummary[]) =>
    removeRepeats(
      sources.flatMap(feed =>
        filterItems(getItems(feed), feed.overview, filters),
      ),
    );
  const getRank = ({ restaurant, meal }: RestaurantSummary) =>
    meal && filters.sort !== 'distance'
      ? Number(meal.currentPrice)
      : measureDistance(params, restaurant);

  const items = mergeItems(feed => feed.pages.flatMap(page => page.items)).sort(
    (first, second) => getRank(first) - getRank(second),
  );
  const favourites = mergeItems(feed => feed.overview.favourites.items).sort(
    (first, second) => second.restaurant.netVotes - first.restaurant.netVotes,
  );
  const overview = {
    ...newest.overview,
    favourites: { items: favourites, nextCursor: null },
  };
  return {
    overview,
    pages: [{ overview, items, nextPage: null }],
    updatedAt: Math.min(...sources.map(feed => feed.updatedAt)),
  };
}
