import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import { deletePhoto, uploadRestaurantPhoto } from '../api/photos';
import {
  createPriceReport,
  createPriceReportBatch,
  deletePriceReport,
} from '../api/prices';
import { applyVoteResult, sendVote } from '../api/votes';
import type { Services } from '../services';
import type {
  MealPhotoPayload,
  PricesPayload,
  QueuedMutation,
  QueuedPayload,
  RemovalPayload,
  SendResult,
} from './queueTypes';
import { saveRestaurantChoice } from './restaurantChoice';

export interface SendDependencies extends Pick<
  Services,
  'fileStore' | 'random'
> {
  queryClient: QueryClient;
}

export interface StepResult {
  /** What is left to send under the same client id, or null if the entry is complete. */
  nextPayload: QueuedPayload | null;
  /** Set by the step that saved the entry's prices. */
  result?: SendResult;
  photoId?: string;
}

async function sendPrices(
  { clientId, createdAt }: QueuedMutation,
  payload: PricesPayload,
  { random }: SendDependencies,
): Promise<StepResult> {
  const { restaurant } = payload;
  if (restaurant.type === 'new') {
    const created = await saveRestaurantChoice(restaurant);
    return { nextPayload: { ...payload, restaurant: created } };
  }
  const request = {
    clientId,
    restaurantId: restaurant.id,
    observedAt: createdAt,
  };

  if (payload.kind === 'menuLines') {
    const { items, heatEarned } = await createPriceReportBatch({
      ...request,
      lines: payload.lines,
    });
    const reportIds = items.map(item => item.id);
    return { nextPayload: null, result: { reportIds, heatEarned } };
  }

  const { dishName, price, isSideOrDrink, photo } = payload;
  const priceReport = await createPriceReport({
    ...request,
    dishName,
    price,
    isSideOrDrink,
  });
  return {
    nextPayload: photo && {
      kind: 'mealPhoto',
      restaurant,
      mealId: priceReport.meal.id,
      dishName,
      photo,
      photoClientId: random.createUuid(),
    },
    result: {
      reportIds: [priceReport.id],
      heatEarned: priceReport.heatEarned,
      priceReport,
    },
  };
}

async function sendMealPhoto(
  { restaurant, mealId, photo, photoClientId }: MealPhotoPayload,
  { fileStore }: SendDependencies,
): Promise<StepResult> {
  if (!(await fileStore.hasPhoto(photo))) {
    throw new ApiError(404, {
      code: 'photo_missing',
      message: `The queued photo ${photo.uri} does not exist.`,
    });
  }
  const uploaded = await uploadRestaurantPhoto(fileStore, restaurant.id, {
    photo,
    category: 'food',
    mealId,
    clientId: photoClientId,
  });
  return { nextPayload: null, photoId: uploaded.id };
}

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) {
    throw error;
  }
}

async function sendRemoval({
  reportIds,
  photoId,
}: RemovalPayload): Promise<StepResult> {
  if (photoId) {
    await deletePhoto(photoId).catch(ignoreNotFound);
  }
  for (const reportId of reportIds) {
    await deletePriceReport(reportId).catch(ignoreNotFound);
  }
  return { nextPayload: null };
}

/** Sends the entry's next step. Every step is safe to repeat. */
export async function sendEntry(
  entry: QueuedMutation,
  dependencies: SendDependencies,
): Promise<StepResult> {
  const { payload } = entry;
  switch (payload.kind) {
    case 'priceReport':
    case 'menuLines':
      return sendPrices(entry, payload, dependencies);
    case 'mealPhoto':
      return sendMealPhoto(payload, dependencies);
    case 'removal':
      return sendRemoval(payload);
    case 'vote': {
      const result = await sendVote({
        clientId: entry.clientId,
        listId: payload.listId,
        restaurantId: payload.restaurantId,
        value: payload.value,
        votedAt: entry.createdAt,
      });
      applyVoteResult(dependencies.queryClient, result);
      return { nextPayload: null };
    }
  }
}
