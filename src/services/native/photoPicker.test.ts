import { Platform } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { photoPicker } from './photoPicker';

const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
const { cropImage } = nativeModules.RNCImageEditor;
const { request } = nativeModules.RNPermissions;

function mockResponse(method: jest.Mock, response: object) {
  method.mockImplementation((_options, onResponse) => onResponse(response));
}

const ASSET = {
  uri: 'file:///tmp/5B1C.jpg',
  fileName: '5B1C.jpg',
  type: Platform.OS === 'ios' ? 'image/jpg' : 'image/jpeg',
  fileSize: 812_345,
  width: 2560,
  height: 1920,
};

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  mockResponse(launchCamera, { assets: [ASSET] });
  mockResponse(launchImageLibrary, { assets: [ASSET] });
});

test.each(['camera', 'library'] as const)(
  'returns a photo from the %s with a valid MIME type',
  async source => {
    expect(await photoPicker.pickPhoto(source)).toEqual({
      status: 'picked',
      photo: {
        uri: 'file:///tmp/5B1C.jpg',
        fileName: '5B1C.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 812_345,
      },
    });
  },
);

test('converts a PNG to a JPEG of the same size', async () => {
  mockResponse(launchImageLibrary, {
    assets: [{ ...ASSET, uri: 'file:///tmp/a.png', type: 'image/png' }],
  });
  cropImage.mockResolvedValue({
    uri: 'file:///cache/b.jpg',
    path: '/cache/b.jpg',
    base64: '',
    name: 'b.jpg',
    type: 'image/jpeg',
    size: 90_000,
    width: 2560,
    height: 1920,
  });

  expect(await photoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    photo: {
      uri: 'file:///cache/b.jpg',
      fileName: 'b.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 90_000,
    },
  });
  expect(cropImage).toHaveBeenCalledWith(
    'file:///tmp/a.png',
    expect.objectContaining({
      format: 'jpeg',
      size: { width: 2560, height: 1920 },
    }),
  );
});

test('opens the library without asking for permission', async () => {
  await photoPicker.pickPhoto('library');

  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' as const }, 'cameraUnavailable'],
  [{ errorCode: 'others' as const, errorMessage: 'Activity error' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [{ ...ASSET, fileSize: undefined }] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  mockResponse(launchCamera, response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('reports failed when the native module throws', async () => {
  launchImageLibrary.mockImplementation(() => {
    throw new Error('No activity');
  });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'failed' });
});

if (Platform.OS === 'ios') {
  test.each([
    ['blocked', 'cameraDenied'],
    ['unavailable', 'cameraUnavailable'],
  ] as const)(
    'does not open a camera whose permission is %s',
    async (permissionStatus, status) => {
      request.mockResolvedValue(permissionStatus);

      expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );
} else {
  test('opens the camera without asking for permission', async () => {
    await photoPicker.pickPhoto('camera');

    expect(request).not.toHaveBeenCalled();
  });
}
