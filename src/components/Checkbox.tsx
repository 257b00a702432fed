import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  isLabelHidden,
  value,
  onValueChange,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      hitSlop={10}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="checkmark" size={18} color="textInverse" />}
      </View>
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
