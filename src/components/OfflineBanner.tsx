import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatTimestamp } from '../format';
import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** When the prices on screen were fetched: a query's `dataUpdatedAt`. */
  updatedAt?: number;
  /** Replaces the sentence about prices. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({
  updatedAt,
  message,
  style,
}: OfflineBannerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const detail =
    message ??
    (updatedAt
      ? t('offline.pricesAsOf', { time: formatTimestamp(updatedAt) })
      : undefined);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, style]}
    >
      <Icon name="cloud-offline" color="textInverse" />
      <Text variant="secondary" color="textInverse" style={styles.text}>
        <Text variant="secondaryStrong" color="textInverse">
          {t('offline.title')}
        </Text>
        {detail && ` ${detail}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.image,
    backgroundColor: colors.neutralFill,
  },
  text: { flex: 1 },
}));
