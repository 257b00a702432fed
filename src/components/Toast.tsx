import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { WindowOverlay } from './WindowOverlay';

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

// The library's own timer outlives its component if that unmounts during the opening animation.
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(
  message: string,
  tone: keyof typeof tones = 'success',
): void {
  const { icon, backgroundColor, duration } = tones[tone];
  showMessage({
    message,
    backgroundColor,
    autoHide: false,
    icon: () => <Icon name={icon} color="textInverse" style={styles.icon} />,
  });
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideMessage, duration);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => () => clearTimeout(hideTimer), []);
  return (
    <WindowOverlay>
      <FlashMessage
        position="top"
        floating
        statusBarHeight={insets.top}
        style={styles.toast}
        titleStyle={styles.title}
      />
    </WindowOverlay>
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
