import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import type { RestaurantPhoto } from '../../api/photos';

const SWIPE_THRESHOLD = 12;
const FLING_PROJECTION_SECONDS = 0.15;

/** Leaves vertical drags to the page, and two fingers to zooming. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
}

interface PhotoCarouselProps {
  photos: RestaurantPhoto[];
  currentPhoto: RestaurantPhoto;
  isSwipeEnabled?: boolean;
  onPhotoChange: (photo: RestaurantPhoto) => void;
  renderPhoto: (photo: RestaurantPhoto) => ReactNode;
}

/** Fills its parent, which must be as wide as the window, and shows `currentPhoto`. */
export function PhotoCarousel({
  photos,
  currentPhoto,
  isSwipeEnabled = true,
  onPhotoChange,
  renderPhoto,
}: PhotoCarouselProps) {
  const { width } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const currentIndex = photos.indexOf(currentPhoto);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== currentIndex) {
      carousel.current?.scrollTo({ index: currentIndex, animated: false });
    }
  }, [currentIndex]);

  return (
    <Carousel
      // When its data changes the carousel chooses a position itself; a remount uses `defaultIndex`.
      key={photos.map(photo => photo.id).join()}
      ref={carousel}
      data={photos}
      keyExtractor={photo => photo.id}
      defaultIndex={currentIndex}
      itemSize={width}
      loop={false}
      overscrollEnabled={false}
      // The default, "page", springs back from a drag that stops before release, however long it was.
      snapMode="nearest"
      snapMomentum={FLING_PROJECTION_SECONDS}
      renderWindowSize={3}
      scrollEnabled={isSwipeEnabled && photos.length > 1}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={index => onPhotoChange(photos[index] ?? currentPhoto)}
      renderItem={({ item }) => (
        <View style={styles.fill}>{renderPhoto(item)}</View>
      )}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
