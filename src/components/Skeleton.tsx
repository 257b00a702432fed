import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One block of a loading placeholder. Put blocks in a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 7,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  );
}

/** Pulses its blocks together and is announced once, as "Loading". */
export function SkeletonGroup({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The placeholder of a list whose rows have an image and two lines. */
export function ListSkeleton({
  rowCount = 5,
  imageSize = 48,
}: {
  rowCount?: number;
  imageSize?: number;
}) {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={radii.image} />
          <View style={styles.lines}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.skeleton },
  list: { gap: spacing.lg, padding: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
