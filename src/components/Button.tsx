import { ActivityIndicator } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  opacities,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { color: 'textInverse', background: 'primary' },
  secondary: { color: 'text', background: 'card' },
  tinted: { color: 'primaryText', background: 'primaryTint' },
  danger: { color: 'textInverse', background: 'dangerFill' },
  black: { color: 'textInverse', background: 'black' },
  white: { color: 'black', background: 'white' },
  text: { color: 'primaryText', background: null },
  textMuted: { color: 'textSecondary', background: null },
  textDanger: { color: 'danger', background: null },
} as const satisfies Record<
  string,
  { color: ColorName; background: ColorName | null }
>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  title,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, background } = variants[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      {...touchableProps}
      style={[
        styles.button,
        size === 'small' && styles.small,
        background
          ? { backgroundColor: colors[background] }
          : styles.borderless,
        variant === 'secondary' && styles.outlined,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && (
        <Icon name={icon} color={color} size={size === 'small' ? 18 : 20} />
      )}
      <Text
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  borderless: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  outlined: { borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: opacities.disabled },
  title: { flexShrink: 1 },
}));
