import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { MapProps } from '../../services';
import { createThemedStyles, radii } from '../../theme';

interface NumberedPinProps {
  number: number;
  isSelected: boolean;
  size: number;
  /** Adds the outline that separates the pin from a map. */
  isOnMap?: boolean;
}

export function NumberedPin({
  number,
  isSelected,
  size,
  isOnMap,
}: NumberedPinProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.pin,
        { width: size, height: size },
        isSelected && styles.selected,
        isOnMap && styles.outlined,
      ]}
    >
      <Text
        variant={size < 28 ? 'caption' : 'secondary'}
        weight="bold"
        color={isSelected ? 'card' : 'textInverse'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}

export const renderMapPin: MapProps['renderPin'] = (
  _pin,
  index,
  isSelected,
) => (
  <NumberedPin
    number={index + 1}
    isSelected={isSelected}
    size={isSelected ? 40 : 30}
    isOnMap
  />
);

export const renderCardPin: MapProps['renderPin'] = (_pin, index) => (
  <NumberedPin number={index + 1} isSelected={false} size={26} isOnMap />
);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selected: { backgroundColor: colors.text },
  outlined: {
    // Android clips a marker to its bounds, so the margin leaves room for the shadow.
    margin: 4,
    borderWidth: 2,
    borderColor: colors.white,
    ...shadows.pin,
  },
}));
