import { createThemedStyles, opacities, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** For a chip that toggles, also pass `role="checkbox"` or `role="radio"`. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      hitSlop={spacing.xs}
      aria-checked={touchableProps.role ? isSelected : undefined}
      {...touchableProps}
      style={[
        styles.chip,
        isSelected && styles.selected,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="secondary"
        weight={isSelected ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
