import { Op, type Transaction } from 'sequelize';
import { isPriceOutlier, isSamePrice } from '../../domain/compare-prices.js';
import {
  createDishMatcher,
  normalizeDishName,
} from '../../domain/dish-name.js';
import { Meal } from '../../models/meal.js';
import { MenuDraft, type DraftLine } from '../../models/menu-draft.js';
import { PriceReport } from '../../models/price-report.js';
import { getDateDaysAgo } from '../../time.js';
import type { CityResponse } from '../cities/city-response.js';

/** A line of a draft beside what is already known of its dish. */
export interface ComparedLine extends DraftLine {
  index: number;
  /** The restaurant's dish of this name. */
  meal?: Meal;
  /** A recent report by a user or the team with another price. */
  conflict?: PriceReport;
  /** The name of a dish of the restaurant that this one nearly matches. */
  similarName?: string;
  /** Whether the line is selected by default. */
  isSelected: boolean;
}

/** A published dish that the website no longer lists. */
export interface GoneDish {
  meal: Meal;
  /** A recent report by a user or the team, which suggests that it is still served. */
  conflict?: PriceReport;
  isSelected: boolean;
}

export interface DraftComparison {
  /** The lines to review: all, or those that differ from the previous reading. */
  lines: ComparedLine[];
  goneDishes: GoneDish[];
  /** By line index, the previous reading's report (or null) for each line that has not changed. */
  unchangedReportIds: Map<number, string | null>;
  meals: Meal[];
}

const CONFLICT_DAYS = 180;

/** Returns the newest report by a user or the team in the last 180 days, by meal id. */
async function listRecentReports(meals: Meal[], transaction?: Transaction) {
  const reports = await PriceReport.findAll({
    where: {
      mealId: meals.map(meal => meal.id),
      source: ['user', 'menu_scan', 'team'],
      observedAt: { [Op.gte]: getDateDaysAgo(CONFLICT_DAYS) },
    },
    include: 'user',
    order: ['observedAt', 'receiptOrder'],
    transaction,
  });
  return new Map(
    reports
      .filter(report => !report.user?.bannedAt)
      .map(report => [report.mealId, report]),
  );
}

/** Returns the lines of the previous reading by normalised name, each with the report and meal that it became. */
async function listPreviousLines(
  { previousDraftId }: MenuDraft,
  meals: Meal[],
  transaction?: Transaction,
) {
  const previous =
    previousDraftId === null
      ? null
      : await MenuDraft.findOne({
          where: { id: previousDraftId, status: 'published' },
          transaction,
        });
  const reportIds = previous?.publication?.lineReportIds ?? [];
  const reports = await PriceReport.findAll({
    attributes: ['id', 'mealId'],
    where: { id: reportIds.filter(id => id !== null) },
    transaction,
  });
  const mealsByReportId = new Map(
    reports.map(({ id, mealId }) => [
      id,
      meals.find(meal => meal.id === mealId),
    ]),
  );
  return new Map(
    previous?.lines.map(({ dish, price }, index) => {
      const reportId = reportIds[index] ?? null;
      return [
        normalizeDishName(dish),
        { price, reportId, meal: mealsByReportId.get(reportId ?? '') },
      ];
    }),
  );
}

/** Compares a draft with its restaurant's prices and with the previous reading of its website. */
export async function compareDraft(
  draft: MenuDraft,
  { referencePrice }: CityResponse,
  transaction?: Transaction,
): Promise<DraftComparison> {
  const meals = await Meal.findAll({
    where: { restaurantId: draft.restaurantId },
    transaction,
  });
  const recentReports = await listRecentReports(meals, transaction);
  const previousLines = await listPreviousLines(draft, meals, transaction);
  const keys = draft.lines.map(line => normalizeDishName(line.dish));
  const mealsByKey = new Map(meals.map(meal => [meal.searchText, meal]));
  // A line continues the dish that it was published as, which the reviewer may have renamed.
  const lineMeals = keys.map(
    key => previousLines.get(key)?.meal ?? mealsByKey.get(key),
  );
  const findSimilarDish = createDishMatcher(
    meals.filter(meal => !meal.isHidden && !lineMeals.includes(meal)),
  );

  function compareLine(line: DraftLine, index: number): ComparedLine {
    const meal = lineMeals[index];
    const report = meal && recentReports.get(meal.id);
    const conflict =
      report && !isSamePrice(report.price, line.price) ? report : undefined;
    const isSideOrDrink = meal?.isSideOrDrink ?? line.isSideOrDrink;
    const isOutlier =
      (line.isOutlier && !isSideOrDrink) ||
      isPriceOutlier(line.price, {
        currentPrice: meal?.currentPrice,
        referencePrice,
        isSideOrDrink,
      });
    return {
      ...line,
      index,
      dish: meal?.dishName ?? line.dish,
      isSideOrDrink,
      isOutlier,
      meal,
      conflict,
      similarName: meal ? undefined : findSimilarDish(line.dish)?.dish.dishName,
      isSelected: !conflict && !isOutlier && !line.isLowConfidence,
    };
  }

  const lines: ComparedLine[] = [];
  const unchangedReportIds = new Map<number, string | null>();
  draft.lines.forEach((line, index) => {
    const previous = previousLines.get(keys[index] ?? '');
    if (previous?.price === line.price)
      unchangedReportIds.set(index, previous.reportId);
    else lines.push(compareLine(line, index));
  });
  const publishedMeals = new Set(
    [...previousLines.values()].flatMap(line => line.meal ?? []),
  );
  const goneDishes = [...publishedMeals]
    .filter(meal => !meal.isHidden && !lineMeals.includes(meal))
    .map(meal => {
      const conflict = recentReports.get(meal.id);
      // With a warning, the dish may be on a page that could not be read.
      return {
        meal,
        conflict,
        isSelected: !conflict && draft.warnings.length === 0,
      };
    });
  return { lines, goneDishes, unchangedReportIds, meals };
}
