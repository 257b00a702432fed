import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type {
  NearbyFilters,
  NearbyPage,
  RestaurantSummary,
} from '../../api/nearby';
import type { RestaurantDetail } from '../../api/restaurants';
import { isMealMatch } from './filters/filters';

function isCardOutdated(
  { meal }: RestaurantSummary,
  restaurant: RestaurantDetail,
  filters: NearbyFilters,
): boolean {
  const matches = restaurant.meals.filter(item => isMealMatch(item, filters));
  if (!meal) {
    return matches.length > 0;
  }
  const freshMeal = matches.find(item => item.id === meal.id);
  return (
    freshMeal?.currentPrice !== meal.currentPrice ||
    freshMeal.label !== meal.label ||
    matches.some(item => Number(item.currentPrice) < Number(meal.currentPrice))
  );
}

/** Refetches Near me when a restaurant's page arrives with prices that contradict its card. */
export function useRefetchOnPriceChange(
  pages: NearbyPage[] | undefined,
  filters: NearbyFilters,
): void {
  const queryClient = useQueryClient();
  const onRestaurantFetched = useEffectEvent((restaurant: RestaurantDetail) => {
    const isOutdated = pages
      ?.flatMap(page => [
        ...page.items,
        ...(page.overview?.favourites.items ?? []),
      ])
      .some(
        card =>
          card.restaurant.id === restaurant.id &&
          isCardOutdated(card, restaurant, filters),
      );
    if (isOutdated) {
      void queryClient.invalidateQueries(
        { queryKey: ['nearby'] },
        { cancelRefetch: false },
      );
    }
  });

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          matchQuery({ queryKey: ['restaurant'] }, event.query)
        ) {
          onRestaurantFetched(event.action.data as RestaurantDetail);
        }
      }),
    [queryClient],
  );
}
