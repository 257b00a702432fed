import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { MealCard } from '../../../components/MealCard';
import { Notice } from '../../../components/Notice';
import { SheetScreen } from '../../../components/SheetScreen';
import { Text } from '../../../components/Text';
import { useSession } from '../../../context/SessionContext';
import { formatPrice } from '../../../format';
import {
  useQueuedMutations,
  useSendResult,
} from '../../../offline/OfflineQueueContext';
import type { PriceReportPayload } from '../../../offline/queueTypes';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing, type IllustrationName } from '../../../theme';
import { getSavedVariant, type SavedVariant } from './getSavedVariant';
import { getEntryProblem } from '../queue/describeEntry';
import { QueuedEntryCard } from '../queue/QueuedEntryCard';
import { SavedActions } from './SavedActions';

const ILLUSTRATIONS: Record<SavedVariant, IllustrationName> = {
  verified: 'party',
  confirmed: 'check',
  spotted: 'eyes',
  superseded: 'receipt',
  waiting: 'outbox',
  retrying: 'outbox',
  failed: 'warning',
  signedOut: 'wave',
};

type Props = StaticScreenProps<{
  clientId: string;
  payload: PriceReportPayload;
}>;

/** Follows its queue entry, so a price that was waiting shows its label as soon as it is sent. */
export function PriceSavedScreen({ route }: Props) {
  const { clientId, payload } = route.params;
  const { restaurant } = payload;
  const { t } = useTranslation(['prices', 'common']);
  const isSignedIn = useSession().user !== null;
  const isOffline = useIsOffline();
  const report = useSendResult(clientId)?.priceReport;
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const variant = getSavedVariant({
    payload,
    report,
    entry,
    isOffline,
    isSignedIn,
  });
  const photoProblem = report && entry && getEntryProblem(entry);

  return (
    <SheetScreen
      footer={
        <SavedActions
          clientId={clientId}
          restaurant={restaurant}
          variant={variant}
        />
      }
    >
      <View aria-live="polite" style={styles.header}>
        <Illustration name={ILLUSTRATIONS[variant]} size={80} />
        <Text role="heading" variant="title" align="center">
          {t(`saved.${variant}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`saved.${variant}.message`, {
            price: formatPrice(payload.price, restaurant.city),
            username:
              report?.matchedUser?.username ?? t('common:anonymousMember'),
          })}
        </Text>
      </View>
      {report && (
        <MealCard
          restaurant={restaurant}
          meal={report.meal}
          city={restaurant.city}
        />
      )}
      {!report && entry && <QueuedEntryCard entry={entry} />}
      {photoProblem ? <Notice tone="warning" message={photoProblem} /> : null}
      {report && payload.photo && !photoProblem && (
        <Notice icon="image" message={t('saved.photoPending')} />
      )}
      {restaurant.type === 'new' && (
        <Notice
          icon="storefront"
          message={t('saved.restaurantPending', { name: restaurant.name })}
        />
      )}
      {report && report.heatEarned > 0 && (
        <View style={styles.heat}>
          <Illustration name="fire" size={22} />
          <Text weight="bold" color="primaryText">
            {t('heat', { heat: report.heatEarned })}
          </Text>
        </View>
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  heat: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
