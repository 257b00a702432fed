import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getErrorMessage,
  hasErrorCode,
  isOfflineError,
} from '../../../api/errors';
import { usePriceHistory, type PriceHistory } from '../../../api/prices';
import type { Meal } from '../../../api/types';
import { useRefetchAfterRemoval } from '../../../api/useRefetchAfterRemoval';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SectionLabel } from '../../../components/SectionLabel';
import { SheetScreen } from '../../../components/SheetScreen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useSession } from '../../../context/SessionContext';
import { isSamePrice } from '../../../domain';
import { formatPrice, joinDetails } from '../../../format';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../theme';
import { ExclusionNote } from '../ExclusionNote';
import type { MealSummary } from '../useConfirmPrice';
import { HistoryActions } from './HistoryActions';
import { LabelMeaning } from './LabelMeaning';
import { PriceHeading } from './PriceHeading';
import { ReportList } from './ReportList';

type Props = StaticScreenProps<{
  mealId: string;
  restaurantId: string;
  /** What the opening screen shows, so that the sheet works at once, and offline. */
  summary?: MealSummary;
}>;

function getVerifiedVariant({ meal, reports }: PriceHistory) {
  const isTeamChecked = reports.some(
    ({ source, price }) =>
      source === 'team' && isSamePrice(price, meal.currentPrice),
  );
  return isTeamChecked ? 'verifiedByTeam' : 'verifiedByLocals';
}

function isSpottedBy(meal: Meal, userId: string): boolean {
  return meal.label === 'spotted' && meal.spottedBy?.id === userId;
}

/** Without the history, a verified price may rest on the user's own report. */
function inferCanConfirm({ meal }: MealSummary, userId: string | undefined) {
  if (!userId) {
    return true;
  }
  return (
    meal.canConfirm ?? (meal.label !== 'verified' && !isSpottedBy(meal, userId))
  );
}

/** "How we know": what a label means, and the reports behind it. */
export function PriceHistorySheet({ route }: Props) {
  const { mealId } = route.params;
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const isOffline = useIsOffline();
  const query = usePriceHistory(mealId);
  const history = query.data;
  const summary = history ?? route.params.summary;

  const isRemoved = hasErrorCode(query.error, 'meal_not_found');
  useRefetchAfterRemoval(isRemoved);

  if (isRemoved) {
    return (
      <SheetScreen>
        <EmptyState
          isCompact
          illustration="receipt"
          title={t('history.removed')}
          action={{
            title: t('common:done'),
            onPress: () => navigation.goBack(),
          }}
        />
      </SheetScreen>
    );
  }
  if (!summary) {
    return (
      <SheetScreen title={t('history.title')}>
        {query.error ? (
          <ErrorState
            isCompact
            message={getErrorMessage(query.error)}
            onRetry={() => void query.refetch()}
            isRetrying={query.isFetching}
          />
        ) : (
          <ListSkeleton rowCount={4} imageSize={36} />
        )}
      </SheetScreen>
    );
  }

  const { meal, restaurant, city } = summary;
  const isOwnSpot = user !== null && isSpottedBy(meal, user.id);
  const verifiedVariant =
    history && meal.label === 'verified'
      ? getVerifiedVariant(history)
      : undefined;
  const openCorrections = () =>
    navigation.dispatch(
      StackActions.replace('MealCorrection', {
        summary: { meal, restaurant, city },
      }),
    );

  function renderReports() {
    if (history) {
      return <ReportList history={history} />;
    }
    if (isOfflineError(query.error)) {
      return <OfflineBanner message={t('history.offline')} />;
    }
    if (!query.error) {
      return <ListSkeleton rowCount={2} imageSize={36} />;
    }
    return (
      <>
        <Notice tone="warning" message={getErrorMessage(query.error)} />
        <Button
          title={t('common:retry')}
          variant="text"
          onPress={() => void query.refetch()}
        />
      </>
    );
  }

  return (
    <SheetScreen
      footer={
        <HistoryActions
          summary={summary}
          canConfirm={history?.canConfirm ?? inferCanConfirm(summary, user?.id)}
        />
      }
    >
      <PriceHeading
        title={meal.dishName}
        subtitle={joinDetails(
          restaurant.name,
          meal.isVegetarian && t('choices.vegetarian'),
        )}
        price={formatPrice(meal.currentPrice, city)}
      />
      {history && isOffline && (
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      )}
      <LabelMeaning
        label={meal.label}
        username={meal.spottedBy?.username}
        variant={isOwnSpot ? 'spottedByViewer' : verifiedVariant}
      />
      <ExclusionNote reason={meal.exclusionReason} />
      <View>
        <View style={styles.sectionRow}>
          <SectionLabel>{t('history.title')}</SectionLabel>
          <Button
            title={t('history.correct')}
            icon="flag-outline"
            variant="text"
            size="small"
            onPress={openCorrections}
            style={styles.correct}
          />
        </View>
        {renderReports()}
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  sectionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 28,
    marginBottom: spacing.xs,
  },
  correct: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
