import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PriceHistory } from '../../../api/prices';
import { Avatar } from '../../../components/Avatar';
import { Illustration } from '../../../components/Illustration';
import { PriceText } from '../../../components/PriceText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatAge, type CurrencyFormat } from '../../../format';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

const IMAGE_SIZE = 36;

const SOURCE_ARTWORK = {
  website: { name: 'scroll', tint: 'violet' },
  owner: { name: 'scroll', tint: 'violet' },
  team: { name: 'shield', tint: 'green' },
} as const;

interface ReportRowProps {
  report: PriceHistory['reports'][number];
  city: CurrencyFormat;
  isCurrentPrice: boolean;
  /** Opens the reporter's profile. */
  onPress?: () => void;
}

export function ReportRow({
  report,
  city,
  isCurrentPrice,
  onPress,
}: ReportRowProps) {
  const { t } = useTranslation('prices');
  const { source, user, isOwn, isConfirmation } = report;
  const isFromUser = source === 'user' || source === 'menu_scan';
  const name = isOwn
    ? t('history.viewer')
    : (user?.username ?? t('history.anonymousUser'));
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row}>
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
        <Text variant="caption" color="textSecondary">
          {formatAge(report.observedAt)}
        </Text>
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
});
