import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PriceHistory } from '../../../api/prices';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Illustration } from '../../../components/Illustration';
import { PriceText } from '../../../components/PriceText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatAge, formatDay, formatDayAge } from '../../../format';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

const IMAGE_SIZE = 36;

const SOURCE_ARTWORK = {
  website: { name: 'scroll', tint: 'violet' },
  owner: { name: 'scroll', tint: 'violet' },
  team: { name: 'shield', tint: 'green' },
} as const;

interface ReportRowProps {
  report: PriceHistory['reports'][number];
  city: PriceHistory['city'];
  isCurrentPrice: boolean;
  /** Opens the reporter's profile, or the page that the price was read from. */
  onPress?: () => void;
}

export function ReportRow({
  report,
  city,
  isCurrentPrice,
  onPress,
}: ReportRowProps) {
  const { t } = useTranslation('prices');
  const { source, user, isOwn, isConfirmation, sourceUrl, observedOn } = report;
  const isFromUser = source === 'user' || source === 'menu_scan';
  const name = isOwn
    ? t('history.viewer')
    : (user?.username ?? t('history.anonymousUser'));
  const Container = onPress ? Touchable : View;

  function formatReportDate() {
    if (source === 'website') {
      return t('history.readOn', { day: formatDay(observedOn) });
    }
    // Only the viewer's own report has a time.
    return isOwn
      ? formatAge(report.observedAt)
      : formatDayAge(observedOn, city);
  }

  return (
    <Container
      accessible
      {...(sourceUrl && { role: 'link' })}
      onPress={onPress}
      style={styles.row}
    >
      {isFromUser ? (
        <Avatar user={user} size={IMAGE_SIZE} />
      ) : (
        <Illustration {...SOURCE_ARTWORK[source]} size={IMAGE_SIZE} />
      )}
      <View style={styles.text}>
        <Text variant="secondaryStrong">
          {source === 'user' && isConfirmation
            ? t('history.confirmation', { name })
            : t(`history.sources.${source}`, { name })}
        </Text>
        <View style={styles.caption}>
          <Text
            variant="caption"
            color={sourceUrl ? 'primaryText' : 'textSecondary'}
            style={styles.date}
          >
            {formatReportDate()}
          </Text>
          {sourceUrl ? (
            <Icon name="open-outline" size={13} color="primaryText" />
          ) : null}
        </View>
      </View>
      <PriceText
        price={report.price}
        city={city}
        variant="body"
        weight={isCurrentPrice ? 'bold' : 'regular'}
        color={isCurrentPrice ? 'text' : 'textMuted'}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flexShrink: 1 },
});
