import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { createThemedStyles, radii, spacing } from '../../theme';
import { HERO_OVERLAP, useHeroHeight } from './RestaurantHero';

const MEAL_NAME_WIDTHS = ['55%', '40%', '62%', '48%'] as const;

export function RestaurantSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={StyleSheet.absoluteFill}>
      <Skeleton height={useHeroHeight()} radius={0} />
      <View style={styles.page}>
        <Skeleton width="65%" height={24} />
        <Skeleton width="80%" />
        <Skeleton width="45%" />
        <Skeleton height={60} radius={radii.control} />
        {MEAL_NAME_WIDTHS.map(width => (
          <View key={width} style={styles.meal}>
            <View style={styles.line}>
              <Skeleton width={width} height={16} />
              <Skeleton width={56} height={16} />
            </View>
            <Skeleton width={96} height={20} radius={radii.pill} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    gap: spacing.md,
    marginTop: -HERO_OVERLAP,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  meal: { gap: spacing.sm, marginTop: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
}));
