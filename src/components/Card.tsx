import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

/** A surface with no padding of its own. */
export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} {...viewProps} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
}));
