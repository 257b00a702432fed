import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMoreFavourites, type NearbyOverview } from '../../../api/nearby';
import { Button } from '../../../components/Button';
import { useTheme } from '../../../theme';
import { removeRepeats } from '../feedRows';
import { CardCarousel } from './CardCarousel';
import { FavouriteCard } from './FavouriteCard';

export function FavouritesRow({ overview }: { overview: NearbyOverview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useMoreFavourites(overview);
  const pages = [overview.favourites, ...(query.data?.pages ?? [])];

  function loadMore() {
    if (pages.at(-1)?.nextCursor) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderFooter() {
    if (query.isFetching) {
      return (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.primaryText}
        />
      );
    }
    return query.isError ? (
      <Button
        variant="tinted"
        size="small"
        title={t('retry')}
        onPress={loadMore}
      />
    ) : null;
  }

  return (
    <CardCarousel
      testID="favourites-row"
      cardWidth={200}
      data={removeRepeats(pages.flatMap(page => page.items))}
      keyExtractor={({ restaurant }) => restaurant.id}
      renderCard={summary => (
        <FavouriteCard {...summary} city={overview.city} />
      )}
      onEndReached={loadMore}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center' },
});
