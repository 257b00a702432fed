import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  opacities,
  radii,
  spacing,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends Pick<
  TouchableProps,
  'style' | 'disabled' | 'role' | 'aria-checked' | 'aria-label' | 'testID'
> {
  title: string;
  subtitle?: string;
  /** Drawn in a tinted circle. For anything else use `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  ),
  isDestructive = false,
  style,
  disabled,
  ...rowProps
}: ListRowProps) {
  const styles = useStyles();
  // At large sizes the icon would leave too little width for one long word.
  const hasIcon = !useIsLargeText() && icon !== undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      disabled={disabled}
      {...rowProps}
      style={[styles.row, disabled && styles.disabled, style]}
    >
      {hasIcon && (
        <View
          style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}
        >
          <Icon
            name={icon}
            size={18}
            color={isDestructive ? 'danger' : 'primaryText'}
          />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <Text
          weight={subtitle ? 'semiBold' : 'medium'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
  iconCircle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  destructiveCircle: { backgroundColor: colors.dangerTint },
  text: { flex: 1 },
}));
