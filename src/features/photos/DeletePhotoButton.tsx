import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { useDeleteRestaurantPhoto } from '../../api/photos';

interface DeletePhotoButtonProps {
  restaurantId: string;
  photoId: string;
}

export function DeletePhotoButton({
  restaurantId,
  photoId,
}: DeletePhotoButtonProps) {
  const { t } = useTranslation(['photos', 'common']);
  const deletePhoto = useDeleteRestaurantPhoto(restaurantId);
  const [step, setStep] = useState<'idle' | 'asking' | 'confirmed'>('idle');

  // Deleting the last photo closes the viewer, so it waits for the dialog to close.
  function deleteConfirmedPhoto() {
    if (step === 'confirmed') {
      setStep('idle');
      deletePhoto.mutateAsync(photoId).then(
        () => showToast(t('viewer.deleted')),
        (error: unknown) => showToast(getErrorMessage(error), 'error'),
      );
    }
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('viewer.delete')}
        color="textInverse"
        disabled={deletePhoto.isPending}
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={step === 'asking'}
        title={t('viewer.deleteTitle')}
        message={t('viewer.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => setStep('confirmed')}
        onCancel={() => setStep('idle')}
        onHidden={deleteConfirmedPhoto}
      />
    </>
  );
}
