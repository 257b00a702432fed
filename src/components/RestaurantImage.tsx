import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { categoryArtwork, radii, useTheme, type Category } from '../theme';
import { Illustration } from './Illustration';
import { MediaImage } from './MediaImage';

interface RestaurantImageProps {
  restaurant: { category: Category; thumbnailUrl?: string | null };
  /** The height, and the width unless `style` sets another. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The restaurant's photo, or its category's illustration on a tint. */
export function RestaurantImage({
  restaurant,
  size,
  style,
}: RestaurantImageProps) {
  const { tints } = useTheme();
  const { illustration, tint } = categoryArtwork[restaurant.category];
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
