import { createPriceReport, createPriceReportBatch } from '../../api/prices';
import type {
  EntryIdentity,
  MenuLinesPayload,
  PriceReportPayload,
  PricesPayload,
} from '../queueTypes';
import { saveRestaurantChoice } from '../restaurantChoice';
import type { MutationHandler, StepResult } from './types';

/** The first step for a new restaurant. The payload is then sent again with its id. */
async function sendNewRestaurant(payload: PricesPayload): Promise<StepResult> {
  const restaurant = await saveRestaurantChoice(payload.restaurant);
  return { nextPayload: { ...payload, restaurant } };
}

function getSubmissionFields({ clientId, createdAt }: EntryIdentity) {
  return { clientId, observedAt: createdAt };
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
      ...getSubmissionFields(context),
      ...line,
      restaurantId: restaurant.id,
    });
    const reportIds = [priceReport.id];
    return {
      result: { reportIds, heatEarned: priceReport.heatEarned, priceReport },
      undoPayload: { kind: 'removal', reportIds, photoId: null },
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
      ...getSubmissionFields(context),
      restaurantId: restaurant.id,
      lines,
    });
    const reportIds = items.map(item => item.id);
    return {
      result: { reportIds, heatEarned },
      undoPayload: { kind: 'removal', reportIds, photoId: null },
    };
  },
};
