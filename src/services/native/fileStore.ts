import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileStore, LocalPhoto } from '../photos';
import type { RandomService } from '../random';

const PERSISTED_PREFIX = 'queued-photo-';

function getPersistedUri(fileName: string): string {
  return `file://${Dirs.DocumentDir}/${fileName}`;
}

/** iOS moves the app's container on an update, so a persisted photo's `uri` can be stale. */
function getCurrentUri({ fileName, uri }: LocalPhoto): string {
  return fileName.startsWith(PERSISTED_PREFIX)
    ? getPersistedUri(fileName)
    : uri;
}

export function createFileStore(random: RandomService): FileStore {
  const hasPhoto = (photo: LocalPhoto) =>
    FileSystem.exists(getCurrentUri(photo));

  return {
    hasPhoto,

    async persistPhoto(photo) {
      const fileName = `${PERSISTED_PREFIX}${random.createUuid()}.jpg`;
      const uri = getPersistedUri(fileName);
      await FileSystem.cp(getCurrentUri(photo), uri);
      return { ...photo, fileName, uri };
    },

    async deletePhoto(photo) {
      if (await hasPhoto(photo)) {
        await FileSystem.unlink(getCurrentUri(photo));
      }
    },

    async createPhotoForm(photo) {
      // React Native reports an unreadable part as a network error, which would be retried forever.
      if (!(await hasPhoto(photo))) {
        throw new Error(`The photo file ${photo.fileName} does not exist.`);
      }
      const form = new FormData();
      form.append('photo', {
        uri: getCurrentUri(photo),
        name: photo.fileName,
        type: photo.mimeType,
      });
      return form;
    },
  };
}
