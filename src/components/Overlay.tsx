import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';
import { WindowOverlay } from './WindowOverlay';

const ANIMATION_MS = 220;

export interface OverlayProps {
  isVisible: boolean;
  /** Called for the backdrop, a swipe down, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the closing animation. Open a system picker or move the focus from here. */
  onHidden?: () => void;
  /** Covers its parent instead of the window, for a route that is already a modal. */
  isInline?: boolean;
  position: 'bottom' | 'center';
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** The backdrop, animation and dismissal that sheets and dialogs share. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  isInline = false,
  position,
  label,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(isVisible);
  if (!isMounted) {
    if (isVisible) {
      setIsMounted(true);
    }
    return null;
  }

  // iOS ignores a native modal that is presented while another is closing, such as
  // sign-in, so there the overlay is a plain view in the window.
  const isNativeModal = !isInline && Platform.OS !== 'ios';
  const isSheet = position === 'bottom';
  const shouldSlide = isSheet && !isMotionReduced;
  const modal = (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      // A native modal supplies the dialog role itself.
      role={isNativeModal ? 'group' : 'dialog'}
      coverScreen={isNativeModal}
      statusBarTranslucent
      deviceHeight={frame.height}
      backdropOpacity={0.55}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      swipeDirection={isSheet ? 'down' : undefined}
      propagateSwipe
      onSwipeComplete={onClose}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalHide={() => {
        setIsMounted(false);
        onHidden?.();
      }}
      style={styles[position]}
    >
      {children}
    </Modal>
  );
  return isInline ? modal : <WindowOverlay isModal>{modal}</WindowOverlay>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.black },
  bottom: { margin: 0, justifyContent: 'flex-end' },
  center: { margin: spacing.xl },
}));
