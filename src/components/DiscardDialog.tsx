import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks whether to discard unsaved input. */
export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
    />
  );
}
