import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { findOutlierBasis } from '../../../domain/compare-prices.js';
import { normalizeDishName } from '../../../domain/dish-name.js';
import { formatPrice } from '../../../domain/format-price.js';
import {
  MAX_PRICE_TEXT_LENGTH,
  MAX_SECTION_LENGTH,
} from '../../../domain/limits.js';
import { createFieldError } from '../../../http/api-error.js';
import { Meal } from '../../../models/meal.js';
import { classifyDishes } from '../../../modules/dish-classifier/index.js';
import { changeMeal } from '../../../modules/prices/change-meal.js';
import { parsePriceField } from '../../../modules/prices/parse-price.js';
import {
  recordPrices,
  type PriceLine,
} from '../../../modules/prices/record-prices.js';
import { dishNameSchema } from '../../../modules/prices/schemas.js';
import { changeRestaurantAsTeam } from '../../../modules/restaurant-changes/change-restaurants.js';
import type { LockedRestaurant } from '../../../modules/restaurant-changes/queries.js';
import { defineOptionalTextSchema } from '../../../modules/text/schemas.js';
import type { ActionEntry } from '../form-guards/define-form.js';

export const priceFormSchema = z.object({
  price: z.string().trim().min(1).max(MAX_PRICE_TEXT_LENGTH),
  section: defineOptionalTextSchema(MAX_SECTION_LENGTH),
  source: z.enum(['team', 'website', 'owner']),
  /** The typed price that was questioned as an outlier and then confirmed. */
  confirmedPrice: z.string().trim().optional(),
});

export const newPriceFormSchema = priceFormSchema.extend({
  dishName: dishNameSchema,
  isVegetarian: z.stringbool().optional(),
});

type NewPriceForm = z.output<typeof newPriceFormSchema>;

/** Rejects an outlier with the question that the form then shows. */
async function assertNotOutlier(
  { id: restaurantId, city }: LockedRestaurant,
  line: PriceLine,
  transaction: Transaction,
): Promise<void> {
  const meal = await Meal.findOne({
    where: {
      restaurantId,
      searchText: normalizeDishName(line.dishName),
      isHidden: false,
    },
    transaction,
  });
  const basis = findOutlierBasis(line.price, {
    currentPrice: meal?.currentPrice,
    referencePrice: city.referencePrice,
    isSideOrDrink: meal?.isSideOrDrink ?? classifyDishes([line], city)[0],
  });
  if (basis) {
    const basisText = formatPrice(basis.price, city);
    const explanation =
      basis.kind === 'currentPrice'
        ? `It is ${basisText} now.`
        : `A cheap meal here costs about ${basisText}.`;
    throw createFieldError(
      'price_outlier',
      'price',
      `Is ${formatPrice(line.price, city)} right? ${explanation}`,
    );
  }
}

async function savePrice(
  restaurant: LockedRestaurant,
  line: PriceLine,
  source: NewPriceForm['source'],
  transaction: Transaction,
): Promise<ActionEntry> {
  const origin = { source, userId: null, observedAt: new Date() };
  await recordPrices(restaurant, [line], origin, transaction);
  return {
    type: source === 'team' ? 'price_verified' : 'price_recorded',
    restaurantId: restaurant.id,
    detail: `${line.dishName}, ${formatPrice(line.price, restaurant.city)}`,
  };
}

export function recordTypedPrice(
  restaurantId: string,
  { source, confirmedPrice, ...form }: NewPriceForm,
  transaction: Transaction,
): Promise<ActionEntry> {
  return changeRestaurantAsTeam(restaurantId, transaction, async restaurant => {
    const price = parsePriceField('price', form.price, restaurant.city);
    const line = { ...form, price };
    if (confirmedPrice !== form.price) {
      await assertNotOutlier(restaurant, line, transaction);
    }
    return savePrice(restaurant, line, source, transaction);
  });
}

/** Records the meal's current price as checked by the team. */
export function verifyPrice(
  mealId: string,
  transaction: Transaction,
): Promise<ActionEntry> {
  return changeMeal(mealId, transaction, meal => {
    return changeRestaurantAsTeam(meal.restaurantId, transaction, restaurant =>
      savePrice(
        restaurant,
        { dishName: meal.dishName, price: meal.currentPrice },
        'team',
        transaction,
      ),
    );
  });
}
