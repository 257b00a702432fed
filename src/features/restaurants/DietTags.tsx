import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Tag } from '../../components/Tag';
import { spacing } from '../../theme';

/** The diets that a restaurant caters for. Renders nothing if none is known. */
export function DietTags({
  restaurant: { diets, isWhollyVegetarian },
}: {
  restaurant: Pick<RestaurantDetail, 'diets' | 'isWhollyVegetarian'>;
}) {
  const { t } = useTranslation('restaurants');
  if (diets.length === 0 && !isWhollyVegetarian) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {isWhollyVegetarian && (
        <Tag
          icon="leaf"
          text={t('whollyVegetarian')}
          color="success"
          backgroundColor="successTint"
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
