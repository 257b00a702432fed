import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recommendation } from '../../api/restaurants';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RestaurantImage } from '../../components/RestaurantImage';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCategory, formatAge, joinDetails } from '../../format';
import { spacing } from '../../theme';

const OUTCOME_STYLES = {
  pending: {
    icon: 'hourglass',
    color: 'warning',
    backgroundColor: 'warningTint',
  },
  approved: {
    icon: 'checkmark-circle',
    color: 'success',
    backgroundColor: 'successTint',
  },
  recommended: {
    icon: 'heart',
    color: 'primaryText',
    backgroundColor: 'primaryTint',
  },
  removed: {
    icon: 'close-circle',
    color: 'textSecondary',
    backgroundColor: 'divider',
  },
} as const;

function getOutcome({
  restaurant: { status },
  isAuthor,
}: Recommendation): keyof typeof OUTCOME_STYLES {
  if (status !== 'active') {
    return status;
  }
  return isAuthor ? 'approved' : 'recommended';
}

interface RecommendationCardProps {
  recommendation: Recommendation;
  onWithdraw: () => void;
}

export function RecommendationCard({
  recommendation,
  onWithdraw,
}: RecommendationCardProps) {
  const { t } = useTranslation(['restaurants', 'common']);
  const navigation = useNavigation();
  const { restaurant, removalReason, mergedIntoId, createdAt } = recommendation;
  const outcome = getOutcome(recommendation);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Restaurant', {
            restaurantId: mergedIntoId ?? restaurant.id,
          })
        }
        style={styles.content}
      >
        <RestaurantImage restaurant={restaurant} size={76} />
        <View style={styles.details}>
          <Text variant="bodyStrong">{restaurant.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {outcome === 'removed'
              ? t(`removalReasons.${removalReason ?? 'other'}`)
              : joinDetails(formatCategory(restaurant), restaurant.address)}
          </Text>
          <View style={styles.outcome}>
            <Tag
              text={t(`recommendations.outcomes.${outcome}`)}
              {...OUTCOME_STYLES[outcome]}
            />
            <Text variant="caption" color="textMuted">
              {formatAge(createdAt)}
            </Text>
          </View>
        </View>
      </Touchable>
      {outcome === 'pending' && recommendation.isAuthor && (
        <Button
          title={t('recommendations.withdraw.action')}
          aria-label={t('recommendations.withdraw.label', {
            name: restaurant.name,
          })}
          variant="secondary"
          size="small"
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs + 2,
    padding: spacing.md,
  },
  content: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
