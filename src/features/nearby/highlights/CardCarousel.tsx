import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { spacing } from '../../../theme';

const LARGE_TEXT_CARD_WIDTH = 280;

interface CardCarouselProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'onEndReached'
  | 'ListFooterComponent'
  | 'ListFooterComponentStyle'
  | 'testID'
> {
  cardWidth: number;
  renderCard: (item: Item) => ReactElement;
}

/** A horizontal row of cards of one width. */
export function CardCarousel<Item>({
  cardWidth,
  renderCard,
  ...listProps
}: CardCarouselProps<Item>) {
  const width = useIsLargeText() ? LARGE_TEXT_CARD_WIDTH : cardWidth;
  return (
    <FlatList
      horizontal
      renderItem={({ item }) => (
        <View style={[styles.card, { width }]}>{renderCard(item)}</View>
      )}
      initialNumToRender={3}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  card: { flexGrow: 1 },
});
