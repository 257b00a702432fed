import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';

export function RetakeButton({ onRetake }: { onRetake: () => void }) {
  const { t } = useTranslation('menuScan');
  const [isAsking, setIsAsking] = useState(false);
  const isConfirmed = useRef(false);
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('retake.label')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isVisible={isAsking}
        isDestructive
        title={t('retake.title')}
        message={t('retake.message')}
        confirmLabel={t('retake.confirm')}
        onConfirm={() => {
          isConfirmed.current = true;
          setIsAsking(false);
        }}
        onCancel={() => setIsAsking(false)}
        // `onRetake` unmounts the dialog, which iOS allows only once it has closed.
        onHidden={() => isConfirmed.current && onRetake()}
      />
    </>
  );
}
