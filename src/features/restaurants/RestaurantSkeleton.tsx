import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import { useTopBarHeight } from './RestaurantTopBar';

const MEAL_NAME_WIDTHS = ['55%', '40%', '62%', '48%'] as const;

/** It has the compact header's shape, since most restaurants have no photo. */
export function RestaurantSkeleton() {
  return (
    <SkeletonGroup
      style={[styles.page, { paddingTop: useTopBarHeight() + spacing.sm }]}
    >
      <Skeleton width="65%" height={24} />
      <Skeleton width="80%" />
      <Skeleton width="45%" />
      <View style={styles.actions}>
        <Skeleton height={60} radius={radii.control} />
        <Skeleton height={60} radius={radii.control} />
      </View>
      {MEAL_NAME_WIDTHS.map(width => (
        <View key={width} style={styles.meal}>
          <View style={styles.line}>
            <Skeleton width={width} height={16} />
            <Skeleton width={56} height={16} />
          </View>
          <Skeleton width={96} height={20} radius={radii.pill} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: {
    ...StyleSheet.absoluteFill,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    overflow: 'hidden',
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
  meal: { gap: spacing.sm, marginTop: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
