import assert from 'node:assert';
import type { Transaction } from 'sequelize';
import { normalizeDishName } from '../../domain/dish-name.js';
import { groupBy } from '../../group-by.js';
import { createFieldError } from '../../http/api-error.js';
import type { LockedRestaurant } from '../restaurant-changes/queries.js';
import {
  buildChoices,
  buildMeal,
  buildReport,
  type PriceLine,
  type PriceOrigin,
} from './build-records.js';
import { assertWithinDishLimit } from './dish-limit.js';
import {
  getMenu,
  listAllReports,
  listAuthors,
  listReportsToResume,
  type Author,
} from './queries/records.js';
import { requestReferencePrices } from './reference-prices.js';
import {
  addReport,
  canResume,
  type ReportOutcome,
} from './rules/add-report.js';
import { MAX_REWARDED_NEW_PRICES_PER_MENU } from './rules/heat.js';
import { assignMenuPositions } from './rules/menu-positions.js';
import type { MealRecord, ReportRecord } from './rules/records.js';
import { applyPriceState, saveMenus } from './save-menus.js';

export type { PriceLine, PriceOrigin };

export interface RecordedPrice {
  meal: MealRecord;
  report: ReportRecord;
  outcome: ReportOutcome;
  /** The author of the newest report that this one pairs with. */
  matchedUserId: string | null;
}

interface MatchedLine {
  line: PriceLine;
  /** Undefined if the restaurant has no dish of that name. */
  meal: MealRecord | undefined;
}

const NO_AUTHOR: Author = {
  userId: null,
  authorCreatedAt: null,
  isWithdrawn: false,
  blockedUserIds: [],
};

async function getAuthor(userId: string | null, transaction: Transaction) {
  const [author] = userId ? await listAuthors([userId], transaction) : [];
  return author ?? NO_AUTHOR;
}

function hasRankingMeal(meals: MealRecord[]): boolean {
  return meals.some(meal => meal.exclusionReason === null);
}

function matchLines(lines: PriceLine[], meals: MealRecord[]): MatchedLine[] {
  const mealsByKey = new Map(meals.map(meal => [meal.searchText, meal]));
  const seenKeys = new Set<string>();
  return lines.map((line, index) => {
    const key = normalizeDishName(line.dishName);
    if (seenKeys.has(key)) {
      throw createFieldError(
        'duplicate_dish',
        `lines.${index}.dishName`,
        `${JSON.stringify(line.dishName)} repeats an earlier line`,
      );
    }
    seenKeys.add(key);
    return { line, meal: mealsByKey.get(key) };
  });
}

/** The reports that `addReport` needs for each line. */
async function listStoredReports(
  matchedLines: MatchedLine[],
  author: Author,
  observedAt: Date,
  transaction: Transaction,
): Promise<ReportRecord[]> {
  const resumedLines = [];
  const replayedMealIds = [];
  for (const { line, meal } of matchedLines) {
    if (meal && canResume(meal, { ...author, observedAt })) {
      resumedLines.push({ mealId: meal.id, price: line.price });
    } else if (meal) {
      replayedMealIds.push(meal.id);
    }
  }
  return [
    ...(await listReportsToResume(resumedLines, author, transaction)),
    ...(await listAllReports(replayedMealIds, transaction)),
  ];
}

/**
 * The one write path for prices: stores a report per line, and everything derived from it. The number of statements does
 * not depend on the number of lines. Call it inside `changeRestaurant`.
 */
export async function recordPrices(
  restaurant: LockedRestaurant,
  lines: PriceLine[],
  origin: PriceOrigin,
  transaction: Transaction,
): Promise<RecordedPrice[]> {
  const { observedAt } = origin;
  const { timeZone } = restaurant.city;
  const author = await getAuthor(origin.userId, transaction);
  const menu = await getMenu([restaurant.id], transaction);
  const matchedLines = matchLines(lines, menu.meals);
  const reports = await listStoredReports(
    matchedLines,
    author,
    observedAt,
    transaction,
  );
  const reportsByMealId = groupBy(reports, report => report.mealId);
  const menuPositions = assignMenuPositions(
    matchedLines.map(({ meal }) => meal),
    menu.meals,
  );

  let rewardedLineCount = 0;
  const additions = matchedLines.map(({ line, meal: storedMeal }, index) => {
    const meal = {
      ...(storedMeal ?? buildMeal(restaurant.id, line, observedAt)),
      menuPosition: menuPositions[index] ?? null,
    };
    const mealReports = reportsByMealId.get(meal.id) ?? [];
    const newReport = {
      ...buildReport(meal.id, line, origin, author, mealReports),
      isOverHeatLimit: rewardedLineCount >= MAX_REWARDED_NEW_PRICES_PER_MENU,
    };
    const { timeline, report, outcome } = addReport(
      meal,
      mealReports,
      newReport,
      timeZone,
    );
    if (outcome !== 'repeat' && report.rewards.includes('new_price')) {
      rewardedLineCount++;
    }
    return {
      meal: applyPriceState(meal, timeline.state, timeZone),
      reports: timeline.reports,
      choices: buildChoices(line, report, observedAt),
      result: {
        report,
        outcome,
        matchedUserId: timeline.listPartners(report).at(-1)?.userId ?? null,
      },
    };
  });

  const mealsById = await saveMenus(
    [restaurant],
    { ...menu, reports },
    {
      meals: additions.map(addition => addition.meal),
      reports: additions.flatMap(addition => addition.reports),
      corrections: additions.flatMap(addition => addition.choices),
    },
    transaction,
  );
  assertWithinDishLimit(restaurant.id, menu.meals, [...mealsById.values()]);
  // With no reference price nothing is held back, and this restaurant may be the one that was missing for it.
  if (
    restaurant.city.referencePrice === null &&
    !hasRankingMeal(menu.meals) &&
    hasRankingMeal([...mealsById.values()])
  ) {
    await requestReferencePrices(transaction);
  }
  return additions.map(({ result }) => {
    const meal = mealsById.get(result.report.mealId);
    assert(meal);
    return { ...result, meal };
  });
}
