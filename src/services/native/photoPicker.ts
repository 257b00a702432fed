import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPickerResult, PhotoPickerService } from '../photos';

/** Large enough to read a menu, and far below the API's limit of 10 MB. */
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
};

/** Only Android's picker can filter by type. */
const UPLOADABLE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

function convertResponse(response: ImagePickerResponse): PhotoPickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  const { uri, fileName, type, fileSize } = response.assets?.[0] ?? {};
  if (!uri || !fileName || !type || !fileSize) {
    return { status: 'failed' };
  }
  // iOS builds the type from the file extension.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return {
    status: 'picked',
    photo: { uri, fileName, mimeType, sizeBytes: fileSize },
  };
}

async function takePhoto(): Promise<PhotoPickerResult> {
  // Without permission, iOS shows a black preview and reports no error. Android needs no
  // permission, because the phone's camera app takes the photo.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return {
        status:
          status === RESULTS.UNAVAILABLE ? 'cameraUnavailable' : 'cameraDenied',
      };
    }
  }
  return convertResponse(
    await launchCamera({ ...IMAGE_OPTIONS, presentationStyle: 'fullScreen' }),
  );
}

async function choosePhoto(): Promise<PhotoPickerResult> {
  return convertResponse(
    await launchImageLibrary({
      ...IMAGE_OPTIONS,
      restrictMimeTypes: UPLOADABLE_MIME_TYPES,
    }),
  );
}

export const photoPicker: PhotoPickerService = {
  pickPhoto: source =>
    (source === 'camera' ? takePhoto() : choosePhoto()).catch(() => ({
      status: 'failed',
    })),
};
