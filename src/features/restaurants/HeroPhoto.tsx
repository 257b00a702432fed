import { useRef } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import type { RestaurantPhoto } from '../../api/photos';
import { Touchable } from '../../components/Touchable';
import { SWIPE_THRESHOLD } from '../photos/PhotoCarousel';
import { PhotoImage } from '../photos/PhotoImage';

interface HeroPhotoProps {
  photo: RestaurantPhoto;
  label: string;
  onPress: () => void;
}

/** A slide of the carousel. The thumbnail, often cached by a list, shows until the full size loads. */
export function HeroPhoto({ photo, label, onPress }: HeroPhotoProps) {
  const startX = useRef<number | null>(null);

  // A slide moves with the finger, so a swipe also ends inside it.
  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const isSwipe =
      startX.current !== null &&
      Math.abs(pageX - startX.current) > SWIPE_THRESHOLD;
    startX.current = null;
    if (!isSwipe) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      onPressIn={({ nativeEvent }) => {
        startX.current = nativeEvent.pageX;
      }}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <PhotoImage photo={photo} />
      <PhotoImage photo={photo} size="full" />
    </Touchable>
  );
}
