import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. With large text the segments stack. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="secondary"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.card, ...shadows.card },
}));
