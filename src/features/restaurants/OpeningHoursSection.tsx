import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  formatNextChange,
  formatPeriods,
  formatWeekday,
  type OpeningHours,
} from './hoursText';

interface OpeningHoursSectionProps {
  hours: OpeningHours | null;
  /** False for a cached page, whose "open" or "closed" may no longer hold. */
  isStatusCurrent: boolean;
}

function OpeningStatus({ hours }: { hours: OpeningHours }) {
  const { t } = useTranslation('restaurants');
  const nextChange = formatNextChange(hours);
  if (hours.isStatusUnknown) {
    return (
      <Text variant="secondary" weight="bold" color="textSecondary">
        {t('hours.mayBeOpen')}
      </Text>
    );
  }
  return (
    <>
      <Text
        variant="secondary"
        weight="bold"
        color={hours.isOpen ? 'success' : 'danger'}
      >
        {t(hours.isOpen ? 'hours.open' : 'hours.closed')}
      </Text>
      {nextChange && ` · ${nextChange}`}
    </>
  );
}

/** Today's status, which expands to the week's hours. */
export function OpeningHoursSection({
  hours,
  isStatusCurrent,
}: OpeningHoursSectionProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!hours) {
    return (
      <Text variant="secondary" color="textMuted">
        {t('hours.unknown')}
      </Text>
    );
  }
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('hours.title')}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Text variant="secondary" color="textSecondary" style={styles.status}>
          {isStatusCurrent ? <OpeningStatus hours={hours} /> : t('hours.title')}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.week}>
          {hours.days.map(day => {
            const isToday = isStatusCurrent && day.weekday === hours.today;
            const textProps = isToday
              ? ({ variant: 'secondaryStrong' } as const)
              : ({ variant: 'secondary', color: 'textSecondary' } as const);
            return (
              <View
                key={day.weekday}
                accessible
                style={!isLargeText && styles.day}
              >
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
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexShrink: 1 },
  week: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  periods: { flexGrow: 1 },
}));
