import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CreatedPriceReport } from '../../../api/prices';
import { MealCard } from '../../../components/MealCard';
import { Notice } from '../../../components/Notice';
import { formatPrice } from '../../../format';
import {
  useQueuedMutations,
  useSendResult,
} from '../../../offline/OfflineQueueContext';
import type { PriceReportPayload } from '../../../offline/queueTypes';
import { useIsOffline } from '../../../offline/useIsOffline';
import type { IllustrationName } from '../../../theme';
import { getEntryErrorMessage } from '../queue/describeEntry';
import { QueuedEntryCard } from '../queue/QueuedEntryCard';
import { SavedSheet } from '../SavedSheet';
import { DishPlacement } from './DishPlacement';
import { getSavedVariant, type SavedVariant } from './getSavedVariant';

const ILLUSTRATIONS: Record<SavedVariant, IllustrationName> = {
  verified: 'party',
  confirmed: 'check',
  spotted: 'eyes',
  tooOldToPair: 'eyes',
  repeat: 'check',
  superseded: 'receipt',
  waiting: 'outbox',
  retrying: 'outbox',
  failed: 'warning',
};

type Props = StaticScreenProps<{
  clientId: string;
  payload: PriceReportPayload;
}>;

/** False for a plain confirmation of a ranking meal, which moves nothing. */
function shouldShowPlacement(
  payload: PriceReportPayload,
  { outcome, meal }: CreatedPriceReport,
): boolean {
  return (
    outcome === 'new_price' ||
    meal.exclusionReason !== null ||
    payload.isSideOrDrink !== undefined
  );
}

/** Follows its queue entry, so a queued price shows its label as soon as it is sent. */
export function PriceSavedScreen({ route }: Props) {
  const { clientId, payload } = route.params;
  const { restaurant } = payload;
  const { t } = useTranslation(['prices', 'common']);
  const isOffline = useIsOffline();
  const report = useSendResult(clientId)?.priceReport;
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const variant = getSavedVariant({ report, entry, isOffline });
  const photoError = report && entry && getEntryErrorMessage(entry);

  return (
    <SavedSheet
      clientId={clientId}
      restaurant={restaurant}
      illustration={ILLUSTRATIONS[variant]}
      title={t(`saved.${variant}.title`)}
      message={t(`saved.${variant}.message`, {
        price: formatPrice(payload.price, restaurant.city),
        username: report?.matchedUser?.username ?? t('common:anonymousUser'),
      })}
      isFailed={variant === 'failed'}
      canUndo={variant !== 'repeat'}
      addMore={{ title: t('saved.addAnother'), route: 'AddMeal' }}
      undoneMessage={t('saved.undone')}
    >
      {report && (
        <MealCard
          restaurant={restaurant}
          meal={report.meal}
          city={restaurant.city}
        />
      )}
      {report && shouldShowPlacement(payload, report) && (
        <DishPlacement payload={payload} report={report} />
      )}
      {!report && entry && <QueuedEntryCard entry={entry} />}
      {photoError ? <Notice tone="warning" message={photoError} /> : null}
      {report && payload.photo && !photoError && (
        <Notice icon="image" message={t('saved.photoPending')} />
      )}
    </SavedSheet>
  );
}
