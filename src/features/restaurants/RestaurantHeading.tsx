import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useDistance } from '../../context/useDistance';
import { formatCuisines, joinDetails } from '../../format';
import { spacing } from '../../theme';
import { DietTags } from './DietTags';

/** The name and net votes, then other names, cuisines, address, distance and diets. */
export function RestaurantHeading({
  restaurant,
}: {
  restaurant: RestaurantDetail;
}) {
  const { t } = useTranslation('restaurants');
  const { name, otherNames, netVotes, address, city } = restaurant;
  const distance = useDistance(restaurant)?.text;
  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.name}>
          {name}
        </Text>
        {netVotes > 0 && (
          <View
            accessible
            role="img"
            aria-label={t('netVotes', { count: netVotes })}
            style={styles.votes}
          >
            <Tag icon="arrow-up" text={String(netVotes)} />
          </View>
        )}
      </View>
      {otherNames.length > 0 && (
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {t('otherNames', { names: otherNames.join(', ') })}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary" selectable>
        {joinDetails(
          formatCuisines(restaurant),
          address || city.name,
          distance,
        )}
      </Text>
      <DietTags restaurant={restaurant} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  votes: { marginTop: spacing.xs },
});
