import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Image } from 'react-native';
import type { MenuLineBox } from '../../../api/menuScans';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** Every crop lays the photo out in a square of this side, so that all share one decoded bitmap. */
const PHOTO_SIDE = 1000;
const CROP_HEIGHT = 52;
/** A short line is shown with its surroundings, as a fraction of the photo. */
const MIN_VISIBLE_WIDTH = 0.25;

interface PhotoCropProps {
  uri: string;
  box: MenuLineBox;
  label: string;
}

/** The part of the menu photo that a line was read from, levelled. A tap opens the whole photo. */
export function PhotoCrop({ uri, box, label }: PhotoCropProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  const scale = Math.min(
    (width - 2 * spacing.sm) /
      (Math.max(box.width, MIN_VISIBLE_WIDTH) * PHOTO_SIDE),
    (CROP_HEIGHT - 2 * spacing.sm) / (box.height * PHOTO_SIDE),
  );
  const transform = [
    { scale },
    { rotate: `${-box.angle}deg` },
    { translateX: -box.centerX * PHOTO_SIDE },
    { translateY: -box.centerY * PHOTO_SIDE },
  ];
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('MenuPhoto', { uri })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.crop}
    >
      {width > 0 && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={[styles.photo, { transform }]}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  crop: {
    height: CROP_HEIGHT,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.image,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  photo: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: PHOTO_SIDE,
    height: PHOTO_SIDE,
    marginLeft: -PHOTO_SIDE / 2,
    marginTop: -PHOTO_SIDE / 2,
  },
}));
