import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { MapProps } from '../../services';
import { createThemedStyles, radii } from '../../theme';

export const MAP_PIN_SIZE = 30;
const CARD_PIN_SIZE = 26;
const CARD_DOT_SIZE = 12;
/** More numbered pins would fill a card's map. */
const MAX_NUMBERED_CARD_PINS = 8;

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
    size={isSelected ? 40 : MAP_PIN_SIZE}
    isOnMap
  />
);

function Dot() {
  const styles = useStyles();
  return <View style={[styles.pin, styles.outlined, styles.dot]} />;
}

/** How a card's map draws `pinCount` pins: with their numbers, or as dots if they are many. */
export function getCardPinProps(
  pinCount: number,
): Pick<MapProps, 'renderPin' | 'pinSize'> {
  if (pinCount > MAX_NUMBERED_CARD_PINS) {
    return { pinSize: CARD_DOT_SIZE, renderPin: () => <Dot /> };
  }
  return {
    pinSize: CARD_PIN_SIZE,
    renderPin: (_pin, index) => (
      <NumberedPin
        number={index + 1}
        isSelected={false}
        size={CARD_PIN_SIZE}
        isOnMap
      />
    ),
  };
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  dot: { width: CARD_DOT_SIZE, height: CARD_DOT_SIZE },
  selected: { backgroundColor: colors.text },
  outlined: {
    // Android clips a marker to its bounds, so the margin leaves room for the shadow.
    margin: 4,
    borderWidth: 2,
    borderColor: colors.white,
    ...shadows.pin,
  },
}));
