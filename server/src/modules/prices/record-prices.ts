import type { Transaction } from 'sequelize';
import { normalizeSearchText } from '../../domain/search-text.js';
import { Meal } from '../../models/meal.js';
import { PriceReport, type PriceSource } from '../../models/price-report.js';
import type { LockedRestaurant } from '../restaurant-changes/queries.js';
import { NEW_PRICE_HEAT } from './heat.js';
import { listMealReports, matchReport, saveMealState } from './meal-state.js';
import { isSideOrDrinkName } from './side-or-drink.js';

const MAX_REWARDED_NEW_PRICES = 10;

export interface PriceLine {
  dishName: string;
  /** As `parsePrice` returns it. */
  price: string;
  isSideOrDrink?: boolean;
}

export interface PriceOrigin {
  source: PriceSource;
  /** Null for the team, website and owner sources. */
  userId: string | null;
  observedAt: Date;
}

export interface RecordedPrice {
  meal: Meal;
  report: PriceReport;
  /** The author of the latest report that this one formed a pair with. */
  matchedUserId: string | null;
}

async function recordPrice(
  restaurantId: string,
  { dishName, price, isSideOrDrink }: PriceLine,
  origin: PriceOrigin & { isOverHeatLimit: boolean },
  transaction: Transaction,
): Promise<RecordedPrice> {
  const meal =
    (await Meal.findOne({
      where: { restaurantId, searchText: normalizeSearchText(dishName) },
      transaction,
    })) ??
    Meal.build({
      restaurantId,
      dishName,
      isSideOrDrink: isSideOrDrinkName(dishName),
      currentPrice: price,
      label: 'spotted',
      observedAt: origin.observedAt,
    });
  if (isSideOrDrink !== undefined && !meal.isEditedByTeam) {
    meal.isSideOrDrink = isSideOrDrink;
  }
  const earlierReports = meal.isNewRecord
    ? []
    : await listMealReports(meal.id, transaction);
  const matches = await matchReport(
    { ...origin, price },
    earlierReports,
    transaction,
  );
  const report = PriceReport.build({
    ...origin,
    mealId: meal.id,
    price,
    matchedReportIds: matches.map(match => match.id),
  });
  await saveMealState(meal, [...earlierReports, report], transaction);
  return { meal, report, matchedUserId: matches.at(-1)?.userId ?? null };
}

/** The one write path for prices: stores a report per line, and the meals' labels. Call it inside `changeRestaurant`. */
export async function recordPrices(
  restaurant: LockedRestaurant,
  lines: PriceLine[],
  origin: PriceOrigin,
  transaction: Transaction,
): Promise<RecordedPrice[]> {
  const recordedPrices: RecordedPrice[] = [];
  for (const line of lines) {
    const newPriceCount = recordedPrices.filter(
      ({ report }) => report.heat === NEW_PRICE_HEAT,
    ).length;
    const isOverHeatLimit =
      origin.source === 'menu_scan' && newPriceCount >= MAX_REWARDED_NEW_PRICES;
    recordedPrices.push(
      await recordPrice(
        restaurant.id,
        line,
        { ...origin, isOverHeatLimit },
        transaction,
      ),
    );
  }

  return recordedPrices;
}
