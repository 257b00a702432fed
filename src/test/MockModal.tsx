import { useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';
import type { ModalProps } from 'react-native-modal';

/** react-native-modal without its animations, whose timers set state outside `act`. */
export function MockModal({
  isVisible,
  onModalHide,
  onBackButtonPress,
  children,
}: ModalProps) {
  const onHide = useEffectEvent(onModalHide);
  const onBack = useEffectEvent(onBackButtonPress);

  useEffect(() => {
    if (!isVisible) {
      onHide();
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isVisible]);

  return isVisible ? <View>{children}</View> : null;
}
