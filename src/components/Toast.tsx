import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, {
  DefaultFlash,
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { WindowOverlay } from './WindowOverlay';

const tones = {
  success: {
    icon: 'checkmark-circle',
    duration: 2500,
  },
  info: {
    icon: 'information-circle',
    duration: 4500,
  },
  error: {
    icon: 'alert-circle',
    duration: 4500,
  },
} as const;

// The library's own timer outlives its component if that unmounts during the opening animation.
let hideTimer: ReturnType<typeof setTimeout> | undefined;
let lastMessage: string | undefined;

export function showToast(
  message: string,
  tone: keyof typeof tones = 'success',
): void {
  const { icon, duration } = tones[tone];
  showMessage({
    message,
    type: tone === 'error' ? 'danger' : 'default',
    autoHide: false,
    icon: () => (
      <Icon
        name={icon}
        color="textInverse"
        style={{ marginRight: spacing.sm }}
      />
    ),
  });
  lastMessage = message;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideMessage, duration);
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a component that shows `message` itself: hides a toast with the same text. */
export function useHideDuplicateToast(message: string | undefined): void {
  useEffect(() => {
    if (message && message === lastMessage) {
      hideMessage();
    }
  }, [message]);
}

function Toast(props: MessageComponentProps) {
  const styles = useStyles();
  return (
    <DefaultFlash
      {...props}
      style={[styles.toast, props.message.type === 'danger' && styles.error]}
      titleStyle={styles.title}
    />
  );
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
        MessageComponent={Toast}
      />
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
    ...shadows.raised,
  },
  error: { backgroundColor: colors.dangerFill },
  title: { ...typography.secondaryStrong, color: colors.textInverse },
}));
