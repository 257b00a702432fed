import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { ModalProps } from 'react-native-modal';

/** react-native-modal without its animations, whose timers set state outside `act`. */
export function MockModal({ isVisible, onModalHide, children }: ModalProps) {
  const onHide = useEffectEvent(onModalHide);

  useEffect(() => {
    if (!isVisible) {
      onHide();
    }
  }, [isVisible]);

  return isVisible ? <View>{children}</View> : null;
}
