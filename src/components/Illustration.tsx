import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  illustrations,
  radii,
  useTheme,
  type IllustrationName,
  type TintName,
} from '../theme';

const TINTED_IMAGE_SCALE = 0.64;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  /** Draws the image on a tinted `shape` of `size`. */
  tint?: TintName;
  shape?: 'circle' | 'square';
  style?: StyleProp<ViewStyle>;
}

export function Illustration({
  name,
  size,
  tint,
  shape = 'circle',
  style,
}: IllustrationProps) {
  const { tints } = useTheme();
  const imageSize = tint ? size * TINTED_IMAGE_SCALE : size;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles[shape],
        { width: size, height: size, backgroundColor: tint && tints[tint] },
        style,
      ]}
    >
      <Image
        source={illustrations[name]}
        fadeDuration={0}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.image },
});
