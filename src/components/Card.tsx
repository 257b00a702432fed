import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

/** A white surface with no padding of its own. */
export function Card({ onPress, style, ...viewProps }: CardProps) {
  return onPress ? (
    <Touchable onPress={onPress} {...viewProps} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
});
