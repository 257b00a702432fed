import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

export function FeedSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={76} height={76} radius={radii.image} />
          <View style={styles.lines}>
            <Skeleton width="80%" height={16} />
            <Skeleton width="60%" />
            <Skeleton width={84} height={20} radius={radii.pill} />
          </View>
          <Skeleton width={48} height={18} style={styles.price} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  card: { flexDirection: 'row', gap: spacing.md, padding: 10 },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  price: { margin: spacing.xs },
});
