import type { Query, QueryClient } from '@tanstack/react-query';

/** The server data that a mutation changes. */
export type ChangedData =
  | 'follows'
  | 'photos'
  | 'prices'
  | 'recommendations'
  | 'restaurants'
  | 'users'
  | 'votes';

/** The first element of every query key, with the data that its response depends on. */
const QUERY_DEPENDENCIES = {
  nearby: [
    'prices',
    'photos',
    'restaurants',
    'users',
    'votes',
    'recommendations',
  ],
  nearbyFavourites: ['prices', 'photos', 'users', 'votes', 'recommendations'],
  nearbyStatistics: ['prices', 'restaurants', 'users'],
  unverifiedMeals: ['prices', 'photos', 'users'],
  restaurant: ['prices', 'photos', 'users', 'votes', 'recommendations'],
  search: ['prices', 'photos', 'restaurants', 'users'],
  foodlists: ['prices', 'photos', 'restaurants', 'users'],
  priceHistory: ['prices', 'photos', 'users'],
  ownPriceReports: ['prices', 'photos', 'restaurants', 'users'],
  myRecommendations: ['restaurants', 'recommendations', 'photos'],
  nearestRestaurants: ['restaurants', 'photos'],
  // Prices and photos earn Heat and badges.
  me: ['prices', 'photos', 'recommendations', 'follows'],
  profile: ['prices', 'photos', 'recommendations', 'users'],
  userRecommendations: ['recommendations', 'restaurants', 'photos', 'votes'],
  userLists: ['follows', 'users'],
  cities: [],
  city: [],
  cityCategories: [],
  notificationSettings: [],
  phoneCountries: [],
  privateImage: [],
  profilePhoto: [],
  recentItems: [],
  restaurantCheck: [],
  restaurantSearch: [],
  signInOptions: [],
  usernameStatus: [],
} satisfies Record<string, ChangedData[]>;

export type QueryName = keyof typeof QUERY_DEPENDENCIES;

// Makes a query key that is missing from QUERY_DEPENDENCIES a type error.
declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryName, ...unknown[]];
  }
}

export function dependsOn(
  query: Query,
  changes: readonly ChangedData[],
): boolean {
  // A cache restored from another release can hold other names.
  const dependencies: ChangedData[] =
    QUERY_DEPENDENCIES[query.queryKey[0]] ?? [];
  return changes.some(change => dependencies.includes(change));
}

/** Marks the queries that depend on `changes` as stale. Resolves once the mounted ones are refetched. */
export function invalidateDependentQueries(
  queryClient: QueryClient,
  ...changes: ChangedData[]
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => dependsOn(query, changes),
  });
}
