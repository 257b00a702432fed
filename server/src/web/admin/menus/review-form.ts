import { z } from 'zod';
import { isPriceOutlier } from '../../../domain/compare-prices.js';
import {
  hasContactDetails,
  normalizeDishName,
} from '../../../domain/dish-name.js';
import { formatPrice } from '../../../domain/format-price.js';
import { MAX_DISH_NAME_LENGTH } from '../../../domain/limits.js';
import { parsePrice } from '../../../domain/parse-price.js';
import type { CityResponse } from '../../../modules/cities/city-response.js';
import type {
  ComparedLine,
  DraftComparison,
} from '../../../modules/menu-drafts/compare-draft.js';
import type { DraftDecision } from '../../../modules/menu-drafts/review-draft.js';
import { describePriceError } from '../../../modules/menu-reading/price-messages.js';
import { cleanText } from '../../../modules/text/schemas.js';

/** The state of one line's controls. */
export interface RowValues {
  isSelected: boolean;
  dish: string;
  price: string;
  isMeal: boolean;
  /** An unusual price that the reviewer has been asked about. */
  confirmedPrice?: string;
}

export interface FormRow extends RowValues {
  line: ComparedLine;
  error?: { field: 'dish' | 'price'; text: string };
}

const fieldsSchema = z.record(z.string(), z.string()).catch({});

function findNameError(
  dish: string,
  usedKeys: Set<string>,
): string | undefined {
  const key = normalizeDishName(dish);
  if (key === '') return 'Type the dish’s name.';
  if (dish.length > MAX_DISH_NAME_LENGTH)
    return `Use at most ${MAX_DISH_NAME_LENGTH} characters.`;
  if (hasContactDetails(dish)) return 'Leave out links and phone numbers.';
  return usedKeys.has(key) ? 'Another ticked line has this name.' : undefined;
}

function checkPrice(row: FormRow, city: CityResponse): FormRow {
  const { price, error } = parsePrice(row.price, city);
  if (error) {
    return {
      ...row,
      error: {
        field: 'price',
        text: `This price ${describePriceError(error, city)}.`,
      },
    };
  }
  // A price as it was read has shown its question from the start.
  const needsConfirmation =
    price !== row.line.price &&
    price !== row.confirmedPrice &&
    isPriceOutlier(price, {
      currentPrice: row.line.meal?.currentPrice,
      referencePrice: city.referencePrice,
      isSideOrDrink: !row.isMeal,
    });
  if (!needsConfirmation) return { ...row, price };
  const text = `Is ${formatPrice(price, city)} right? Publish again to confirm it.`;
  return {
    ...row,
    price,
    confirmedPrice: price,
    error: { field: 'price', text },
  };
}

function readRowValues(
  line: ComparedLine,
  fields: Record<string, string> | undefined,
): RowValues {
  const dish = fields?.[`dish-${line.index}`];
  if (!fields || dish === undefined) {
    const { isSelected, price, isSideOrDrink } = line;
    return {
      isSelected: isSelected && !fields,
      dish: line.dish,
      price,
      isMeal: !isSideOrDrink,
    };
  }
  return {
    isSelected: `selected-${line.index}` in fields,
    dish: cleanText(dish),
    price: fields[`price-${line.index}`] ?? '',
    isMeal: `meal-${line.index}` in fields,
    confirmedPrice: fields[`confirmed-${line.index}`],
  };
}

/** Returns the review form as it was posted, or with no `body` as it is first shown. `decision` leaves out the rows with errors. */
export function readReviewForm(
  comparison: DraftComparison,
  city: CityResponse,
  body?: unknown,
) {
  const fields = body === undefined ? undefined : fieldsSchema.parse(body);
  const usedKeys = new Set<string>();
  const rows = comparison.lines.map((line): FormRow => {
    const row = { ...readRowValues(line, fields), line };
    if (!row.isSelected) return row;
    const nameError = findNameError(row.dish, usedKeys);
    usedKeys.add(normalizeDishName(row.dish));
    return nameError
      ? { ...row, error: { field: 'dish', text: nameError } }
      : checkPrice(row, city);
  });
  const goneRows = comparison.goneDishes.map(gone => ({
    ...gone,
    isSelected: fields ? `gone-${gone.meal.id}` in fields : gone.isSelected,
  }));
  const decision: DraftDecision = {
    lines: rows
      .filter(row => row.isSelected && !row.error)
      .map(({ line, dish, price, isMeal }) => ({
        index: line.index,
        dish,
        price,
        isSideOrDrink: !isMeal,
      })),
    goneMealIds: goneRows.filter(row => row.isSelected).map(row => row.meal.id),
  };
  return { rows, goneRows, decision };
}
