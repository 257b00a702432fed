import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import type { CreatedPriceReport } from '../../../api/prices';
import type { Meal } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/Toast';
import {
  useOfflineQueue,
  useSendResult,
} from '../../../offline/OfflineQueueContext';
import type { PriceReportPayload } from '../../../offline/queueTypes';

const PLACEMENT_ICONS = {
  meal: 'restaurant',
  sideOrDrink: 'ice-cream',
  lowPrice: 'hourglass',
} as const;

function getPlacement({ isSideOrDrink, exclusionReason }: Meal) {
  if (isSideOrDrink) {
    return 'sideOrDrink';
  }
  return exclusionReason === 'low_price' ? 'lowPrice' : 'meal';
}

interface DishPlacementProps {
  payload: PriceReportPayload;
  report: CreatedPriceReport;
}

/** Whether the saved dish was classified as a meal, with an action that reverses that. */
export function DishPlacement({ payload, report }: DishPlacementProps) {
  const { t } = useTranslation('prices');
  const queue = useOfflineQueue();
  const change = useMutation({
    mutationFn: (isSideOrDrink: boolean) =>
      queue.enqueue({
        kind: 'mealCorrection',
        type: isSideOrDrink ? 'not_meal' : 'meal',
        mealId: report.meal.id,
        dishName: report.meal.dishName,
        restaurantName: payload.restaurant.name,
        priceReportId: report.id,
      }),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const correction = useSendResult(change.data)?.correction;
  const meal = correction?.meal ?? report.meal;
  const choice = change.variables ?? payload.isSideOrDrink;

  if (change.isPending || (change.isSuccess && !correction)) {
    return <Notice icon="cloud-upload" message={t('placement.queued')} />;
  }
  if (
    !change.isError &&
    choice !== undefined &&
    choice !== meal.isSideOrDrink
  ) {
    return (
      <Notice
        icon="hourglass"
        message={t(`placement.inReview.${choice ? 'sideOrDrink' : 'meal'}`)}
      />
    );
  }
  const placement = getPlacement(meal);
  return (
    <Notice
      tone={placement === 'lowPrice' ? 'warning' : 'info'}
      icon={PLACEMENT_ICONS[placement]}
      message={t(`placement.${placement}`)}
      action={{
        title: t(
          meal.isSideOrDrink
            ? 'placement.makeMeal'
            : 'placement.makeSideOrDrink',
        ),
        onPress: () => change.mutate(!meal.isSideOrDrink),
      }}
    />
  );
}
