import { normalizeSearchText } from '../../domain/search-text.js';
import { createFieldError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { User } from '../../models/user.js';
import { presentMeal, type MealRow } from '../cards/meal-response.js';
import { clampClientTime } from '../client-mutations/client-time.js';
import { runOnce } from '../client-mutations/run-once.js';
import { changeRestaurantAsUser } from '../restaurant-changes/change-restaurants.js';
import { assertInoffensiveText } from '../text/offensive-text.js';
import { presentUserSummary } from '../users/user-summary.js';
import { parsePriceField } from './parse-price.js';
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
  source: 'user' | 'menu_scan';
  lines: PriceLine[];
}

/** A result as `runOnce` stores it. Users appear by id, so a deleted account leaves no username behind. */
interface StoredResult {
  id: string;
  meal: Omit<MealRow, 'spottedByUsername'>;
  heatEarned: number;
  matchedUserId: string | null;
}

function toStoredResult({
  meal,
  report,
  matchedUserId,
}: RecordedPrice): StoredResult {
  const { dishName, currentPrice, label, isSideOrDrink } = meal;
  return {
    id: report.id,
    meal: {
      mealId: meal.id,
      dishName,
      currentPrice,
      label,
      isSideOrDrink,
      spottedById: meal.spottedBy,
      observedAt: meal.observedAt.toISOString(),
    },
    heatEarned: report.heat,
    matchedUserId,
  };
}

async function presentResults(
  results: StoredResult[],
  viewer: Viewer,
): Promise<PriceReportResult[]> {
  const otherUserIds = results
    .flatMap(result => [result.meal.spottedById, result.matchedUserId])
    .filter(
      (id): id is string =>
        id !== null && id !== viewer.id && !viewer.blockedUserIds.includes(id),
    );
  const otherUsers =
    otherUserIds.length > 0
      ? await User.findAll({ where: { id: otherUserIds }, raw: true })
      : [];
  return results.map(({ id, meal, heatEarned, matchedUserId }) => {
    const spottedBy = [viewer, ...otherUsers].find(
      user => user.id === meal.spottedById,
    );
    const matchedUser = otherUsers.find(user => user.id === matchedUserId);
    return {
      id,
      meal: presentMeal({
        ...meal,
        spottedByUsername: spottedBy?.username ?? null,
      }),
      heatEarned,
      matchedUser: matchedUser ? presentUserSummary(matchedUser) : null,
    };
  });
}

/** Stores a user's prices, all or none, once per client id. */
export async function createPriceReports(
  viewer: Viewer,
  submission: Submission,
): Promise<PriceReportResult[]> {
  const { clientId, restaurantId, source } = submission;
  const { items } = await runOnce(
    { userId: viewer.id, operation: `prices:${source}`, clientId },
    transaction =>
      changeRestaurantAsUser(
        restaurantId,
        viewer.id,
        transaction,
        async restaurant => {
          const dishKeys = submission.lines.map(line =>
            normalizeSearchText(line.dishName),
          );
          const lines = submission.lines.map((line, index) => {
            const fieldPrefix = source === 'menu_scan' ? `lines.${index}.` : '';
            assertInoffensiveText(`${fieldPrefix}dishName`, line.dishName);
            if (dishKeys.indexOf(normalizeSearchText(line.dishName)) < index) {
              throw createFieldError(
                'duplicate_dish',
                `${fieldPrefix}dishName`,
                `${JSON.stringify(line.dishName)} repeats an earlier line`,
              );
            }
            return {
              ...line,
              price: parsePriceField(
                `${fieldPrefix}price`,
                line.price,
                restaurant.city,
              ),
            };
          });
          const origin = {
            source,
            userId: viewer.id,
            observedAt: clampClientTime(submission.observedAt, viewer),
          };
          return {
            items: (
              await recordPrices(restaurant, lines, origin, transaction)
            ).map(toStoredResult),
          };
        },
      ),
  );
  return presentResults(items, viewer);
}
