import type { Category } from '../../../src/models/restaurant.js';
import type { PriceHistoryName } from './price-histories.js';

export type DemoMeal = [
  dishName: string,
  price: string,
  history: PriceHistoryName,
];

/** Prices by section and dish name. */
export type DemoMenu = Record<string, Record<string, string>>;

/** Every name, street and price is invented. */
export interface DemoRestaurant {
  name: string;
  category: Category;
  address: string;
  /** From the city's center. */
  offsetMeters: [east: number, north: number];
  recommendationCount?: number;
  hours?: string;
  /** No choice is saved with `meals` or `sidesAndDrinks`: the two lists are what the classifier is expected to decide. */
  meals?: DemoMeal[];
  sidesAndDrinks?: DemoMeal[];
  /** The rest of the menu, as read from the restaurant's website. */
  menu?: DemoMenu;
}

export interface DemoCity {
  /** The GeoNames id. */
  id: string;
  /** Two digits complete a number that is reserved for fiction. Not every country reserves any. */
  phonePrefix?: string;
  /** The amount by which an earlier price in a history was lower. */
  priceStep: number;
  /** The users who live and report prices here. */
  usernames: string[];
  restaurants: DemoRestaurant[];
}
