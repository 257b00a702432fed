import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useSelectedLocation } from '../../context/LocationContext';
import { getDistanceMeters } from '../../domain';
import { formatDistance, joinDetails } from '../../format';
import { spacing } from '../../theme';

/** The name and net votes, then the category, address and distance. */
export function RestaurantHeading({
  restaurant,
}: {
  restaurant: RestaurantDetail;
}) {
  const { t } = useTranslation(['restaurants', 'common']);
  const { position } = useSelectedLocation();
  const { name, netVotes, category, address, city, lat, lng } = restaurant;
  const distance =
    position &&
    lat !== null &&
    lng !== null &&
    formatDistance(getDistanceMeters(position, { lat, lng }));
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
      <Text variant="secondary" color="textSecondary" selectable>
        {joinDetails(
          t(`common:categories.${category}`),
          address || city.name,
          distance,
        )}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  votes: { marginTop: spacing.xs },
});
