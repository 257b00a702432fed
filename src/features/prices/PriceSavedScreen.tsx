import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { MealCard } from '../../components/MealCard';
import { Notice } from '../../components/Notice';
import { SheetScreen } from '../../components/SheetScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatPrice } from '../../format';
import {
  useOfflineQueue,
  useQueuedMutations,
  useSendResult,
} from '../../offline/OfflineQueueContext';
import type { PriceReportPayload } from '../../offline/queueTypes';
import { useIsOffline } from '../../offline/useIsOffline';
import { spacing, type IllustrationName } from '../../theme';
import { getSavedVariant, type SavedVariant } from './getSavedVariant';
import { getEntryProblem } from './queue/describeEntry';
import { QueuedEntryCard } from './queue/QueuedEntryCard';

const ILLUSTRATIONS: Record<SavedVariant, IllustrationName> = {
  verified: 'party',
  confirmed: 'check',
  spotted: 'eyes',
  superseded: 'receipt',
  waiting: 'outbox',
  retrying: 'outbox',
  failed: 'warning',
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
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const report = useSendResult(clientId)?.priceReport;
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const variant = getSavedVariant({ payload, report, entry, isOffline });
  const photoProblem = report && entry && getEntryProblem(entry);

  const undo = useMutation({
    mutationFn: () => queue.undo(clientId),
    onSuccess: () => {
      showToast(t('saved.undone'), 'info');
      navigation.goBack();
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const replaceRoute = (name: string, params?: object) =>
    navigation.dispatch(StackActions.replace(name, params));

  return (
    <SheetScreen
      footer={
        <View style={styles.footer}>
          {variant === 'failed' ? (
            <Button
              title={t('saved.review')}
              onPress={() => replaceRoute('OfflineQueue')}
            />
          ) : (
            <Button
              title={t('common:done')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.links}>
            <Button
              title={t('saved.addAnother')}
              variant="text"
              onPress={() => replaceRoute('AddMeal', { restaurant })}
            />
            <Button
              title={t('saved.undo')}
              variant="textMuted"
              isLoading={undo.isPending}
              onPress={() => undo.mutate()}
            />
          </View>
        </View>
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
  footer: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
