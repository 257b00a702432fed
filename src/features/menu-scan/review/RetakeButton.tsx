import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';

export function RetakeButton({ onRetake }: { onRetake: () => void }) {
  const { t } = useTranslation('menuScan');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('retake.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('retake.title')}
        message={t('retake.message')}
        confirmLabel={t('retake.confirm')}
        onConfirm={onRetake}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
