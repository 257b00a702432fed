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
import { saveRestaurantChoice } from '../restaurantChoice';
import { getClientTimes } from './clientTimes';
import type { MutationHandler, StepResult } from './types';

/** The first step for a new restaurant. The payload is then sent again with its id. */
async function sendNewRestaurant(payload: PricesPayload): Promise<StepResult> {
  const restaurant = await saveRestaurantChoice(payload.restaurant);
  return { nextPayload: { ...payload, restaurant } };
}

/** A repeat has the id of an earlier entry's report, which this entry's Undo must not delete. */
function getUndoPayload(reports: CreatedPriceReport[]): QueuedPayload {
  const reportIds = reports
    .filter(({ outcome }) => outcome !== 'repeat')
    .map(({ id }) => id);
  return { kind: 'removal', reportIds, photoId: null };
}

function hasExistingRestaurant({ restaurant }: PricesPayload): boolean {
  return restaurant.type === 'existing';
}

export const priceReportHandler: MutationHandler<PriceReportPayload> = {
  changes: ['prices'],
  isUndoable: hasExistingRestaurant,
  async send(payload, context) {
    const { kind, restaurant, photo, ...line } = payload;
    if (restaurant.type === 'new') {
      return sendNewRestaurant(payload);
    }
    const priceReport = await createPriceReport({
      ...getClientTimes(context),
      clientId: context.clientId,
      ...line,
      restaurantId: restaurant.id,
    });
    return {
      result: { heatEarned: priceReport.heatEarned, priceReport },
      undoPayload: getUndoPayload([priceReport]),
      nextPayload: photo
        ? {
            kind: 'mealPhoto',
            restaurant,
            mealId: priceReport.meal.id,
            dishName: line.dishName,
            photo,
            photoClientId: context.random.createUuid(),
          }
        : undefined,
    };
  },
};

export const menuLinesHandler: MutationHandler<MenuLinesPayload> = {
  changes: ['prices'],
  isUndoable: hasExistingRestaurant,
  async send(payload, context) {
    const { restaurant, lines } = payload;
    if (restaurant.type === 'new') {
      return sendNewRestaurant(payload);
    }
    const { items, heatEarned } = await createPriceReportBatch({
      ...getClientTimes(context),
      clientId: context.clientId,
      restaurantId: restaurant.id,
      lines,
    });
    return {
      result: { heatEarned, lineOutcomes: items.map(item => item.outcome) },
      undoPayload: getUndoPayload(items),
    };
  },
};
