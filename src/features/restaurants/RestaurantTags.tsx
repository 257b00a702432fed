import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Tag } from '../../components/Tag';
import { spacing } from '../../theme';

/** A restaurant's up-votes and the diets that it caters for. Renders nothing if it has neither. */
export function RestaurantTags({
  restaurant: { netVotes, diets, isWhollyVegetarian },
}: {
  restaurant: RestaurantDetail;
}) {
  const { t } = useTranslation('restaurants');
  if (netVotes <= 0 && diets.length === 0 && !isWhollyVegetarian) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {netVotes > 0 && (
        <Tag
          icon="arrow-up"
          text={t('netVotes', { count: netVotes })}
          backgroundColor="background"
        />
      )}
      {isWhollyVegetarian && (
        <Tag
          icon="leaf"
          text={t('whollyVegetarian')}
          color="success"
          backgroundColor="background"
        />
      )}
      {diets
        .filter(diet => !(isWhollyVegetarian && diet === 'vegetarian'))
        .map(diet => (
          <Tag
            key={diet}
            text={t(`diets.${diet}`)}
            color="textSecondary"
            backgroundColor="background"
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
