import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createLocationService } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

/** The last permission is the one that approximate location grants. */
const PERMISSION_NAMES =
  Platform.OS === 'ios'
    ? ['ios.permission.LOCATION_WHEN_IN_USE']
    : [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ];

const POSITION = {
  coords: {
    latitude: 30.26,
    longitude: -97.74,
    accuracy: 35,
    altitude: 150,
    altitudeAccuracy: 10,
    heading: -1,
    speed: -1,
  },
  timestamp: 1_700_000_000_000,
};

function mockStatus(method: typeof checkMultiple, status: string) {
  const statuses = PERMISSION_NAMES.map(name => [
    name,
    name === PERMISSION_NAMES.at(-1) ? status : 'denied',
  ]);
  jest.mocked(method).mockResolvedValue(Object.fromEntries(statuses));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockStatus(checkMultiple, 'granted');
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess => onSuccess(POSITION));
});

test('returns the position and its accuracy', async () => {
  expect(await createLocationService().getCurrentPosition()).toEqual({
    status: 'granted',
    position: { lat: 30.26, lng: -97.74 },
    accuracyMeters: 35,
  });
});

test('limits the wait to 10 seconds and the age of a fix to a minute', async () => {
  await createLocationService().getCurrentPosition();

  expect(
    jest.mocked(Geolocation.getCurrentPosition).mock.lastCall![2],
  ).toMatchObject({ timeout: 10_000, maximumAge: 60_000 });
});

test('does not prompt again when approximate location is granted', async () => {
  await createLocationService().getCurrentPosition();

  expect(requestMultiple).not.toHaveBeenCalled();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test("prompts for the platform's permissions on first use", async () => {
  mockStatus(checkMultiple, 'denied');
  mockStatus(requestMultiple, 'granted');

  const result = await createLocationService().getCurrentPosition();

  expect(requestMultiple).toHaveBeenCalledWith(PERMISSION_NAMES);
  expect(result.status).toBe('granted');
});

test.each(['denied', 'blocked'])(
  'reports denied when the prompt ends as %s',
  async status => {
    mockStatus(checkMultiple, 'denied');
    mockStatus(requestMultiple, status);

    expect(await createLocationService().getCurrentPosition()).toEqual({
      status: 'denied',
    });
  },
);

test('hasPermission never prompts', async () => {
  mockStatus(checkMultiple, 'denied');

  expect(await createLocationService().hasPermission()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  [1, 'User denied access to location services.', 'denied'],
  [2, 'No location provider available.', 'unavailable'],
  [3, 'Location request timed out', 'timeout'],
  [4, 'Activity is null', 'unavailable'],
])('maps error code %i (%s) to %s', async (code, message, status) => {
  jest.mocked(Geolocation.getCurrentPosition).mockImplementation((_, onError) =>
    onError!({
      code,
      message,
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    }),
  );

  expect(await createLocationService().getCurrentPosition()).toEqual({
    status,
  });
});

test('reports unavailable when the permission library rejects', async () => {
  jest.mocked(checkMultiple).mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

  expect(await createLocationService().getCurrentPosition()).toEqual({
    status: 'unavailable',
  });
});
