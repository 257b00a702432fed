import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import type { PriceReport } from '../../models/price-report.js';
import { presentMeal, type MealRow } from '../cards/meal-response.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import {
  presentRestaurantCard,
  type RestaurantCardRow,
} from '../cards/restaurant-summary.js';
import type { OwnPriceReport } from './schemas.js';

const cursorSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

type Row = Pick<
  PriceReport,
  'id' | 'receiptOrder' | 'price' | 'source' | 'heat'
> &
  MealRow &
  RestaurantCardRow & {
    reportedAt: Date;
    currency: string;
    currencyDigits: number;
  };

function presentRow(row: Row, viewer: Viewer): OwnPriceReport {
  const isSpottedByBlockedUser = viewer.blockedUserIds.some(
    id => id === row.spottedById,
  );
  return {
    id: row.id,
    price: row.price,
    source: row.source,
    observedAt: row.reportedAt.toISOString(),
    heat: row.heat,
    meal: presentMeal(
      isSpottedByBlockedUser ? { ...row, spottedById: null } : row,
    ),
    restaurant: presentRestaurantCard(row, viewer),
    currency: row.currency,
    currencyDigits: row.currencyDigits,
  };
}

export async function listOwnPriceReports(
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<OwnPriceReport>> {
  const [lastReceiptOrder] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectRows<Row>(sql`
    SELECT reports.id, reports.receipt_order AS "receiptOrder", reports.price, reports.source, reports.heat,
      reports.observed_at AS "reportedAt", cities.currency, cities.currency_digits AS "currencyDigits",
      ${MEAL_COLUMNS}, ${buildRestaurantCardColumns(null)}
    FROM price_reports reports
    JOIN meals ON meals.id = reports.meal_id
    JOIN restaurants ON restaurants.id = meals.restaurant_id
    JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id
    JOIN cities ON cities.id = restaurants.city_id
    WHERE reports.user_id = ${viewer.id} ${lastReceiptOrder ? sql`AND reports.receipt_order < ${lastReceiptOrder}` : empty}
    ORDER BY reports.receipt_order DESC LIMIT ${PAGE_SIZE + 1}`);
  return createPage(
    rows,
    row => presentRow(row, viewer),
    row => [row.receiptOrder],
  );
}
