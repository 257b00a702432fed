import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useDeleteRestaurantPhoto } from '../../api/photos';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';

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
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    // Deleting the last photo unmounts this button, and `mutate` would then skip its callbacks.
    deletePhoto.mutateAsync(photoId).then(
      () => showToast(t('viewer.deleted')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('viewer.delete')}
        color="textInverse"
        disabled={deletePhoto.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('viewer.deleteTitle')}
        message={t('viewer.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
