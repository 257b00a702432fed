import type { Transaction } from 'sequelize';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Photo } from '../../models/photo.js';
import { changePhotos, type PhotoFilter } from './change-photos.js';
import { deletePhotoFiles } from './photo-files.js';

/** Deletes the photos that match `where`, and their files after the commit. Returns their count. */
export async function deletePhotos(
  where: PhotoFilter,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<number> {
  return changePhotos(where, transaction, async photos => {
    if (photos.length === 0) {
      return 0;
    }
    const photoIds = photos.map(photo => photo.id);
    await Photo.destroy({ where: { id: photoIds }, transaction });

    await deletePhotoFiles(photoIds, mediaStorage, transaction);
    return photos.length;
  });
}
