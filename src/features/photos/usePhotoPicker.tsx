import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCodeMessage } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { MAX_PHOTO_BYTES } from '../../domain';
import type { LocalPhoto, PhotoSource } from '../../services';

/**
 * Picks a photo from the camera or the library, with a dialog for each failure. Render
 * `photoPickerOverlays` once. `openPhotoPicker` prompts for the source; `pickPhoto` takes it as an argument.
 */
export function usePhotoPicker(onPicked: (photo: LocalPhoto) => void) {
  const { t } = useTranslation('photos');
  const { photoPicker, links } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const chosenSource = useRef<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    switch (result.status) {
      case 'picked':
        if (result.photo.sizeBytes > MAX_PHOTO_BYTES) {
          showToast(getErrorCodeMessage('photo_too_large'), 'error');
        } else {
          onPicked(result.photo);
        }
        break;
      case 'cameraDenied':
        setIsCameraDenied(true);
        break;
      case 'cameraUnavailable':
      case 'failed':
        showToast(t(`picker.${result.status}`), 'error');
        break;
    }
  }

  function openPhotoPicker() {
    chosenSource.current = null;
    setIsSheetVisible(true);
  }

  function chooseSource(source: PhotoSource) {
    chosenSource.current = source;
    setIsSheetVisible(false);
  }

  const photoPickerOverlays = (
    <>
      <Sheet
        title={t('picker.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() =>
          chosenSource.current && void pickPhoto(chosenSource.current)
        }
      >
        <SheetRow
          icon="camera-outline"
          title={t('picker.camera')}
          onPress={() => chooseSource('camera')}
        />
        <SheetRow
          icon="images-outline"
          title={t('picker.library')}
          onPress={() => chooseSource('library')}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={isCameraDenied}
        title={t('cameraDenied.title')}
        message={t('cameraDenied.message')}
        confirmLabel={t('cameraDenied.openSettings')}
        onConfirm={() => {
          setIsCameraDenied(false);
          void links.openSettings();
        }}
        onCancel={() => setIsCameraDenied(false)}
      />
    </>
  );

  return { openPhotoPicker, pickPhoto, photoPickerOverlays };
}
