import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  CONVERTED_MIME_TYPES,
  type LocalPhoto,
  type PhotoPickerResult,
  type PhotoPickerService,
} from '../photos';

/** Large enough to read a menu, and far below the API's limit of 10 MB. */
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
};

/** Cropping to the full size only re-encodes the image. */
async function convertToJpeg(
  uri: string,
  size: { width: number; height: number },
): Promise<LocalPhoto> {
  const file = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    format: 'jpeg',
    quality: IMAGE_OPTIONS.quality,
  });
  return {
    uri: file.uri,
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

async function convertResponse(
  response: ImagePickerResponse,
): Promise<PhotoPickerResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  const {
    uri,
    fileName,
    type,
    fileSize,
    width = 0,
    height = 0,
  } = response.assets?.[0] ?? {};
  if (!uri || !fileName || !type || !fileSize) {
    return { status: 'failed' };
  }
  // iOS builds the type from the file extension.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  const photo = CONVERTED_MIME_TYPES.includes(mimeType)
    ? await convertToJpeg(uri, { width, height })
    : { uri, fileName, mimeType, sizeBytes: fileSize };
  return { status: 'picked', photo };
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
  return convertResponse(await launchImageLibrary(IMAGE_OPTIONS));
}

export const photoPicker: PhotoPickerService = {
  pickPhoto: source =>
    (source === 'camera' ? takePhoto() : choosePhoto()).catch(() => ({
      status: 'failed',
    })),
};
