import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCurrentMinute } from '../../components/useCurrentMinute';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useOpeningStatus } from '../../components/useOpeningStatus';
import {
  getMinuteOfWeek,
  MINUTES_PER_DAY,
  type OpeningStatus,
} from '../../domain';
import { resolveTimeZone } from '../../format';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  formatNextChange,
  formatPeriods,
  formatWeekday,
  type OpeningHours,
} from './hoursText';

/** The server renews hours that depend on the date daily, so an older copy gives no status. */
const MAX_DATE_DEPENDENT_AGE_MS = MINUTES_PER_DAY * 60_000;

function StatusText({ status }: { status: OpeningStatus }) {
  const { t } = useTranslation('restaurants');
  if (status.state === 'unknown') {
    return (
      <Text variant="secondary" weight="bold" color="textSecondary">
        {t('hours.mayBeOpen')}
      </Text>
    );
  }
  const nextChange = formatNextChange(status);
  return (
    <>
      <Text
        variant="secondary"
        weight="bold"
        color={status.state === 'open' ? 'success' : 'danger'}
      >
        {t(`hours.${status.state}`)}
      </Text>
      {nextChange && ` · ${nextChange}`}
    </>
  );
}

interface OpeningStatusButtonProps {
  restaurant: RestaurantDetail;
  /** When `restaurant` was fetched. */
  updatedAt: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The status at this minute, which expands to the week's hours. */
export function OpeningStatusButton({
  restaurant: { hours, schedule },
  updatedAt,
  isExpanded,
  onPress,
}: OpeningStatusButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const status = useOpeningStatus(schedule);
  const ageMs = useCurrentMinute() - updatedAt;

  if (!hours) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('hours.unknown')}
      </Text>
    );
  }
  const isOutdated = hours.isDateDependent && ageMs > MAX_DATE_DEPENDENT_AGE_MS;
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t('hours.title')}
      hitSlop={spacing.md}
      onPress={onPress}
      style={styles.summary}
    >
      <Text variant="secondary" color="textSecondary" style={styles.status}>
        {isOutdated ? t('hours.title') : <StatusText status={status} />}
      </Text>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={16}
        color="textSecondary"
      />
    </Touchable>
  );
}

interface WeeklyHoursTableProps {
  hours: OpeningHours;
  timeZone: string;
}

export function WeeklyHoursTable({ hours, timeZone }: WeeklyHoursTableProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const isLargeText = useIsLargeText();
  const minuteOfWeek = getMinuteOfWeek(
    resolveTimeZone(timeZone),
    new Date(useCurrentMinute()),
  );
  const today = Math.floor(minuteOfWeek / MINUTES_PER_DAY) + 1;
  return (
    <View style={styles.week}>
      {hours.days.map(day => {
        const textProps =
          day.weekday === today
            ? ({ variant: 'secondaryStrong' } as const)
            : ({ variant: 'secondary', color: 'textSecondary' } as const);
        return (
          <View key={day.weekday} accessible style={!isLargeText && styles.day}>
            <Text {...textProps}>{formatWeekday(day.weekday)}</Text>
            <Text
              {...textProps}
              align={isLargeText ? 'auto' : 'right'}
              style={styles.periods}
            >
              {formatPeriods(day)}
            </Text>
          </View>
        );
      })}
      {hours.isDateDependent && (
        <Text variant="caption" color="textSecondary">
          {t('hours.dateDependent')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexShrink: 1 },
  week: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  periods: { flexGrow: 1 },
}));
