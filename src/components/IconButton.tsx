import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  opacities,
  radii,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `raised` is for use over a map, `overlay` over a photo. */
  variant?: 'plain' | 'raised' | 'overlay';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'overlay' ? 'textInverse' : 'text',
  size = 24,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  raised: { backgroundColor: colors.card, ...shadows.raised },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: opacities.disabled },
}));
