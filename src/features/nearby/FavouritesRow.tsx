import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { RestaurantSummary } from '../../api/nearby';
import type { City } from '../../api/types';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../theme';
import { FavouriteCard } from './FavouriteCard';

interface FavouritesRowProps {
  favourites: RestaurantSummary[];
  city: City;
}

export const FavouritesRow = memo(function FavouritesRow({
  favourites,
  city,
}: FavouritesRowProps) {
  const cardWidth = useIsLargeText() ? 280 : 200;
  return (
    <FlatList
      horizontal
      data={favourites}
      keyExtractor={({ restaurant }) => restaurant.id}
      renderItem={({ item }) => (
        <FavouriteCard {...item} city={city} width={cardWidth} />
      )}
      initialNumToRender={3}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    />
  );
});

const styles = StyleSheet.create({
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
