import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PriceHistory } from '../../../api/prices';
import { Button } from '../../../components/Button';
import { useOpenLink } from '../../../components/useOpenLink';
import { isSamePrice } from '../../../domain';
import { ReportRow } from './ReportRow';

const COLLAPSED_ROW_COUNT = 4;

export function ReportList({ history }: { history: PriceHistory }) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const [isExpanded, setIsExpanded] = useState(false);
  const { reports, meal, city } = history;
  const shownReports = isExpanded
    ? reports
    : reports.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = reports.length - shownReports.length;

  function getPressHandler({
    id,
    sourceUrl,
    isOwn,
    user,
    canBlockAuthor,
  }: PriceHistory['reports'][number]) {
    if (sourceUrl) {
      return () => openLink(sourceUrl);
    }
    if (user && !isOwn) {
      // A screen pushed above a sheet would be presented as another modal on iOS.
      return () =>
        navigation.dispatch(
          StackActions.replace('UserProfile', { userId: user.id }),
        );
    }
    if (canBlockAuthor) {
      return () =>
        navigation.dispatch(
          StackActions.replace('Safety', {
            mealId: meal.id,
            priceReportId: id,
          }),
        );
    }
  }

  return (
    <View>
      {shownReports.map(report => (
        <ReportRow
          key={report.id}
          report={report}
          city={city}
          isCurrentPrice={isSamePrice(report.price, meal.currentPrice)}
          onPress={getPressHandler(report)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          title={t('history.showMore', { count: hiddenCount })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
