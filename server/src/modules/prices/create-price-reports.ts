import type { Viewer } from '../../http/authentication.js';
import type { CityResponse } from '../cities/city-response.js';
import { convertClientTime } from '../client-mutations/client-time.js';
import { runOnce } from '../client-mutations/run-once.js';
import { changeRestaurantAsUser } from '../restaurant-changes/change-restaurants.js';
import { assertAllowedDishName } from './dish-name-rules.js';
import { parsePriceField } from './parse-price.js';
import {
  findNamedUsers,
  presentStoredMeal,
  toStoredMeal,
  type StoredMeal,
} from './present-stored-meals.js';
import {
  recordPrices,
  type PriceLine,
  type RecordedPrice,
} from './record-prices.js';
import type { PriceReportResult } from './schemas.js';

interface Submission {
  clientId: string;
  restaurantId: string;
  observedAt?: string;
  sentAt?: string;
  source: 'user' | 'menu_scan';
  /** With prices as they were typed. */
  lines: PriceLine[];
}

/** A result as `runOnce` stores it. Deleting the report leaves only the id. */
type StoredResult = FullResult | { id: string };

interface FullResult extends Pick<
  PriceReportResult,
  'id' | 'outcome' | 'heatEarned'
> {
  meal: StoredMeal;
  matchedUserId: string | null;
}

function toStoredResult(price: RecordedPrice): StoredResult {
  const { meal, report, outcome, matchedUserId } = price;
  return {
    id: report.id,
    outcome,
    meal: toStoredMeal(meal),
    heatEarned: outcome === 'repeat' ? 0 : report.heat,
    matchedUserId,
  };
}

/** A retry after Undo still needs a result. Nothing of the report is stored any more, so this echoes the retried line. */
function buildDeletedResult(id: string, line?: PriceLine): FullResult {
  return {
    id,
    outcome: 'deleted',
    meal: {
      mealId: id,
      dishName: line?.dishName ?? '',
      section: null,
      currentPrice: line?.price ?? '',
      label: 'spotted',
      spottedById: null,
      isSideOrDrink: false,
      isVegetarian: false,
      exclusionReason: null,
      observedOn: new Date().toISOString().slice(0, 10),
    },
    heatEarned: 0,
    matchedUserId: null,
  };
}

async function presentResults(
  storedResults: StoredResult[],
  lines: PriceLine[],
  viewer: Viewer,
): Promise<PriceReportResult[]> {
  const results = storedResults.map((result, index) =>
    'meal' in result ? result : buildDeletedResult(result.id, lines[index]),
  );
  const namedUsers = await findNamedUsers(
    results.flatMap(result => [result.meal.spottedById, result.matchedUserId]),
    viewer,
  );
  return results.map(({ meal, matchedUserId, ...result }) => ({
    ...result,
    meal: presentStoredMeal(meal, namedUsers, viewer),
    matchedUser: namedUsers.get(matchedUserId) ?? null,
  }));
}

function parseLines(
  { source, lines }: Submission,
  city: CityResponse,
): PriceLine[] {
  return lines.map((line, index) => {
    const fieldPrefix = source === 'menu_scan' ? `lines.${index}.` : '';
    assertAllowedDishName(`${fieldPrefix}dishName`, line.dishName);
    // A menu repeats one heading for many lines.
    if (line.section && line.section !== lines[index - 1]?.section) {
      assertAllowedDishName(`${fieldPrefix}section`, line.section);
    }
    const price = parsePriceField(`${fieldPrefix}price`, line.price, city);
    return { ...line, price };
  });
}

/** Stores a user's prices, all or none, once per client id. */
export async function createPriceReports(
  viewer: Viewer,
  submission: Submission,
): Promise<PriceReportResult[]> {
  const { clientId, restaurantId, source, observedAt, sentAt } = submission;
  const { items } = await runOnce(
    { userId: viewer.id, operation: `prices:${source}`, clientId },
    transaction =>
      changeRestaurantAsUser(
        restaurantId,
        viewer.id,
        transaction,
        async restaurant => {
          const prices = await recordPrices(
            restaurant,
            parseLines(submission, restaurant.city),
            {
              source,
              userId: viewer.id,
              observedAt: convertClientTime(observedAt, sentAt, viewer),
            },
            transaction,
          );
          return { items: prices.map(toStoredResult) };
        },
      ),
  );
  return presentResults(items, submission.lines, viewer);
}
