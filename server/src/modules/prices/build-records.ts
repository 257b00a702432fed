import { randomUUID } from 'node:crypto';
import { normalizeDishName } from '../../domain/dish-name.js';
import type { PriceSource } from '../../models/price-report.js';
import type { Author } from './queries/records.js';
import {
  CHOICE_TYPES,
  type ChoiceName,
  type Choices,
} from './rules/corrections.js';
import { WITHDRAWN_STATE } from './rules/label.js';
import {
  isUserReport,
  UNSAVED_RECEIPT_ORDER,
  type CorrectionRecord,
  type MealRecord,
  type ReportRecord,
} from './rules/records.js';
import { matchReport } from './rules/report-pairs.js';

/** `isSideOrDrink` and `isVegetarian` are choices: leave them out unless a person chose or the menu marks the dish. */
export interface PriceLine extends Partial<Choices> {
  dishName: string;
  /** As `parsePrice` returns it. */
  price: string;
  section?: string | null;
  /** The page that the price was read from. */
  sourceUrl?: string | null;
}

export interface PriceOrigin {
  source: PriceSource;
  /** Null for the team, website and owner sources. */
  userId: string | null;
  observedAt: Date;
}

/** A meal with no report yet. Its first report and `deriveMenu` replace every field but the first five. */
export function buildMeal(
  restaurantId: string,
  { dishName, price }: PriceLine,
  observedAt: Date,
): MealRecord {
  return {
    id: randomUUID(),
    restaurantId,
    dishName,
    searchText: normalizeDishName(dishName),
    menuPosition: null,
    ...WITHDRAWN_STATE,
    currentPrice: price,
    observedAt,
    observedOn: observedAt.toISOString().slice(0, 10),
    label: 'spotted',
    isSideOrDrink: false,
    isVegetarian: false,
    illustration: null,
    exclusionReason: null,
    isHidden: false,
  };
}

/** The report of `line`, paired with `storedReports`. A `PriceTimeline` sets its rewards. */
export function buildReport(
  mealId: string,
  line: PriceLine,
  origin: PriceOrigin,
  author: Author,
  storedReports: ReportRecord[],
): ReportRecord {
  const { price, section = null, sourceUrl = null } = line;
  return {
    id: randomUUID(),
    receiptOrder: UNSAVED_RECEIPT_ORDER,
    mealId,
    ...origin,
    price,
    section,
    sourceUrl,
    ...matchReport({ ...origin, price }, storedReports, author.blockedUserIds),
    isOverHeatLimit: false,
    isConfirmation: false,
    rewards: [],
    heat: 0,
    createdAt: new Date(),
    authorCreatedAt: author.authorCreatedAt,
    isWithdrawn: author.isWithdrawn,
  };
}

/** The corrections that hold `line`'s choices. They belong to `report`. */
export function buildChoices(
  line: PriceLine,
  report: ReportRecord,
  observedAt: Date,
): CorrectionRecord[] {
  const choiceNames = Object.keys(CHOICE_TYPES) as ChoiceName[];
  return choiceNames.flatMap(name => {
    const value = line[name];
    return value === undefined
      ? []
      : {
          id: randomUUID(),
          receiptOrder: UNSAVED_RECEIPT_ORDER,
          mealId: report.mealId,
          priceReportId: report.id,
          userId: report.userId,
          isByTeam: !isUserReport(report),
          type: CHOICE_TYPES[name][`${value}`],
          suggestedName: null,
          note: null,
          dishName: line.dishName,
          price: line.price,
          isWaiting: false,
          observedAt,
          authorCreatedAt: report.authorCreatedAt,
          isWithdrawn: report.isWithdrawn,
        };
  });
}
