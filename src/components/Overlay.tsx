import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

const ANIMATION_MS = 220;

export interface OverlayProps {
  isVisible: boolean;
  /** Called for the backdrop, a swipe down, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /**
   * Called after the closing animation. Open a picker or another modal from
   * here: iOS ignores one that is presented while this one is closing.
   */
  onHidden?: () => void;
  /** Renders in place instead of in a native modal, for a route that is already one. */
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
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const isSheet = position === 'bottom';
  const shouldSlide = isSheet && !isMotionReduced;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      // A native modal supplies the dialog role itself.
      role={isInline ? 'dialog' : 'group'}
      coverScreen={!isInline}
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
      onModalHide={() => onHidden?.()}
      style={styles[position]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.black },
  bottom: { margin: 0, justifyContent: 'flex-end' },
  center: { margin: spacing.xl },
});
