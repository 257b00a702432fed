import { z } from 'zod';
import type { Viewer } from '../../http/authentication.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { presentMeal } from '../cards/meal-response.js';
import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import { listOwnReportRows, type OwnReportRow } from './queries/read-meals.js';
import type { OwnPriceReport } from './schemas.js';

const cursorSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

function presentRow(row: OwnReportRow, viewer: Viewer): OwnPriceReport {
  return {
    id: row.id,
    price: row.price,
    source: row.source,
    observedAt: row.reportedAt.toISOString(),
    heat: row.heat,
    meal: presentMeal(row, viewer),
    restaurant: presentRestaurantCard(row),
    currency: row.currency,
    currencyDigits: row.currencyDigits,
  };
}

export async function listOwnPriceReports(
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<OwnPriceReport>> {
  const [lastReceiptOrder] = decodeCursor(cursorSchema, cursor) ?? [];
  return createPage(
    await listOwnReportRows(viewer, lastReceiptOrder),
    row => presentRow(row, viewer),
    row => [row.receiptOrder],
  );
}
