import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IllustrationKind } from '../domain';
import { getArtwork, radii, useTheme, type Category } from '../theme';
import { Illustration } from './Illustration';
import { MediaImage } from './MediaImage';

interface RestaurantImageProps {
  restaurant: {
    category: Category;
    name?: string;
    thumbnailUrl?: string | null;
  };
  /** The dish that the row is about. */
  meal?: { illustration?: IllustrationKind | null } | null;
  /** The height, and the width unless `style` sets another. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The restaurant's photo, or the illustration of its dish or category on a tint. */
export function RestaurantImage({
  restaurant,
  meal,
  size,
  style,
}: RestaurantImageProps) {
  const { tints } = useTheme();
  const { illustration, tint } = getArtwork(restaurant, meal?.illustration);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: tints[tint] },
        style,
      ]}
    >
      <Illustration name={illustration} size={size * 0.66} />
      {restaurant.thumbnailUrl ? (
        <MediaImage path={restaurant.thumbnailUrl} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    overflow: 'hidden',
  },
});
