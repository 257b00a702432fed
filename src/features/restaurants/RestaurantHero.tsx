import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestaurantPhoto } from '../../api/photos';
import type { RestaurantDetail } from '../../api/restaurants';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { radii, spacing, useTheme } from '../../theme';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotoStatusTag } from '../photos/PhotoStatusTag';
import { describePhoto, formatPhotoCaption } from '../photos/photoText';

/** How far the page's rounded top edge covers the hero. */
export const HERO_OVERLAP = radii.sheet;

export function listHeroPhotos({
  photos,
}: RestaurantDetail): RestaurantPhoto[] {
  return photos.filter(photo => photo.status !== 'rejected');
}

export function useHeroHeight(): number {
  const { height } = useWindowDimensions();
  return useSafeAreaInsets().top + Math.min(height * 0.25, 240);
}

/** The photo carousel. Renders nothing while there is no photo. */
export function RestaurantHero({
  restaurant,
}: {
  restaurant: RestaurantDetail;
}) {
  const { colors, gradients } = useTheme();
  const navigation = useNavigation();
  const { getGradientStyle } = useServices();
  const { top } = useSafeAreaInsets();
  const height = useHeroHeight();
  const [photoId, setPhotoId] = useState<string>();
  const photos = listHeroPhotos(restaurant);
  const currentPhoto = photos.find(({ id }) => id === photoId) ?? photos[0];

  if (!currentPhoto) {
    return null;
  }
  return (
    <View style={{ height, backgroundColor: colors.neutralFill }}>
      <PhotoCarousel
        photos={photos}
        currentPhoto={currentPhoto}
        onPhotoChange={photo => setPhotoId(photo.id)}
        renderPhoto={photo => (
          <Touchable
            aria-label={describePhoto(photo, photos)}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                restaurantId: restaurant.id,
                photoId: photo.id,
              })
            }
            style={StyleSheet.absoluteFill}
          >
            {/* The thumbnail, often cached by a list, shows until the full size loads. */}
            <PhotoImage photo={photo} />
            <PhotoImage photo={photo} size="full" />
          </Touchable>
        )}
      />
      <View
        style={[
          styles.scrim,
          { height: top + spacing.xxl },
          getGradientStyle(gradients.statusBarScrim),
        ]}
      />
      <View style={styles.tags}>
        <PhotoStatusTag photo={currentPhoto} />
        <View style={styles.caption}>
          <Tag
            text={formatPhotoCaption(currentPhoto, photos)}
            color="textInverse"
            backgroundColor="scrim"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  tags: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: HERO_OVERLAP + spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  caption: { marginLeft: 'auto' },
});
