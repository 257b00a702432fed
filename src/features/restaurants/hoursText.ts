import type { RestaurantDetail } from '../../api/restaurants';
import type { OpeningStatus } from '../../domain';
import { formatClockTime } from '../../format';
import { i18n } from '../../i18n';

export type OpeningHours = NonNullable<RestaurantDetail['hours']>;

const t = i18n.getFixedT(null, 'restaurants');

/** `weekday` runs from 1, Monday, to 7, Sunday. */
export function formatWeekday(weekday: number): string {
  return t('hours.weekdays', { returnObjects: true })[weekday - 1] ?? '';
}

/** One line for each period of a day. */
export function formatPeriods({
  periods,
  isUnknown,
}: OpeningHours['days'][number]): string {
  const lines = periods.map(({ opens, closes, isOpenEnded }) =>
    opens === '00:00' && closes === '24:00'
      ? t('hours.alwaysOpen')
      : t(isOpenEnded ? 'hours.openEnded' : 'hours.period', {
          opens: formatClockTime(opens),
          closes: formatClockTime(closes),
        }),
  );
  return lines.join('\n') || t(isUnknown ? 'hours.dayUnknown' : 'hours.closed');
}

/** What follows "Open" or "Closed": "closes 10 PM", "opens 8 AM tomorrow". */
export function formatNextChange({
  state,
  nextChange,
}: OpeningStatus): string | null {
  const isOpen = state === 'open';
  if (!nextChange) {
    return isOpen ? t('hours.alwaysOpen') : null;
  }
  if (nextChange.isEstimated) {
    return t('hours.closingUnknown');
  }
  const { daysAhead } = nextChange;
  const values = {
    time: formatClockTime(nextChange.time),
    weekday: formatWeekday(nextChange.weekday),
  };
  if (isOpen) {
    const isTonight =
      daysAhead === 0 || (daysAhead === 1 && nextChange.time <= '06:00');
    return t(isTonight ? 'hours.closesAt' : 'hours.closesOn', values);
  }
  if (daysAhead === 0) {
    return t('hours.opensAt', values);
  }
  return t(daysAhead === 1 ? 'hours.opensTomorrow' : 'hours.opensOn', values);
}
