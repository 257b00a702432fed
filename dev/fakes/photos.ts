import type {
  FileStore,
  LocalPhoto,
  PhotoPickerService,
} from '../../src/services';
import { CONVERTED_MIME_TYPES } from '../../src/services/photos';
import { getDeviceState } from '../deviceState';

const THUMBNAIL_WIDTH = 240;

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,.heic';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const type = 'image/jpeg';
  return new File([await canvas.convertToBlob({ type })], 'photo.jpg', {
    type,
  });
}

/** Both the camera and the library open the browser's file chooser. */
export const fakePhotoPicker: PhotoPickerService = {
  async pickPhoto(source) {
    if (source === 'camera' && getDeviceState().camera === 'denied') {
      return { status: 'cameraDenied' };
    }
    const chosenFile = await chooseFile();
    if (!chosenFile) {
      return { status: 'cancelled' };
    }
    const file = CONVERTED_MIME_TYPES.includes(chosenFile.type)
      ? await convertToJpeg(chosenFile).catch(() => null)
      : chosenFile;
    if (!file) {
      return { status: 'failed' };
    }
    const photo = {
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    };
    return { status: 'picked', photo };
  },
};

/** An object URL does not survive a reload, and the whole file would not fit in localStorage. */
async function createThumbnailUri(file: Blob): Promise<string> {
  const canvas = document.createElement('canvas');
  // The browser cannot decode HEIC, which leaves the thumbnail blank.
  const bitmap = await createImageBitmap(file, {
    resizeWidth: THUMBNAIL_WIDTH,
  }).catch(() => null);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return canvas.toDataURL('image/webp');
}

const openPhotoCache = () => caches.open('preview.photos');

async function readPhoto(photo: LocalPhoto): Promise<Blob> {
  const response = photo.uri.startsWith('blob:')
    ? await fetch(photo.uri)
    : await (await openPhotoCache()).match(`/${photo.fileName}`);
  if (!response) {
    throw new Error(`No stored photo has fileName "${photo.fileName}".`);
  }
  return response.blob();
}

export const fakeFileStore: FileStore = {
  async persistPhoto(photo) {
    const file = await readPhoto(photo);
    const fileName = crypto.randomUUID();
    await (await openPhotoCache()).put(`/${fileName}`, new Response(file));
    return { ...photo, fileName, uri: await createThumbnailUri(file) };
  },
  hasPhoto: photo => readPhoto(photo).then(Boolean, () => false),
  async deletePhoto(photo) {
    await (await openPhotoCache()).delete(`/${photo.fileName}`);
  },
  async createPhotoForm(photo) {
    const form = new FormData();
    form.append('photo', await readPhoto(photo), photo.fileName);
    return form;
  },
};
