import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Keeps VoiceOver inside `children`. */
  isModal?: boolean;
  children: ReactNode;
}

/** Keeps `children` above modal routes, which iOS presents over the root view. */
export function WindowOverlay({
  isModal = false,
  children,
}: WindowOverlayProps) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );
}
