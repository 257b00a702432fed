import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { useIsLargeText } from '../../components/useIsLargeText';

const MAX_SIZE = 170;
/** The height that the headline and four buttons need below the artwork. */
const CONTENT_HEIGHT = 620;
const MIN_SIZE = 72;

export function SignInArtwork() {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const size = Math.min(MAX_SIZE, height - CONTENT_HEIGHT);
  if (size < MIN_SIZE || isLargeText) {
    return null;
  }
  return (
    <View style={styles.artwork}>
      <Illustration name="noodles" tint="peach" size={size} />
      <Illustration name="taco" size={size / 3} style={styles.taco} />
      <Illustration name="dumpling" size={size / 3} style={styles.dumpling} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'center' },
  taco: {
    position: 'absolute',
    left: '-18%',
    bottom: '8%',
    transform: [{ rotate: '-12deg' }],
  },
  dumpling: {
    position: 'absolute',
    right: '-20%',
    top: '6%',
    transform: [{ rotate: '12deg' }],
  },
});
