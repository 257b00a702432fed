import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme';
import { Gradient } from './Gradient';

/** The top of a tab. It extends under the status bar. */
export function GradientHeader({ style, children, ...viewProps }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      {...viewProps}
      style={[styles.header, { paddingTop: insets.top + spacing.xs }, style]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: 14,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
