import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the back button, the close button or a swipe discards the screen's input. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
