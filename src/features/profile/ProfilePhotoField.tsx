import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import {
  useDeleteProfilePhoto,
  useProfilePhoto,
  useUploadProfilePhoto,
} from '../../api/photos';
import type { UserSummary } from '../../api/users';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { radii, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { usePhotoPicker } from '../photos/usePhotoPicker';

/** Uploads and removes at once, apart from the form's Save, because a photo goes to review. */
export function ProfilePhotoField({ user }: { user: UserSummary }) {
  const { t } = useTranslation(['profile', 'common']);
  const { fileStore } = useServices();
  const { data: photo } = useProfilePhoto();
  const upload = useUploadProfilePhoto(fileStore);
  const removal = useDeleteProfilePhoto();
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(
    upload.mutate,
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasPhoto = Boolean(photo ?? user.photoUrl);
  const replacementId =
    user.photoUrl && photo?.status !== 'approved' ? photo?.id : undefined;
  const removalKey = replacementId ? 'removeNewPhoto' : 'removePhoto';

  function removePhoto() {
    removal.mutate(replacementId, {
      onError: error => showToast(getErrorMessage(error), 'error'),
      onSettled: () => setIsConfirmingRemoval(false),
    });
  }

  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        <Avatar user={user} size={96} />
        {photo && <PhotoImage photo={photo} />}
      </View>
      <View style={styles.buttons}>
        <Button
          title={hasPhoto ? t('edit.changePhoto') : t('edit.addPhoto')}
          icon="camera-outline"
          variant="tinted"
          size="small"
          isLoading={upload.isPending}
          onPress={openPhotoPicker}
        />
        {hasPhoto && (
          <Button
            title={t('edit.removePhoto')}
            variant="textMuted"
            size="small"
            // Until the latest photo is known, it is not known which one this would remove.
            disabled={photo === undefined}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </View>
      {upload.isError && (
        <Notice tone="danger" message={getErrorMessage(upload.error)} />
      )}
      {photo?.status === 'pending' && (
        <Notice icon="time" message={t('edit.photoPending')} />
      )}
      {photo?.status === 'rejected' && (
        <Notice tone="warning" message={t('edit.photoRejected')} />
      )}
      {photoPickerOverlays}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingRemoval}
        isLoading={removal.isPending}
        title={t(`edit.${removalKey}Title`)}
        message={t(`edit.${removalKey}Message`)}
        confirmLabel={t('common:remove')}
        onConfirm={removePhoto}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  avatar: { alignSelf: 'center', borderRadius: radii.pill, overflow: 'hidden' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
