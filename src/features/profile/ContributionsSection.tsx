import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api/users';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { radii, spacing, useTheme } from '../../theme';

export function ContributionsSection({
  contributions: { priceCount, confirmationCount, photoCount },
}: Pick<Profile, 'contributions'>) {
  const { tints } = useTheme();
  const { t } = useTranslation('profile');
  const isLargeText = useIsLargeText();
  const tiles = [
    {
      kind: 'prices',
      count: priceCount - confirmationCount,
      illustration: 'receipt',
      tint: 'yellow',
    },
    {
      kind: 'confirmations',
      count: confirmationCount,
      illustration: 'check',
      tint: 'green',
    },
    {
      kind: 'photos',
      count: photoCount,
      illustration: 'camera',
      tint: 'violet',
    },
  ] as const;

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {tiles.map(({ kind, count, illustration, tint }) => (
        <View
          accessible
          key={kind}
          style={[
            styles.tile,
            !isLargeText && styles.column,
            { backgroundColor: tints[tint] },
          ]}
        >
          <View style={styles.count}>
            <Illustration name={illustration} size={24} />
            <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {count.toLocaleString()}
            </Text>
          </View>
          <Text variant="caption" align="center">
            {t(`contributions.${kind}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  column: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
