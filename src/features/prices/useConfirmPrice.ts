import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { Meal } from '../../api/types';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { isSameDishName } from '../../domain';
import {
  useOfflineQueue,
  useQueuedMutations,
} from '../../offline/OfflineQueueContext';
import type {
  PriceReportPayload,
  RestaurantChoice,
} from '../../offline/queueTypes';
import {
  createRestaurantChoice,
  type RestaurantFields,
} from '../../offline/restaurantChoice';

/** A meal as a list or a restaurant page shows it. */
export interface MealSummary {
  restaurant: RestaurantFields;
  meal: Meal & { canConfirm?: boolean };
  city: RestaurantChoice['city'];
}

/**
 * Returns a function that reports a meal's current price again and opens the saved sheet.
 * A guest signs in first. A sheet passes `replace`, so that the two sheets do not stack.
 */
export function useConfirmPrice(transition: 'push' | 'replace' = 'push') {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const requireUser = useRequireUser();
  const isSubmitting = useRef(false);

  const submit = useCallback(
    async ({ restaurant, meal, city }: MealSummary) => {
      if (isSubmitting.current) {
        return;
      }
      isSubmitting.current = true;
      const payload: PriceReportPayload = {
        kind: 'priceReport',
        restaurant: createRestaurantChoice(restaurant, city),
        dishName: meal.dishName,
        price: meal.currentPrice,
        photo: null,
      };
      const outcome = await queue.submit(payload);
      isSubmitting.current = false;
      if (outcome.status === 'rejected') {
        showToast(getErrorMessage(outcome.error), 'error');
      } else if (navigation.isFocused()) {
        const params = { clientId: outcome.clientId, payload };
        navigation.dispatch(StackActions[transition]('PriceSaved', params));
      } else {
        showToast(t(`saveOutcomes.${outcome.status}`));
      }
    },
    [navigation, queue, t, transition],
  );

  return useCallback(
    async (summary: MealSummary) => {
      // Stays undefined for a guest, whose confirmation starts only after sign-in.
      let submission: Promise<void> | undefined;
      requireUser(() => {
        submission = submit(summary);
      }, 'addPrice');
      await submission;
    },
    [requireUser, submit],
  );
}

/** True while the user's own price for this dish is queued. */
export function useIsPriceQueued(
  restaurantId: string,
  dishName: string,
): boolean {
  return useQueuedMutations().some(
    ({ payload, status }) =>
      status !== 'rejected' &&
      payload.kind === 'priceReport' &&
      payload.restaurant.type === 'existing' &&
      payload.restaurant.id === restaurantId &&
      isSameDishName(payload.dishName, dishName),
  );
}
