import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the back button, the close button or a swipe discards the screen's input. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null && !isConfirmed}
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setBlockedAction(null)}
      onHidden={() => {
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
