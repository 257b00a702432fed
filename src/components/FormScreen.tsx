import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends ScreenHeaderProps {
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Asks before going back. Pass false while submitting, so that a saved form can leave. */
  isDirty?: boolean;
  /** false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScreen({
  footer,
  isDirty = false,
  isScrollable = true,
  contentStyle,
  children,
  ...headerProps
}: FormScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <FormScrollView contentStyle={[styles.content, contentStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
      <UnsavedChangesGuard isDirty={isDirty} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
