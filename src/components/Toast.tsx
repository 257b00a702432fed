import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { colors, radii, shadows, spacing, typography } from '../theme';
import { Icon } from './Icon';

const tones = {
  success: {
    icon: 'checkmark-circle',
    backgroundColor: colors.text,
    duration: 2500,
  },
  info: {
    icon: 'information-circle',
    backgroundColor: colors.text,
    duration: 4500,
  },
  error: {
    icon: 'alert-circle',
    backgroundColor: colors.danger,
    duration: 4500,
  },
} as const;

export function showToast(
  message: string,
  tone: keyof typeof tones = 'success',
): void {
  const { icon, ...options } = tones[tone];
  showMessage({
    message,
    ...options,
    icon: () => <Icon name={icon} color="textInverse" style={styles.icon} />,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = (
    <FlashMessage
      position="top"
      floating
      statusBarHeight={insets.top}
      style={styles.toast}
      titleStyle={styles.title}
    />
  );
  // iOS presents modal routes above the root view, where they would cover the toast.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: radii.control,
    ...shadows.raised,
  },
  icon: { marginRight: spacing.sm },
  title: { ...typography.secondaryStrong, color: colors.textInverse },
});
