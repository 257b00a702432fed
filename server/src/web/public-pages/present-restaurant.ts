import { Info } from 'luxon';
import { formatCuisine } from '../../domain/format-cuisine.js';
import { formatShortPrice } from '../../domain/format-price.js';
import type { IllustrationKind } from '../../domain/illustration-kinds.js';
import {
  groupMenuSections,
  MIN_MEAL_COUNT_FOR_FIGURES,
  removeSectionQualifier,
  summarizeMenu,
  type MenuSection,
} from '../../domain/menu.js';
import type { DailyHours } from '../../domain/opening-status.js';
import {
  getDirectionsUrl,
  listContactLinks,
} from '../../domain/restaurant-links.js';
import type { ExclusionReason } from '../../models/meal.js';
import type { Category } from '../../models/restaurant.js';
import type { MealResponse } from '../../modules/cards/meal-response.js';
import type { CityResponse } from '../../modules/cities/city-response.js';
import type { RestaurantDetail } from '../../modules/restaurants/schemas.js';
import { formatDay, presentLegend, presentPrice } from './present-prices.js';

const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en-GB' });

const EXCLUSION_NOTES: Partial<Record<ExclusionReason, string>> = {
  low_price: 'Unusually cheap, and not verified yet',
  stale: 'Over a year old',
};

const CATEGORY_ILLUSTRATIONS: Record<Category, IllustrationKind | null> = {
  mexican: 'taco',
  indian: 'curry',
  noodles: 'noodles',
  pizza: 'pizza',
  burgers: 'burger',
  chinese: 'dumpling',
  japanese: 'sushi',
  italian: 'pasta',
  middle_eastern: 'falafel',
  barbecue: 'meat',
  chicken: 'chicken',
  seafood: 'seafood',
  sandwiches: 'sandwich',
  breakfast: 'egg',
  cafe: 'coffee',
  bakery: 'cake',
  vegetarian: 'salad',
  home_cooking: 'soup',
  other: null,
};

function presentDish(meal: MealResponse, city: CityResponse) {
  return {
    name: removeSectionQualifier(meal),
    isVegetarian: meal.isVegetarian,
    price: presentPrice(meal, city),
    day: formatDay(meal.observedOn),
    note: meal.exclusionReason && EXCLUSION_NOTES[meal.exclusionReason],
  };
}

function getDefaultTitle(mealCount: number, sectionIndex: number): string {
  if (mealCount === 0) {
    return 'Drinks, sides and desserts';
  }
  return sectionIndex === 0 ? 'Meals' : 'More meals';
}

function presentSections(
  sections: MenuSection<MealResponse>[],
  city: CityResponse,
) {
  return sections.map(({ heading, mealCount, dishes }, index) => ({
    title: heading ?? getDefaultTitle(mealCount, index),
    dishes: dishes.map(dish => presentDish(dish, city)),
  }));
}

function presentDay({ weekday, periods, isUnknown }: DailyHours) {
  const times = periods.map(({ opens, closes, isOpenEnded }) =>
    isOpenEnded ? `From ${opens}` : `${opens}–${closes}`,
  );
  return {
    name: WEEKDAY_NAMES[weekday - 1],
    times: times.join(', ') || (isUnknown ? 'Not known' : 'Closed'),
  };
}

/** "Korean · 14 Pecan Row · Austin", with the parts that are known. */
function formatDetails({ cuisine, category, address, city }: RestaurantDetail) {
  const kind = cuisine ?? (category === 'other' ? null : category);
  return [kind && formatCuisine(kind), address, city.name]
    .filter(Boolean)
    .join(' · ');
}

function formatCheapestMeal(meal: MealResponse, city: CityResponse): string {
  const { amount, labelText } = presentPrice(meal, city);
  return `Cheapest meal: ${meal.dishName}, ${amount} (${labelText})`;
}

/** The data of `views/public-pages/restaurant.eta`. It has no Open or Closed, which a page cannot keep true. */
export function presentRestaurantPage(restaurant: RestaurantDetail) {
  const { city, meals, hours } = restaurant;
  const summary = summarizeMenu(meals);
  const details = formatDetails(restaurant);
  const [photo] = restaurant.photos;
  return {
    title: restaurant.name,
    description: summary
      ? `${formatCheapestMeal(summary.cheapestMeal, city)} · ${details}`
      : details,
    imagePath: photo?.url,
    photoAuthor: photo?.author.username,
    illustration:
      CATEGORY_ILLUSTRATIONS[restaurant.category] ??
      summary?.typicalMeal.illustration ??
      'plate',
    details,
    appleMapsUrl: getDirectionsUrl(restaurant, 'apple'),
    googleMapsUrl: getDirectionsUrl(restaurant, 'google'),
    contactLinks: listContactLinks(restaurant),
    days: hours?.days.map(presentDay),
    areHoursDateDependent: hours?.isDateDependent,
    figures: summary &&
      summary.rankingMealCount >= MIN_MEAL_COUNT_FOR_FIGURES && {
        'Cheapest meal': formatShortPrice(
          summary.cheapestMeal.currentPrice,
          city,
        ),
        'Typical meal': formatShortPrice(
          summary.typicalMeal.currentPrice,
          city,
        ),
        Verified: `${summary.verifiedCount} of ${summary.dishCount}`,
      },
    sections: presentSections(groupMenuSections(meals), city),
    legend: presentLegend(meals.map(meal => meal.label)),
  };
}
