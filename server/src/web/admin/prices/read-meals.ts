import { Op, type Includeable, type WhereOptions } from 'sequelize';
import { createNotFoundError } from '../../../http/api-error.js';
import { MealCorrection } from '../../../models/meal-correction.js';
import { Meal } from '../../../models/meal.js';
import { PriceReport } from '../../../models/price-report.js';
import { Restaurant } from '../../../models/restaurant.js';
import { countUpToLimit, findPage } from '../paging.js';

const RESTAURANT = { association: 'restaurant', include: ['city'] };
const LISTED_RESTAURANT = {
  model: Restaurant.scope('active'),
  as: 'restaurant',
  required: true,
};
const LISTED_RESTAURANT_WITH_CITY = { ...LISTED_RESTAURANT, include: ['city'] };

/** The meals of each list in Prices to check. */
const MEAL_GROUPS = {
  held_back: { where: { exclusionReason: 'low_price' }, order: 'ASC' },
  needs_check: {
    where: { label: 'needs_check', isHidden: false },
    order: 'ASC',
  },
  newest: {
    where: { spottedBy: { [Op.ne]: null }, isHidden: false },
    order: 'DESC',
  },
  oldest: { where: { isSideOrDrink: false, isHidden: false }, order: 'ASC' },
} satisfies Record<string, { where: WhereOptions<Meal>; order: string }>;

export type MealGroup = keyof typeof MEAL_GROUPS;

function buildMealInclude(restaurant: Includeable): Includeable {
  return { association: 'meal', required: true, include: [restaurant] };
}

export function getMeal(mealId: string): Promise<Meal> {
  return Meal.findByPk(mealId, {
    include: [RESTAURANT, 'spotter'],
    rejectOnEmpty: createNotFoundError('meal', mealId),
  });
}

export function listMealGroup(group: MealGroup, pageNumber: number) {
  const { where, order } = MEAL_GROUPS[group];
  return findPage(
    Meal,
    {
      where,
      include: [LISTED_RESTAURANT_WITH_CITY, 'spotter'],
      order: [['observedAt', order], 'id'],
    },
    pageNumber,
  );
}

export function listWaitingCorrections(pageNumber: number) {
  return findPage(
    MealCorrection,
    {
      where: { isWaiting: true },
      include: [buildMealInclude(LISTED_RESTAURANT_WITH_CITY), 'user'],
      order: ['receiptOrder'],
    },
    pageNumber,
  );
}

/** How many held-back prices, waiting corrections and lapsed verifications there are, each up to the count limit. */
export async function countPricesToCheck(): Promise<number> {
  const include = { ...LISTED_RESTAURANT, attributes: [] };
  const countMeals = (group: MealGroup) =>
    countUpToLimit(Meal, {
      where: MEAL_GROUPS[group].where,
      include,
      order: ['observedAt'],
    });
  const counts = await Promise.all([
    countMeals('held_back'),
    countMeals('needs_check'),
    countUpToLimit(MealCorrection, {
      where: { isWaiting: true },
      include: {
        association: 'meal',
        attributes: [],
        required: true,
        include: [include],
      },
      order: ['receiptOrder'],
    }),
  ]);
  return counts.reduce((total, count) => total + count);
}

export function listRestaurantMeals(restaurantId: string, pageNumber: number) {
  return findPage(
    Meal,
    {
      where: { restaurantId },
      include: [RESTAURANT, 'spotter'],
      order: ['isHidden', 'isSideOrDrink', 'searchText'],
    },
    pageNumber,
  );
}

export function listMealReports(mealId: string, pageNumber: number) {
  return findPage(
    PriceReport,
    {
      where: { mealId },
      include: 'user',
      order: [
        ['observedAt', 'DESC'],
        ['receiptOrder', 'DESC'],
      ],
    },
    pageNumber,
  );
}

/** The newest page of what users have said about a meal, whether it applies or waits. */
export async function listUserCorrections(mealId: string) {
  const page = await findPage(
    MealCorrection,
    {
      where: { mealId, isByTeam: false },
      include: [buildMealInclude(RESTAURANT), 'user'],
      order: [['receiptOrder', 'DESC']],
    },
    1,
  );
  return page.rows;
}

export function listUserReports(userId: string, pageNumber: number) {
  return findPage(
    PriceReport,
    {
      where: { userId },
      include: buildMealInclude(RESTAURANT),
      order: [['receiptOrder', 'DESC']],
    },
    pageNumber,
  );
}
