import {
  createPriceReport,
  createPriceReportBatch,
  type CreatedPriceReport,
} from '../../api/prices';
import type {
  MenuLinesPayload,
  PriceReportPayload,
  PricesPayload,
  QueuedPayload,
} from '../queueTypes';
import { createRestaurantChoice } from '../restaurantChoice';
import { getClientTimes } from './clientTimes';
import { isRestaurantSaved, sendWithRestaurantId } from './newRestaurant';
import type { MutationHandler } from './types';

/** A repeat has the id of an earlier entry's report, which this entry's Undo must not delete. */
function getUndoPayload(
  payload: PricesPayload,
  reports: CreatedPriceReport[],
): QueuedPayload | undefined {
  const reportIds = reports
    .filter(({ outcome }) => outcome !== 'repeat')
    .map(({ id }) => id);
  if (reportIds.length === 0) {
    return undefined;
  }
  return {
    kind: 'removal',
    reportIds,
    photoId: null,
    restaurantName: payload.restaurant.name,
    dishName: payload.kind === 'priceReport' ? payload.dishName : undefined,
  };
}

export const priceReportHandler: MutationHandler<PriceReportPayload> = {
  changes: ['prices'],
  isUndoable: isRestaurantSaved,
  send: (payload, context) =>
    sendWithRestaurantId(payload, async restaurantId => {
      const { kind, restaurant, photo, ...line } = payload;
      const priceReport = await createPriceReport({
        ...getClientTimes(context),
        clientId: context.clientId,
        ...line,
        restaurantId,
      });
      return {
        result: { heatEarned: priceReport.heatEarned, priceReport },
        undoPayload: getUndoPayload(payload, [priceReport]),
        nextPayload: photo
          ? {
              kind: 'mealPhoto',
              restaurant: createRestaurantChoice(
                { thumbnailUrl: null, ...restaurant, id: restaurantId },
                restaurant.city,
              ),
              mealId: priceReport.meal.id,
              dishName: line.dishName,
              photo,
              photoClientId: context.random.createUuid(),
            }
          : undefined,
      };
    }),
};

export const menuLinesHandler: MutationHandler<MenuLinesPayload> = {
  changes: ['prices'],
  isUndoable: isRestaurantSaved,
  send: (payload, context) =>
    sendWithRestaurantId(payload, async restaurantId => {
      const { items, heatEarned } = await createPriceReportBatch({
        ...getClientTimes(context),
        clientId: context.clientId,
        restaurantId,
        lines: payload.lines,
      });
      return {
        result: { heatEarned, lineOutcomes: items.map(item => item.outcome) },
        undoPayload: getUndoPayload(payload, items),
      };
    }),
};
